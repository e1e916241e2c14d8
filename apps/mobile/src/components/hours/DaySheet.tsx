import { formatWeekday } from '@winery-guide/rules';
import type { DayHours, Hours } from '@winery-guide/schemas';
import { useState, type ReactElement } from 'react';
import { useReader } from '@/stores/clock';
import { CopyToDays } from './CopyToDays';
import { HoursSheet } from './HoursSheet';

interface Props {
  day: number;
  hours: Hours | undefined;
  /** With this day and those it is copied to; with none when nothing changed. */
  onDone(days: DayHours[]): void;
}

/** Sets one day of the week, and any others like it. */
export function DaySheet({ day, hours, onDone }: Props): ReactElement {
  const [copies, setCopies] = useState<number[]>([]);
  return (
    <HoursSheet
      title={formatWeekday(day, 'longWeekday', useReader())}
      hours={hours}
      days={{
        below: <CopyToDays day={day} chosen={copies} onChange={setCopies} />,
        changed: copies.length > 0,
      }}
      onDone={(set) => onDone(set ? [day, ...copies].map((target) => ({ day: target, ...set })) : [])}
    />
  );
}
