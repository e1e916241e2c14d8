import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { useGuide } from '@/hooks/guide';
import { openOutside } from '@/lib/device/directions';

/** Whose guide this is, and how to write to them. */
export function AboutGuide(): ReactElement {
  const { name, contactEmail } = useGuide();
  return (
    <View>
      <Muted style={layout.centered}>{name}</Muted>
      {contactEmail && (
        <Action
          label={contactEmail}
          spokenAs={`Write to ${contactEmail}`}
          icon="email-outline"
          onPress={() => openOutside(`mailto:${contactEmail}`, `The address is ${contactEmail}.`)}
        />
      )}
    </View>
  );
}
