import {
  MOST_BREAKS,
  MOST_STOPS_ORDERED_EXACTLY,
  bestOrder,
  fittingOf,
  formatDuration,
  isBreak,
  restOfDay,
  totalsOf,
  visitsOf,
  withBreak,
  type RestOfDay,
} from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import type { ShownDay } from '@/hooks/days';
import { notify } from '@/lib/notices';
import { RADIUS, space, useColors } from '@/lib/theme';
import { counted } from '@/lib/wording';
import { saveDay } from '@/stores/days';
import { saveWithUndo } from './acts';

function describeGain(rest: RestOfDay, better: RestOfDay): string {
  const more = fittingOf(better) - fittingOf(rest);
  const saved = totalsOf(rest).driveMinutes - totalsOf(better).driveMinutes;
  if (more > 0) return `Reordered to fit ${counted(more, 'more stop')}.`;
  return saved > 0
    ? `Reordered to save ${formatDuration(saved)} of driving.`
    : 'Reordered to suit the times better.';
}

export function takeBestOrder(shown: ShownDay): void {
  const { day, ground, now, rest } = shown;
  const best = bestOrder(day, ground, now);
  const sure = visitsOf(rest).length <= MOST_STOPS_ORDERED_EXACTLY && totalsOf(rest).unknownDrives === 0;
  if (best !== day) saveWithUndo(day, best, describeGain(rest, restOfDay(best, ground, now)));
  else notify(sure ? 'This is already the best order.' : 'No better order was found.');
}

function Tool({
  icon,
  label,
  ...props
}: {
  icon: GlyphName;
  label: string;
  disabled?: boolean;
  onPress(): void;
}): ReactElement {
  const colors = useColors();
  return (
    <Tap role="button" style={[styles.tool, { backgroundColor: colors.surfaceVariant }]} {...props}>
      <Glyph name={icon} color={colors.primary} />
      <Text variant="labelMedium" style={layout.centered}>
        {label}
      </Text>
    </Tap>
  );
}

export function DayTools({
  shown,
  onOpen,
}: {
  shown: ShownDay;
  onOpen(sheet: 'timing' | 'stops'): void;
}): ReactElement {
  const { day, ground, now, rest, findingDrives } = shown;
  return (
    <View style={styles.tools}>
      <Tool icon="calendar-edit-outline" label="When" onPress={() => onOpen('timing')} />
      <Tool icon="map-marker-plus-outline" label="Add stops" onPress={() => onOpen('stops')} />
      <Tool
        icon="silverware-fork-knife"
        label="Add break"
        disabled={!rest.next || day.steps.filter(isBreak).length >= MOST_BREAKS}
        onPress={() => saveDay(withBreak(day, ground, now))}
      />
      <Tool
        icon="auto-fix"
        label="Best order"
        disabled={visitsOf(rest).length < 2 || findingDrives}
        onPress={() => takeBestOrder(shown)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tools: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm, marginVertical: space.xs },
  tool: {
    flexGrow: 1,
    minWidth: 66,
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderRadius: RADIUS,
  },
});
