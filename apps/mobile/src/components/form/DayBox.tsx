import { formatDate, formatMonthDay, readDate, readMonthDay, type Reader } from '@winery-guide/rules';
import { useState, type ReactElement } from 'react';
import { Keyboard, View } from 'react-native';
import { IconAction } from '@/components/ui/Action';
import { useReader } from '@/stores/clock';
import { MonthCalendar } from './MonthCalendar';
import { TextBox } from './TextBox';

/** A date for editing: as the reader writes it, where that can be read back. */
export function writeDate(date: string, reader: Reader): string {
  const written = formatDate(date, 'full', reader);
  return readDate(written, date).date === date ? written : date;
}

/** The same for a yearly MM-DD. */
export function writeMonthDay(monthDay: string, reader: Reader): string {
  const written = formatMonthDay(monthDay, reader);
  return readMonthDay(written).date === monthDay
    ? written
    : formatMonthDay(monthDay, { ...reader, locale: 'en' });
}

interface Props {
  label: string;
  value: string;
  error?: string;
  /** Shown while there is no date to show back. */
  hint?: string;
  /** A date typed without a year is sought from this one. */
  from: string;
  /** For a day that comes round every year. */
  yearly?: boolean;
  onChange(typed: string): void;
}

/** A date, typed or picked, and shown back as it was understood. */
export function DayBox({ label, value, error, hint, from, yearly, onChange }: Props): ReactElement {
  const reader = useReader();
  const [picking, setPicking] = useState(false);
  const { date } = readDate(value, from);
  const understood =
    date &&
    (yearly
      ? `Every ${formatDate(date, 'monthDay', reader)}`
      : `${formatDate(date, 'longWeekday', reader)}, ${formatDate(date, 'full', reader)}`);
  return (
    <View>
      <TextBox
        label={label}
        value={value}
        error={error}
        hint={understood ?? hint}
        placeholder="e.g. May 14"
        maxLength={40}
        autoCorrect={false}
        onChangeText={onChange}
        beside={
          <IconAction
            icon={picking ? 'chevron-up' : 'calendar-month-outline'}
            label={`${label}: ${picking ? 'close the calendar' : 'pick from a calendar'}`}
            onPress={() => {
              Keyboard.dismiss();
              setPicking(!picking);
            }}
          />
        }
      />
      {picking && (
        <MonthCalendar
          date={date ?? from}
          onChange={(picked) => {
            setPicking(false);
            onChange(yearly ? writeMonthDay(picked.slice(5), reader) : writeDate(picked, reader));
          }}
        />
      )}
    </View>
  );
}
