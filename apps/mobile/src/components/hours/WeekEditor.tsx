import { formatWeekday } from '@winery-guide/rules';
import type { DayHours } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Glyph } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { RADIUS, space, useColors } from '@/lib/theme';
import { useReader } from '@/stores/clock';
import { DaySheet } from './DaySheet';
import { MONDAY_FIRST, dayOf, hasNoHours } from './describe-week';
import { HoursText } from './HoursText';

interface Props {
  label: string;
  week: DayHours[];
  onChange(week: DayHours[]): void;
}

/** Seven days, each of which opens to be set and copied to others. */
export function WeekEditor({ label, week, onChange }: Props): ReactElement {
  const reader = useReader();
  const { surface, outlineVariant: borderColor, primary } = useColors();
  const [editing, setEditing] = useState<number>();
  return (
    <View role="group" aria-label={label} style={[styles.week, { backgroundColor: surface, borderColor }]}>
      {MONDAY_FIRST.map((day, index) => (
        <Tap
          key={day}
          role="button"
          style={[layout.inline, styles.day, index > 0 && styles.ruled, { borderColor }]}
          onPress={() => setEditing(day)}
        >
          <Text variant="labelLarge" style={styles.name}>
            {formatWeekday(day, 'weekday', reader)}
          </Text>
          <HoursText hours={dayOf(week, day)} variant="bodyMedium" style={layout.fill} />
          <Glyph name="pencil-outline" size={18} color={primary} />
        </Tap>
      ))}
      {editing !== undefined && (
        <DaySheet
          hours={dayOf(week, editing)}
          startOpen={hasNoHours(week)}
          onDone={(days) => {
            setEditing(undefined);
            onChange(week.map((old) => days.find(({ day }) => day === old.day) ?? old));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { borderWidth: 1, borderRadius: RADIUS },
  day: { paddingHorizontal: space.md, paddingVertical: space.xs },
  ruled: { borderTopWidth: StyleSheet.hairlineWidth },
  name: { minWidth: 40 },
});
