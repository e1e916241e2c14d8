import {
  addDays,
  closingsOfLastNight,
  dayOfDate,
  describeHours,
  fallsOn,
  formatDate,
  formatTime,
  holidayCaveat,
  hoursOn,
  localDate,
} from '@winery-guide/rules';
import type { Schedule } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { layout } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { space, useColors } from '@/lib/theme';
import { useNow, useReader } from '@/stores/clock';

interface Props {
  room: Schedule;
  timezone: string;
}

/** The coming seven days as they will really be, with any holiday among them named. */
export function ComingWeek({ room, timezone }: Props): ReactElement {
  const reader = useReader();
  const colors = useColors();
  const now = useNow();
  const today = localDate(timezone, now);
  const alone = { timezone, rooms: [room] };
  const [lastNight] = closingsOfLastNight(alone, now);
  const describe = (date: string): string => {
    const hours = describeHours(hoursOn(room, date), reader).replaceAll(', ', '\n');
    return date === today && lastNight ? `Until ${formatTime(lastNight, reader)}, then\n${hours}` : hours;
  };
  const holidayOn = (day: number): string | undefined =>
    room.holidays?.find(({ on }) => fallsOn(on, day))?.on.name ?? holidayCaveat(alone, day, reader);
  return (
    <View style={styles.week}>
      {Array.from({ length: 7 }, (_, ahead) => addDays(today, ahead)).map((date) => {
        const isToday = date === today;
        const variant = isToday ? 'labelLarge' : 'bodyMedium';
        const ink = { color: isToday ? colors.onPrimaryContainer : colors.onSurface };
        const weekday = formatDate(date, 'longWeekday', reader);
        const holiday = holidayOn(dayOfDate(date));
        return (
          <View key={date} style={[styles.day, isToday && { backgroundColor: colors.primaryContainer }]}>
            <View style={[layout.apart, styles.line]}>
              <Text variant={variant} style={ink}>
                {isToday ? `${weekday} (today)` : weekday}
              </Text>
              <Text variant={variant} style={[styles.hours, ink]}>
                {describe(date)}
              </Text>
            </View>
            {holiday && (
              <Muted variant="bodySmall" style={isToday ? ink : { color: colors.caution }}>
                {holiday}
              </Muted>
            )}
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  week: { marginHorizontal: -space.sm },
  day: { paddingHorizontal: space.sm, paddingVertical: 5, borderRadius: space.sm },
  line: { alignItems: 'flex-start' },
  hours: { flexGrow: 1, flexShrink: 1, textAlign: 'right' },
});
