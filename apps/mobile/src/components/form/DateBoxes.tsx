import type { DateParts } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { layout } from '@/components/ui/Layout';
import { Problem } from '@/components/ui/Words';
import { space } from '@/lib/theme';
import { useReader } from '@/stores/clock';
import { TextBox, type TextBoxProps } from './TextBox';

const BOXES = {
  month: { label: 'Month', placeholder: 'MM' },
  day: { label: 'Day', placeholder: 'DD' },
  year: { label: 'Year', placeholder: 'YYYY' },
} as const;

function partOrder(locale: string): (keyof DateParts)[] {
  const parts = new Intl.DateTimeFormat(locale).formatToParts(0);
  return parts.flatMap(({ type }) => (type === 'month' || type === 'day' || type === 'year' ? [type] : []));
}

interface Props {
  label: string;
  value: DateParts;
  error?: string;
  onChange(value: DateParts): void;
  onSubmit(): void;
}

/** A date of birth in three labelled boxes, so that 01/02 can mean only one thing. */
export function DateBoxes({ label, value, error, onChange, onSubmit }: Props): ReactElement {
  return (
    <View role="group" aria-label={label} style={layout.tight}>
      <Text variant="titleMedium">{label}</Text>
      <View style={styles.boxes}>
        {partOrder(useReader().locale).map((part) => (
          <TextBox
            key={part}
            {...BOXES[part]}
            // The browser's names, which React Native translates for phones but leaves out of its types.
            autoComplete={`bday-${part}` as TextBoxProps['autoComplete']}
            inputMode="numeric"
            value={value[part]}
            onChangeText={(text) => onChange({ ...value, [part]: text })}
            onSubmitEditing={onSubmit}
            style={part === 'year' ? styles.year : layout.fill}
          />
        ))}
      </View>
      <Problem>{error}</Problem>
    </View>
  );
}

const styles = StyleSheet.create({ boxes: { flexDirection: 'row', gap: space.sm }, year: { flex: 1.4 } });
