import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useTownsLike } from '@/hooks/places';
import type { Field } from './field';
import { textField } from './text-fields';

function TownChoices({ typed, onChoose }: { typed: string; onChoose(town: string): void }): ReactElement {
  return (
    <ChipRow>
      {useTownsLike(typed).map(({ label }) => (
        <Chip
          key={label}
          role="button"
          icon="map-marker-outline"
          label={label}
          onPress={() => onChoose(label)}
        />
      ))}
    </ChipRow>
  );
}

const plain = textField('town', 'Town');

/** When the server cannot tell which town is meant, it offers those that fit. */
export const townField: Field<string> = {
  ...plain,
  render: (state) => (
    <View>
      {plain.render(state)}
      {Boolean(state.error) && <TownChoices typed={state.draft} onChoose={state.onChange} />}
    </View>
  ),
};
