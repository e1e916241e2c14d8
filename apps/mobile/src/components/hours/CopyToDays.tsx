import { formatWeekday } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useReader } from '@/stores/clock';
import { MONDAY_FIRST } from './describe-week';

const WEEKEND = [6, 0];
const WEEKDAYS = MONDAY_FIRST.slice(0, 5);

interface Props {
  /** The day being set. */
  day: number;
  chosen: number[];
  onChange(days: number[]): void;
}

export function CopyToDays({ day, chosen, onChange }: Props): ReactElement {
  const reader = useReader();
  const others = (days: number[]): number[] => days.filter((other) => other !== day);
  const groups: [label: string, days: number[]][] = [
    ['Every day', others(MONDAY_FIRST)],
    WEEKEND.includes(day) ? ['Weekend', others(WEEKEND)] : ['Weekdays', others(WEEKDAYS)],
  ];
  const singles = others(MONDAY_FIRST).map((other): [string, number[]] => [
    formatWeekday(other, 'weekday', reader),
    [other],
  ]);
  return (
    <View role="group" aria-label="Copy to">
      <Text aria-hidden variant="labelLarge">
        Copy to
      </Text>
      {[groups, singles].map((choices, row) => (
        <ChipRow key={row}>
          {choices.map(([label, days]) => {
            const selected = days.every((other) => chosen.includes(other));
            const rest = chosen.filter((other) => !days.includes(other));
            return (
              <Chip
                key={label}
                label={label}
                // As wide as the tick that replaces it, so that no chip moves from under the next tap.
                icon="plus"
                selected={selected}
                onPress={() => onChange(selected ? rest : [...rest, ...days])}
              />
            );
          })}
        </ChipRow>
      ))}
    </View>
  );
}
