import { formatMonth, nameMonthlyDay } from '@winery-guide/rules';
import type { MonthlyDay } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from 'react-native-paper';
import { Action } from '@/components/ui/Action';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useReader } from '@/stores/clock';
import { HoursSheet } from './HoursSheet';
import { MONTHS, NthWeekday } from './NthWeekday';
import { SpecialDays } from './SpecialDays';

type When = Pick<MonthlyDay, 'nth' | 'weekday' | 'ofWeekend' | 'months'>;
const FIRST_SATURDAY: When = { nth: 1, weekday: 6 };

function Months({ when, onChange }: { when: When; onChange(when: When): void }): ReactElement {
  const reader = useReader();
  const chosen = when.months ?? [];
  function toggle(toggled: number): void {
    const months = MONTHS.filter((month) => chosen.includes(month) !== (month === toggled));
    onChange({ ...when, months: months.length > 0 ? months : undefined });
  }
  return (
    <View role="group" aria-label="Months">
      <Text aria-hidden variant="labelLarge">
        Months, if not all
      </Text>
      <ChipRow>
        {MONTHS.map((month) => (
          <Chip
            key={month}
            label={formatMonth(month, reader)}
            icon="plus"
            selected={chosen.includes(month)}
            onPress={() => toggle(month)}
          />
        ))}
      </ChipRow>
    </View>
  );
}

function MonthlySheet({ day, onDone }: { day?: MonthlyDay; onDone(day?: MonthlyDay): void }): ReactElement {
  const first = day ?? FIRST_SATURDAY;
  const [when, setWhen] = useState<When>(first);
  const { nth, weekday, ofWeekend, months } = when;
  return (
    <HoursSheet
      title={nameMonthlyDay(when, useReader())}
      hours={day}
      days={{
        above: () => (
          <>
            <NthWeekday day={when} onChange={(counted) => setWhen({ ...when, ...counted })} />
            <ChipRow>
              <Chip
                label="Count by weekends"
                icon="plus"
                selected={Boolean(ofWeekend)}
                onPress={() => setWhen({ ...when, ofWeekend: !ofWeekend })}
              />
            </ChipRow>
          </>
        ),
        below: <Months when={when} onChange={setWhen} />,
        changed: when !== first,
      }}
      onDone={(hours) => onDone(hours && { nth, weekday, ofWeekend, months, ...hours })}
    />
  );
}

export function MonthlyDays({
  days,
  onChange,
}: {
  days: MonthlyDay[];
  onChange(days: MonthlyDay[]): void;
}): ReactElement {
  const reader = useReader();
  const [editing, setEditing] = useState<{ day?: MonthlyDay }>();

  function finish(set?: MonthlyDay): void {
    const name = set && nameMonthlyDay(set, reader);
    const others = days.filter((other) => other !== editing?.day && nameMonthlyDay(other, reader) !== name);
    if (set) onChange([...others, set]);
    setEditing(undefined);
  }

  return (
    <>
      <SpecialDays
        days={days}
        nameOf={(day) => nameMonthlyDay(day, reader)}
        onEdit={(day) => setEditing({ day })}
        onChange={onChange}
      />
      <Action label="Add a day of the month" icon="plus" emphasis="tonal" onPress={() => setEditing({})} />
      {editing && <MonthlySheet day={editing.day} onDone={finish} />}
    </>
  );
}
