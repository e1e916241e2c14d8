import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { useReader } from '@/stores/clock';

interface Props {
  date?: string;
  earliest?: string;
  onChange(date: string): void;
}

// The calendar deals in Dates on the device's clock; noon keeps clear of any clock change.
const toDeviceDate = (date: string): Date => new Date(`${date}T12:00:00`);

function fromDeviceDate(date: Date): string {
  return new Date(Date.UTC(date.getFullYear(), date.getMonth(), date.getDate())).toISOString().slice(0, 10);
}

/** A month to pick a YYYY-MM-DD date from. */
export function MonthCalendar({ date, earliest, onChange }: Props): ReactElement {
  const { locale } = useReader();
  // Month and day names follow the locale; the buttons speak English like the rest of the app.
  registerTranslation(locale, en);
  return (
    <View style={styles.month}>
      <Calendar
        mode="single"
        locale={locale}
        date={date ? toDeviceDate(date) : undefined}
        validRange={earliest ? { startDate: toDeviceDate(earliest) } : undefined}
        onChange={({ date: picked }) => picked && onChange(fromDeviceDate(picked))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ month: { height: 410 } });
