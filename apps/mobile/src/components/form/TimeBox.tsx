import { formatTime, readTime, timeOfMinutes, type Reader } from '@winery-guide/rules';
import { minutesOf } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { space } from '@/lib/theme';
import { useReader } from '@/stores/clock';
import { TextBox } from './TextBox';

export const UNREAD_TIME = 'Enter a time, such as 5pm or 17:00';
const EARLY_MORNING = '06:59';
const HALF_A_DAY_MINUTES = 12 * 60;

/** A time for editing: as the reader writes it, where that can be read back. */
export function writeTime(time: string | null | undefined, reader: Reader): string {
  if (!time) return '';
  const written = formatTime(time, reader);
  return readTime(written) === time ? written : time;
}

/** 17:00 for a bare "5", when the morning would come too early and the afternoon would not. */
function afternoonReading(typed: string, after = EARLY_MORNING): string | undefined {
  const time = readTime(typed);
  if (!time || !/^[1-9][\d:.]*$/.test(typed.trim()) || time > after || time >= '12:00') return undefined;
  const afternoon = timeOfMinutes(minutesOf(time) + HALF_A_DAY_MINUTES);
  return afternoon > after ? afternoon : undefined;
}

interface Props {
  label: string;
  value: string;
  error?: string;
  /** The time that this one is expected to follow. */
  after?: string;
  example: string;
  onChange(typed: string): void;
  onSubmit?(): void;
}

/** A typed time, shown back as it was understood. It shares a row with its neighbour where there is room. */
export function TimeBox({ label, value, error, after, example, onChange, onSubmit }: Props): ReactElement {
  const reader = useReader();
  const time = readTime(value);
  const understood = time && formatTime(time, reader);
  const afternoon = afternoonReading(value, after);
  return (
    <View style={styles.box}>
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
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
      />
      {afternoon && (
        <ChipRow>
          <Chip
            role="button"
            label={`Use ${formatTime(afternoon, reader)}`}
            onPress={() => onChange(writeTime(afternoon, reader))}
          />
        </ChipRow>
      )}
    </View>
  );
}

export const boxRow = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', gap: space.md },
}).row;

const styles = StyleSheet.create({ box: { flexGrow: 1, flexBasis: 120 } });
