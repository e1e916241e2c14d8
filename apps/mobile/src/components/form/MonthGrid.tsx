import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ThemeProvider, useTheme } from 'react-native-paper';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { RADIUS, space } from '@/lib/theme';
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
export default function MonthGrid({ date, earliest, onChange }: Props): ReactElement {
  const { locale } = useReader();
  // Month and day names follow the locale; the buttons speak English like the rest of the app.
  registerTranslation(locale, en);
  // It paints its heading in the colour of a raised dialog, which would show here as patches.
  const theme = useTheme();
  const { surface, elevation } = theme.colors;
  const flat = { ...theme, colors: { ...theme.colors, elevation: { ...elevation, level3: surface } } };
  return (
    <View style={[styles.month, { backgroundColor: surface }]}>
      <ThemeProvider theme={flat}>
        <Calendar
          mode="single"
          locale={locale}
          date={date ? toDeviceDate(date) : undefined}
          validRange={earliest ? { startDate: toDeviceDate(earliest) } : undefined}
          onChange={({ date: picked }) => picked && onChange(fromDeviceDate(picked))}
        />
      </ThemeProvider>
    </View>
  );
}

// The library's heading and day names, and then the six weeks that some months touch.
const MONTH_HEIGHT = 124 + 6 * 52;

// It reaches into the margins, since seven days barely fit a narrow phone.
const styles = StyleSheet.create({
  month: { height: MONTH_HEIGHT, marginHorizontal: -space.md, borderRadius: RADIUS, overflow: 'hidden' },
});
