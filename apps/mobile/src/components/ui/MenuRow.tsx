import { router, type Href } from 'expo-router';
import type { ReactElement } from 'react';
import { Text } from 'react-native-paper';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { Row } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { useColors } from '@/lib/theme';

interface Props {
  icon: GlyphName;
  label: string;
  detail?: string;
  to: Href;
}

export function MenuRow({ icon, label, detail, to }: Props): ReactElement {
  return (
    <Row
      leading={<Glyph name={icon} size={24} color={useColors().primary} />}
      onPress={() => router.push(to)}
    >
      <Text variant="titleMedium">{label}</Text>
      {detail && <Muted>{detail}</Muted>}
    </Row>
  );
}
