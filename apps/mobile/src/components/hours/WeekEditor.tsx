import { formatWeekday } from '@winery-guide/rules';
import type { DayHours } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Glyph } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { useColors } from '@/lib/theme';
import { useReader } from '@/stores/clock';
import { DaySheet } from './DaySheet';
import { MONDAY_FIRST, dayOf, hasNoHours } from './describe-week';
import { HoursText } from './HoursText';
import { dayList } from './SpecialDays';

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
    <View role="group" aria-label={label} style={[dayList.frame, { backgroundColor: surface, borderColor }]}>
      {MONDAY_FIRST.map((day, index) => (
        <Tap
          key={day}
          role="button"
          style={[layout.inline, dayList.day, index > 0 && dayList.ruled, { borderColor }]}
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
          day={editing}
          hours={hasNoHours(week) ? undefined : dayOf(week, editing)}
          onDone={(days) => {
            setEditing(undefined);
            onChange(week.map((old) => days.find(({ day }) => day === old.day) ?? old));
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ name: { minWidth: 40 } });
