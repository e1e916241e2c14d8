import type { Winery } from '@winery-guide/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { Muted, Name } from '@/components/ui/Words';
import { space, useColors } from '@/lib/theme';
import { useNextInRound } from './round';

/** Says whose page this is, with the number to ring and ask, while a list is worked down. */
export function RoundBar({ winery: { id, name, phone } }: { winery: Winery }): ReactElement | null {
  const next = useNextInRound();
  const colors = useColors();
  if (!next) return null;
  return (
    <View style={[layout.inline, styles.bar, { backgroundColor: colors.surfaceVariant }]}>
      <Tap role="link" style={styles.winery} onPress={() => router.push(`/manage/${id}`)}>
        <Name numberOfLines={2}>{name}</Name>
        {phone ? <Muted numberOfLines={1}>{phone}</Muted> : null}
      </Tap>
      <Action label="Next" spokenAs="Next winery" icon="skip-next-outline" onPress={next} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingLeft: space.lg, paddingVertical: space.xs },
  winery: { flex: 1, justifyContent: 'center' },
});
