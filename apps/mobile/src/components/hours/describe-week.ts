import { describeHours, formatWeekday, type Reader } from '@winery-guide/rules';
import type { DayHours } from '@winery-guide/schemas';

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

export const spanOf = (from: string, to: string): string => (from === to ? from : `${from} – ${to}`);

export function dayOf(week: DayHours[], day: number): DayHours {
  return week.find((entry) => entry.day === day) ?? { day };
}

export function hasNoHours(week: DayHours[]): boolean {
  return week.every(({ open, byAppointment }) => !open && !byAppointment);
}

/** A week in few lines, with neighbouring days of the same hours joined: "Mon – Fri: 10 AM – 5 PM". */
export function describeWeek(week: DayHours[], reader: Reader): string {
  const runs: { from: string; to: string; hours: string }[] = [];
  for (const day of MONDAY_FIRST) {
    const name = formatWeekday(day, 'weekday', reader);
    const hours = describeHours(dayOf(week, day), reader);
    const last = runs.at(-1);
    if (last?.hours === hours) last.to = name;
    else runs.push({ from: name, to: name, hours });
  }
  return runs
    .map(({ from, to, hours }) => (runs.length === 1 ? hours : `${spanOf(from, to)}: ${hours}`))
    .join('\n');
}
