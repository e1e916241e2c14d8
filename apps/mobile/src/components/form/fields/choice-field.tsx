import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { Problem } from '@/components/ui/Words';
import type { Field } from './field';

/** One of a few values, each with its label. */
export function choiceField(name: string, label: string, choices: Record<string, string>): Field<string> {
  return {
    name,
    toDraft: (record) => String(record[name] ?? ''),
    toRecord: (draft) => ({ [name]: draft }),
    render: ({ draft, error, onChange }) => (
      <View role="radiogroup" aria-label={label}>
        <Text aria-hidden variant="labelLarge">
          {label}
        </Text>
        <ChipRow>
          {Object.entries(choices).map(([value, text]) => (
            <Chip
              key={value}
              role="radio"
              label={text}
              selected={draft === value}
              onPress={() => onChange(value)}
            />
          ))}
        </ChipRow>
        <Problem>{error}</Problem>
      </View>
    ),
  };
}
