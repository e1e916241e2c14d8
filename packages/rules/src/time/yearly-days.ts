import { LAST, type YearlyDay } from '@winery-guide/schemas';
import { DAY_MS, dateOfDay, dayOfDate, partsOfDay, weekdayOf } from './calendar';

export const LEAP_DAY = '02-29';

/** A date past its month's end runs on into the next. */
const dayOf = (year: number, month: number, date: number): number => Date.UTC(year, month - 1, date) / DAY_MS;

const isLeapYear = (year: number): boolean => dayOf(year, 2, 29) < dayOf(year, 3, 1);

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

/** The days that a rule gives for some years, in order. A list of dates gives them all. */
export function daysOfRule(rule: YearlyDay, years: number[]): number[] {
  if (rule.kind === 'listed')
    return [...rule.dates].sort().map((date) => dayOfDate(date) + (rule.offset ?? 0));
  const onLeapDay = rule.kind === 'date' && rule.date === LEAP_DAY;
  return (onLeapDay ? years.filter(isLeapYear) : years).map((year) => dayInYear(rule, year));
}

/** The years from the one before a day's, since an offset or a season can reach over New Year. */
export function yearsFrom(day: number, count: number): number[] {
  const years = [partsOfDay(day).year - 1];
  while (years.length < count) years.push(years[0]! + years.length);
  return years;
}

export function fallsOn(rule: YearlyDay, day: number): boolean {
  return daysOfRule(rule, yearsFrom(day, 3)).includes(day);
}

/** The first date, from `from` on, on which a yearly day falls. A leap day may be eight years away. */
export function nextDateOf(rule: YearlyDay, from: string): string | undefined {
  const first = dayOfDate(from);
  const next = daysOfRule(rule, yearsFrom(first, 10)).find((day) => day >= first);
  return next === undefined ? undefined : dateOfDay(next);
}

/** They hold every shape of year, and a very early and a very late Easter. The first is a leap year. */
export const SAMPLE_YEARS = Array.from({ length: 28 }, (_, index) => 2000 + index);

/** Whether two rules give the same days, as "the last Monday of May" and "the Monday from 25 May" do. */
export function sameYearlyDay(a: YearlyDay, b: YearlyDay): boolean {
  if (a.kind === 'listed' || b.kind === 'listed') return a.kind === b.kind && a.name === b.name;
  return SAMPLE_YEARS.every((year) => dayInYear(a, year) === dayInYear(b, year));
}
