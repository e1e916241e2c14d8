import { LAST, type MonthlyDay, type YearlyDay } from '@winery-guide/schemas';
import { formatDate, formatMonthDay, formatWeekday, type Reader } from '../time/format';
import type { AnySeason } from './seasons';

export const NTH_NAMES = new Map<MonthlyDay['nth'], string>([
  [1, 'First'],
  [2, 'Second'],
  [3, 'Third'],
  [4, 'Fourth'],
  [5, 'Fifth'],
  [LAST, 'Last'],
]);

export const spanOf = (from: string, to: string): string => (from === to ? from : `${from} – ${to}`);

export const formatMonth = (month: number, reader: Reader): string =>
  formatDate(`2000-${String(month).padStart(2, '0')}-01`, 'month', reader);

/** "Apr – Oct, Dec" */
function nameMonths(months: number[], reader: Reader): string {
  const next = (month: number): number => (month % 12) + 1;
  const firsts = [...new Set(months)].filter((month) => !months.some((other) => next(other) === month));
  return firsts
    .sort((a, b) => a - b)
    .map((first) => {
      let last = first;
      while (months.includes(next(last))) last = next(last);
      return spanOf(formatMonth(first, reader), formatMonth(last, reader));
    })
    .join(', ');
}

/** "Second Saturday of each month", "Last Monday of May". */
export function nameMonthlyDay(
  { nth, weekday, ofWeekend, months }: Pick<MonthlyDay, 'nth' | 'weekday' | 'ofWeekend' | 'months'>,
  reader: Reader,
): string {
  const when = nameMonths(months ?? [], reader) || 'each month';
  const [which = '', day] = [NTH_NAMES.get(nth), formatWeekday(weekday, 'longWeekday', reader)];
  return ofWeekend ? `${day} of the ${which.toLowerCase()} weekend of ${when}` : `${which} ${day} of ${when}`;
}

function nameRule(day: YearlyDay, reader: Reader): string {
  switch (day.kind) {
    case 'date':
      return formatMonthDay(day.date, reader);
    case 'weekday':
      return nameMonthlyDay({ ...day, months: [day.month] }, reader);
    case 'weekdayFrom':
      return `First ${formatWeekday(day.weekday, 'longWeekday', reader)} from ${formatMonthDay(day.date, reader)}`;
    case 'listed':
      return 'Listed dates';
    default:
      return day.kind === 'easter' ? 'Easter' : 'Orthodox Easter';
  }
}

function nameShifted(name: string, offset: number): string {
  const days = Math.abs(offset) === 1 ? 'Day' : `${Math.abs(offset)} days`;
  return offset === 0 ? name : `${days} ${offset < 0 ? 'before' : 'after'} ${name}`;
}

/** Its own name, or else its rule in words: "Memorial Day", "Nov 1", "2 days before Easter". */
export function nameYearlyDay(day: YearlyDay, reader: Reader): string {
  return day.name ?? nameShifted(nameRule(day, reader), day.offset ?? 0);
}

/** A day so many days after another, named to match: "Day after Labor Day". */
export function shiftedDay(day: YearlyDay, days: number): YearlyDay {
  return days === 0
    ? day
    : { ...day, offset: (day.offset ?? 0) + days, name: day.name && nameShifted(day.name, days) };
}

/** "Nov 1 – Mar 31", "Memorial Day – Labor Day". */
export function nameSeason({ from, to }: Pick<AnySeason, 'from' | 'to'>, reader: Reader): string {
  const name = (end: string | YearlyDay): string =>
    typeof end === 'string' ? formatMonthDay(end, reader) : nameYearlyDay(end, reader);
  return spanOf(name(from), name(to));
}
