import { addDays, formatDate, formatDateNear } from '@winery-guide/rules';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { MonthCalendar } from '@/components/form/MonthCalendar';
import { nameDay } from '@/components/form/WhenPicker';
import { IconAction } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { RADIUS, space, useColors } from '@/lib/theme';
import { useReader } from '@/stores/clock';

const DAYS_SHOWN = 7;

interface Props {
  date: string;
  today: string;
  onChange(date: string): void;
}

/** A week of dates, from today or from the one chosen beyond it, and a calendar for the rest. */
export function DateChoice({ date, today, onChange }: Props): ReactElement {
  const reader = useReader();
  const colors = useColors();
  const weekOf = (chosen: string): string => (chosen < addDays(today, DAYS_SHOWN) ? today : chosen);
  const [first, setFirst] = useState(weekOf(date));
  const [calendarShown, setCalendarShown] = useState(false);
  return (
    <View>
      <View style={layout.inline}>
        <Text variant="titleMedium" style={layout.fill}>
          {`${formatDate(date, 'longWeekday', reader)}, ${formatDateNear(date, today, 'monthDay', reader)}`}
        </Text>
        <IconAction
          icon={calendarShown ? 'chevron-up' : 'calendar-month-outline'}
          label={calendarShown ? 'Close the calendar' : 'Another date'}
          color={colors.primary}
          style={styles.calendar}
          onPress={() => setCalendarShown(!calendarShown)}
        />
      </View>
      {calendarShown ? (
        <MonthCalendar
          date={date}
          earliest={today}
          onChange={(picked) => {
            setCalendarShown(false);
            setFirst(weekOf(picked));
            onChange(picked);
          }}
        />
      ) : (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Day"
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={styles.week}
        >
          {Array.from({ length: DAYS_SHOWN }, (_, ahead) => addDays(first, ahead)).map((each) => {
            const [backgroundColor, color] =
              each === date ? [colors.primary, colors.onPrimary] : [colors.surfaceVariant, colors.onSurface];
            return (
              <Tap
                key={each}
                role="radio"
                aria-label={nameDay(each, today, reader)}
                aria-checked={each === date}
                onPress={() => onChange(each)}
                style={[styles.date, { backgroundColor }]}
              >
                <Text variant="bodySmall" style={{ color }}>
                  {each === today ? 'Today' : formatDate(each, 'weekday', reader)}
                </Text>
                <Text variant="titleMedium" style={{ color }}>
                  {Number(each.slice(-2))}
                </Text>
              </Tap>
            );
          })}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { marginRight: -space.sm },
  week: { flexGrow: 1, gap: space.xs },
  date: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: 6,
    paddingHorizontal: space.xs,
    borderRadius: RADIUS,
  },
});
