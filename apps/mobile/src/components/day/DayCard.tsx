import { formatDate, localDate, stopIdsOf, changesOf } from '@winery-guide/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { nameDay } from '@/components/form/WhenPicker';
import { Glyph } from '@/components/ui/Glyph';
import { Card } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { Fact, Muted, Name } from '@/components/ui/Words';
import { useShownDay } from '@/hooks/days';
import { RADIUS, space, useColors } from '@/lib/theme';
import { counted, dotted } from '@/lib/wording';
import { useNow, useReader } from '@/stores/clock';
import type { Day } from '@/stores/days';
import { FitLine } from './FitLine';

export function DayCard({ day }: { day: Day }): ReactElement {
  const colors = useColors();
  const reader = useReader();
  const now = useNow();
  const shown = useShownDay(day).data;
  const wineries = shown && [...shown.ground.wineries.values()];
  const today = localDate(shown?.ground.timezone ?? reader.timezone, now);
  const over = shown?.rest.phase === 'over';
  const changed = shown && !over ? changesOf(day, shown.ground).length : 0;
  const [backgroundColor, color] = over
    ? [colors.surfaceVariant, colors.onSurfaceVariant]
    : [colors.primary, colors.onPrimary];
  return (
    <Tap role="link" onPress={() => router.push(`/days/${day.id}`)}>
      <Card style={styles.card}>
        <View aria-hidden style={[styles.leaf, { backgroundColor }]}>
          <Text variant="labelMedium" allowFontScaling={false} style={{ color }}>
            {formatDate(day.date, 'weekday', reader)}
          </Text>
          <Text variant="titleLarge" allowFontScaling={false} style={{ color }}>
            {Number(day.date.slice(-2))}
          </Text>
        </View>
        <View style={styles.words}>
          <Name>
            {dotted(nameDay(day.date, today, reader), counted((wineries ?? stopIdsOf(day)).length, 'stop'))}
          </Name>
          {wineries?.[0] && <Muted numberOfLines={1}>{wineries.map(({ name }) => name).join(', ')}</Muted>}
          {shown && <FitLine rest={shown.rest} />}
          {changed > 0 && (
            <Fact
              icon="bell-outline"
              color={colors.caution}
            >{`${counted(changed, 'stop has', 'stops have')} changed`}</Fact>
          )}
        </View>
        <Glyph name="chevron-right" />
      </Card>
    </Tap>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  leaf: { width: 52, alignItems: 'center', paddingVertical: space.sm, borderRadius: RADIUS },
  words: { flex: 1, gap: 2 },
});
