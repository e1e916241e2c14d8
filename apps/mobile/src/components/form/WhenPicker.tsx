import { addDays, formatDateNear, formatTime, type Reader } from '@winery-guide/rules';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { layout } from '@/components/ui/Layout';
import { useReader } from '@/stores/clock';
import { MonthCalendar } from './MonthCalendar';
import { TimeStepper } from './Stepper';

const USUAL_TIMES = ['10:00', '12:00', '14:00', '16:00', '18:00'];

/** A date and time on the wineries' own clocks. */
export interface When {
  date: string;
  time: string;
}

/** "Today", "Tomorrow" or "Sat, Jan 9". */
export function nameDay(date: string, today: string, reader: Reader): string {
  if (date === today) return 'Today';
  return date === addDays(today, 1) ? 'Tomorrow' : formatDateNear(date, today, 'weekdayMonthDay', reader);
}

interface Props {
  when: When;
  today: string;
  timeLabel: string;
  onChange(when: When): void;
}

export function WhenPicker({ when, today, timeLabel, onChange }: Props): ReactElement {
  const reader = useReader();
  const [calendarShown, setCalendarShown] = useState(false);
  const days = new Set([...Array.from({ length: 7 }, (_, ahead) => addDays(today, ahead)), when.date]);
  const chooseDate = (date: string): void => {
    setCalendarShown(false);
    onChange({ ...when, date });
  };
  const chooseTime = (time: string): void => onChange({ ...when, time });
  return (
    <>
      <View role="group" aria-label="Day">
        <Text variant="titleMedium">Day</Text>
        <ChipRow>
          {[...days].map((date) => (
            <Chip
              key={date}
              role="radio"
              label={nameDay(date, today, reader)}
              selected={date === when.date}
              onPress={() => chooseDate(date)}
            />
          ))}
          <Chip
            role="button"
            icon="calendar-month-outline"
            label="Another date"
            onPress={() => setCalendarShown(!calendarShown)}
          />
        </ChipRow>
        {calendarShown && <MonthCalendar date={when.date} earliest={today} onChange={chooseDate} />}
      </View>
      <View role="group" aria-label={timeLabel} style={layout.tight}>
        <View style={layout.apart}>
          <Text variant="titleMedium">{timeLabel}</Text>
          <TimeStepper time={when.time} onChange={chooseTime} />
        </View>
        <ChipRow>
          {USUAL_TIMES.map((time) => (
            <Chip
              key={time}
              role="radio"
              label={formatTime(time, reader)}
              selected={time === when.time}
              onPress={() => chooseTime(time)}
            />
          ))}
        </ChipRow>
      </View>
    </>
  );
}
