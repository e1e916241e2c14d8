import { NTH_NAMES, formatWeekday } from '@winery-guide/rules';
import type { ReactElement } from 'react';
import { useReader } from '@/stores/clock';
import { ChipChoice } from '@/components/ui/ChipChoice';
import { MONDAY_FIRST } from './describe-week';

export const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);
/** Few months have a fifth. */
const NTHS = [...NTH_NAMES].filter(([nth]) => nth !== 5);

interface Props<T> {
  day: T;
  onChange(day: NoInfer<T>): void;
}

/** Chooses such as "the second Saturday". */
export function NthWeekday<T extends { nth: number; weekday: number }>({
  day,
  onChange,
}: Props<T>): ReactElement {
  const reader = useReader();
  return (
    <>
      <ChipChoice<number>
        label="Which one"
        options={NTHS}
        chosen={day.nth}
        onChoose={(nth) => onChange({ ...day, nth })}
      />
      <ChipChoice
        label="Day of the week"
        options={MONDAY_FIRST.map((weekday) => [weekday, formatWeekday(weekday, 'weekday', reader)])}
        chosen={day.weekday}
        onChoose={(weekday) => onChange({ ...day, weekday })}
      />
    </>
  );
}
