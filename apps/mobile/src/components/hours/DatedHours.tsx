import { formatDateNear, readDate, type DateReading } from '@winery-guide/rules';
import type { DateHours } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { DayBox, writeDate } from '@/components/form/DayBox';
import { Action } from '@/components/ui/Action';
import { useReader } from '@/stores/clock';
import { HoursSheet } from './HoursSheet';
import { SpecialDays } from './SpecialDays';

/** A typed date that can be given hours of its own. */
export function readComingDate(typed: string, today: string, closedDates: string[] = []): DateReading {
  const reading = readDate(typed, today);
  if (reading.date && reading.date < today) return { problem: 'That date has passed' };
  if (reading.date && closedDates.includes(reading.date))
    return { problem: 'That is a closed date. Remove it from those first' };
  return reading;
}

interface Props {
  days: DateHours[];
  today: string;
  closedDates: string[];
  onChange(days: DateHours[]): void;
}

interface SheetProps extends Pick<Props, 'today' | 'closedDates'> {
  day: DateHours | undefined;
  onDone(day?: DateHours): void;
}

function DateSheet({ day, today, closedDates, onDone }: SheetProps): ReactElement {
  const reader = useReader();
  const first = day ? writeDate(day.date, reader) : '';
  const [typed, setTyped] = useState(first);
  const { date, problem } = readComingDate(typed, today, closedDates);
  const above = (showsFaults: boolean): ReactElement => (
    <DayBox
      label="Date"
      from={today}
      value={typed}
      error={showsFaults ? problem : undefined}
      onChange={setTyped}
    />
  );
  return (
    <HoursSheet
      title="Hours for one date"
      hours={day}
      days={{ above, changed: typed !== first, faulty: !date }}
      onDone={(hours) => onDone(hours && date ? { date, ...hours } : undefined)}
    />
  );
}

export function DatedHours({ days, today, closedDates, onChange }: Props): ReactElement {
  const reader = useReader();
  const [editing, setEditing] = useState<{ day?: DateHours }>();
  // Yesterday's hours are kept out of sight, since they may run into today.
  const past = days.filter(({ date }) => date < today);

  function finish(set?: DateHours): void {
    const others = days.filter((other) => other !== editing?.day && other.date !== set?.date);
    if (set) onChange([...others, set].sort((a, b) => (a.date < b.date ? -1 : 1)));
    setEditing(undefined);
  }

  return (
    <>
      <SpecialDays
        days={days.filter(({ date }) => date >= today)}
        nameOf={({ date }) => formatDateNear(date, today, 'weekdayMonthDay', reader)}
        onEdit={(day) => setEditing({ day })}
        onChange={(coming) => onChange([...past, ...coming])}
      />
      <Action label="Add hours for one date" icon="plus" emphasis="tonal" onPress={() => setEditing({})} />
      {editing && <DateSheet day={editing.day} today={today} closedDates={closedDates} onDone={finish} />}
    </>
  );
}
