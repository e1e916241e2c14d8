import { allSeasons, describeHours, formatWeekday, spanOf, type Reader } from '@winery-guide/rules';
import type { DayHours, Schedule } from '@winery-guide/schemas';
import { counted } from '@/lib/wording';

export const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

/** Items by a key, in the order in which each key first comes. */
export function grouped<T>(items: T[], keyOf: (item: T) => string): [key: string, items: T[]][] {
  return [...new Set(items.map(keyOf))].map((key) => [key, items.filter((item) => keyOf(item) === key)]);
}

export function dayOf(week: DayHours[], day: number): DayHours {
  return week.find((entry) => entry.day === day) ?? { day };
}

export function hasNoHours(week: DayHours[]): boolean {
  return week.every(({ open, byAppointment, inDoubt }) => !open && !byAppointment && !inDoubt);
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

/** For a room's row in the console: its usual week, and a count of what departs from it. */
export function summarizeHours(room: Schedule, reader: Reader): string {
  const counts = {
    season: allSeasons(room).length,
    holiday: room.holidays?.length,
    'monthly day': room.monthlyDays?.length,
  };
  const others = Object.entries(counts).flatMap(([noun, count]) => (count ? [counted(count, noun)] : []));
  const week = hasNoHours(room.hours) ? 'No usual hours' : describeWeek(room.hours, reader);
  return others.length > 0 ? `${week}\n${others.join(', ')} with other hours` : week;
}
