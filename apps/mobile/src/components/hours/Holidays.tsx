import { nameYearlyDay, sameYearlyDay } from '@winery-guide/rules';
import type { Holiday, HolidayHours, Hours } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { Action } from '@/components/ui/Action';
import { Sheet } from '@/components/ui/Sheet';
import { Muted } from '@/components/ui/Words';
import { useReader } from '@/stores/clock';
import { HolidayList } from './HolidayList';
import { HoursSheet } from './HoursSheet';
import { SpecialDays } from './SpecialDays';

interface Props {
  wineryId: string;
  today: string;
  days: HolidayHours[];
  onChange(days: HolidayHours[]): void;
}

/** Holidays are ticked as closed, and any of them can then be given hours. */
export function Holidays({ wineryId, today, days, onChange }: Props): ReactElement {
  const reader = useReader();
  const [ticking, setTicking] = useState(false);
  const [editing, setEditing] = useState<HolidayHours>();
  const isTicked = (holiday: Holiday): boolean => days.some(({ on }) => sameYearlyDay(on, holiday));
  const toggle = (holiday: Holiday): void =>
    onChange(
      isTicked(holiday) ? days.filter(({ on }) => !sameYearlyDay(on, holiday)) : [...days, { on: holiday }],
    );

  function finish(hours?: Hours): void {
    if (hours) onChange(days.map((day) => (day === editing ? { on: day.on, ...hours } : day)));
    setEditing(undefined);
  }

  return (
    <>
      <SpecialDays
        days={days}
        nameOf={({ on }) => nameYearlyDay(on, reader)}
        onEdit={setEditing}
        onChange={onChange}
      />
      <Action
        label="Choose holidays"
        icon="calendar-star"
        emphasis="tonal"
        onPress={() => setTicking(true)}
      />
      {ticking && (
        <Sheet
          title="Holidays"
          onClose={() => setTicking(false)}
          footer={<Action label="Done" emphasis="filled" onPress={() => setTicking(false)} />}
        >
          <Muted>A ticked holiday is closed every year, unless you then give it hours.</Muted>
          <HolidayList
            wineryId={wineryId}
            today={today}
            role="checkbox"
            isChosen={isTicked}
            onPress={toggle}
          />
        </Sheet>
      )}
      {editing && <HoursSheet title={nameYearlyDay(editing.on, reader)} hours={editing} onDone={finish} />}
    </>
  );
}
