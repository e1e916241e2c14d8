import { View } from 'react-native';
import { ChipChoice } from '@/components/ui/ChipChoice';
import { Problem } from '@/components/ui/Words';
import type { Field } from './field';

/** One of a few values, each with its label. */
export function choiceField(name: string, label: string, choices: Record<string, string>): Field<string> {
  return {
    name,
    toDraft: (record) => String(record[name] ?? ''),
    toRecord: (draft) => ({ [name]: draft }),
    render: ({ draft, error, onChange }) => (
      <View>
        <ChipChoice label={label} options={Object.entries(choices)} chosen={draft} onChoose={onChange} />
        <Problem>{error}</Problem>
      </View>
    ),
  };
}
