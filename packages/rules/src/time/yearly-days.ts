import { LAST, type YearlyDay } from '@winery-guide/schemas';
import { DAY_MS, addDays, dateOfDay, dayOfDate, partsOfDay, weekdayOf } from './calendar';

/** A date past its month's end runs on into the next. */
const dayOf = (year: number, month: number, date: number): number => Date.UTC(year, month - 1, date) / DAY_MS;

const dayOfMonthDay = (year: number, monthDay: string): number =>
  dayOf(year, Number(monthDay.slice(0, 2)), Number(monthDay.slice(3)));

const weekdayFrom = (day: number, weekday: number): number => day + ((weekday - weekdayOf(day) + 7) % 7);

/** The Sunday after the church's full moon of spring, by Gauss's rule as Lichtenberg amended it. */
function easter(year: number, orthodox: boolean): number {
  const century = Math.floor(year / 100);
  const skippedLeapDays = Math.floor((3 * century + 3) / 4);
  const moonShift = orthodox ? 15 : 15 + skippedLeapDays - Math.floor((8 * century + 13) / 25);
  const cycleYear = year % 19;
  const moonAge = (19 * cycleYear + moonShift) % 30;
  const fullMoon = dayOf(year, 3, 21 + moonAge - Math.floor((moonAge + Math.floor(cycleYear / 11)) / 29));
  const julianLag = orthodox ? skippedLeapDays - 2 : 0;
  return weekdayFrom(fullMoon + julianLag + 1, 0);
}

function beforeOffset(rule: YearlyDay, year: number): number {
  switch (rule.kind) {
    case 'date':
      return dayOfMonthDay(year, rule.date);
    case 'weekday': {
      const { month, nth, weekday } = rule;
      return weekdayFrom(
        nth === LAST ? dayOf(year, month + 1, -6) : dayOf(year, month, 7 * nth - 6),
        weekday,
      );
    }
    case 'weekdayFrom':
      return weekdayFrom(dayOfMonthDay(year, rule.date), rule.weekday);
    case 'listed':
      return dayOfDate(rule.dates.find((date) => date.startsWith(`${year}-`)) ?? '');
    default:
      return easter(year, rule.kind === 'orthodoxEaster');
  }
}

/** The day that a rule gives for a year, counted from 1970; NaN for a year that a list of dates lacks. */
export function dayInYear(rule: YearlyDay, year: number): number {
  return beforeOffset(rule, year) + (rule.offset ?? 0);
}

export function isNthWeekday({ nth, weekday }: { nth: number; weekday: number }, day: number): boolean {
  if (weekdayOf(day) !== weekday) return false;
  return nth === LAST ? partsOfDay(day).lastOfItsWeekday : partsOfDay(day).nth === nth;
}

export function fallsOn(rule: YearlyDay, day: number): boolean {
  const base = day - (rule.offset ?? 0);
  switch (rule.kind) {
    case 'date':
      return partsOfDay(base).monthDay === rule.date;
    case 'weekday':
      return isNthWeekday(rule, base) && partsOfDay(base).month === rule.month;
    case 'weekdayFrom':
      // From late December, the weekday may come in January.
      return [base, base - 6].some((from) => beforeOffset(rule, partsOfDay(from).year) === base);
    case 'listed':
      return rule.dates.includes(dateOfDay(base));
    default:
      return weekdayOf(base) === 0 && beforeOffset(rule, partsOfDay(base).year) === base;
  }
}

const YEARS_BETWEEN_LEAP_DAYS = 8;

/** The first date, from `from` on, on which a yearly day falls. */
export function nextDateOf(rule: YearlyDay, from: string): string | undefined {
  if (rule.kind === 'listed') {
    return rule.dates
      .map((date) => addDays(date, rule.offset ?? 0))
      .sort()
      .find((date) => date >= from);
  }
  const first = dayOfDate(from);
  const { year } = partsOfDay(first);
  for (let ahead = -1; ahead <= YEARS_BETWEEN_LEAP_DAYS; ahead++) {
    const day = dayInYear(rule, year + ahead);
    if (day >= first && fallsOn(rule, day)) return dateOfDay(day);
  }
  return undefined;
}

/** They hold every shape of year, and a very early and a very late Easter. The first is a leap year. */
export const SAMPLE_YEARS = Array.from({ length: 28 }, (_, index) => 2000 + index);

/** Whether two rules give the same days, as "the last Monday of May" and "the Monday from 25 May" do. */
export function sameYearlyDay(a: YearlyDay, b: YearlyDay): boolean {
  if (a.kind === 'listed' || b.kind === 'listed') return a.kind === b.kind && a.name === b.name;
  return SAMPLE_YEARS.every((year) => dayInYear(a, year) === dayInYear(b, year));
}
