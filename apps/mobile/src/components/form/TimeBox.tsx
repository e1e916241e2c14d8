import { formatTime, readTime, readTimeRange, type Reader, type TimeRange } from '@winery-guide/rules';
import type { Hours } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/lib/theme';
import { useReader } from '@/stores/clock';
import { TextBox } from './TextBox';

export const UNREAD_TIME = 'Enter a time, such as 5pm or 17:00';

/** A time for editing: as the reader writes it, where that can be read back. */
export function writeTime(time: string | null | undefined, reader: Reader): string {
  if (!time) return '';
  const written = formatTime(time, reader);
  return readTime(written) === time ? written : time;
}

/** A range for editing, written so that it reads back as itself: a 24-hour clock's 10:00 to 11:00 would not. */
export function writeRange({ open, close }: Hours, reader: Reader): TimeRange {
  const write = (as: Reader): TimeRange => ({ open: writeTime(open, as), close: writeTime(close, as) });
  const own = write(reader);
  const [reading, other] = readTimeRange(own.open, own.close);
  const readsBack = !other && reading?.open === open && reading?.close === close;
  return readsBack ? own : write({ ...reader, locale: 'en-US', uses24HourClock: false });
}

interface Props {
  label: string;
  value: string;
  error?: string;
  /** As HH:mm. Whether a bare "5" is the afternoon depends on the times around it. */
  readAs: string | undefined;
  example: string;
  onChange(typed: string): void;
}

/** A typed time, shown back as it was understood. It shares a row with its neighbour where there is room. */
export function TimeBox({ label, value, error, readAs, example, onChange }: Props): ReactElement {
  const reader = useReader();
  const understood = readAs && formatTime(readAs, reader);
  return (
    <TextBox
      label={label}
      value={value}
      error={error}
      hint={understood && understood !== value ? `Read as ${understood}` : undefined}
      placeholder={`e.g. ${formatTime(example, reader)}`}
      maxLength={20}
      autoCapitalize="none"
      autoCorrect={false}
      selectTextOnFocus
      style={styles.box}
      onChangeText={onChange}
    />
  );
}

export const boxRow = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.md },
}).row;

const styles = StyleSheet.create({ box: { flexGrow: 1, flexBasis: 120 } });
