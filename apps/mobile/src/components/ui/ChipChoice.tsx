import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Chip, ChipRow } from './Chip';

interface Props<T> {
  label: string;
  labelHidden?: boolean;
  options: readonly (readonly [value: T, label: string])[];
  chosen: T | undefined;
  onChoose(value: T): void;
}

/** One choice among a few, as chips. */
export function ChipChoice<T>({ label, labelHidden, options, chosen, onChoose }: Props<T>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label}>
      {!labelHidden && (
        <Text aria-hidden variant="labelLarge">
          {label}
        </Text>
      )}
      <ChipRow>
        {options.map(([value, name]) => (
          <Chip
            key={name}
            role="radio"
            label={name}
            selected={value === chosen}
            onPress={() => onChoose(value)}
          />
        ))}
      </ChipRow>
    </View>
  );
}
