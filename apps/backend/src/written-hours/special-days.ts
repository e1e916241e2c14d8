import { sameYearlyDay } from '@winery-guide/rules';
import type { HolidayHours, MonthlyDay, YearlyDay } from '@winery-guide/schemas';
import { majorHolidays, publicHolidays } from '../holidays';
import { shutsSeason, type Clause, type Verdict } from './clauses';
import { wholeMonths } from './dates';
import { hoursOf } from './day-hours';
import type { Dialect, Week } from './dialect';
import type { HolidayGroup } from './token';
import { refuse } from './unreadable';
import { isWithin, touches } from './year';

const MONTHS = Array.from({ length: 12 }, (_, index) => index + 1);

function holidaysIn(group: HolidayGroup, country: string): YearlyDay[] {
  const all = group === 'public' ? publicHolidays(country) : majorHolidays(country);
  if (all.length === 0) refuse('the holidays of this country are not known');
  return group === 'mondays' ? all.filter((day) => 'weekday' in day && day.weekday === 1) : all;
}

export function holidaysOf(clauses: Clause[], country: string): HolidayHours[] {
  const [vague, sure]: [HolidayHours[], HolidayHours[]] = [[], []];
  for (const clause of clauses) {
    const { on, season, until } = clause;
    if (on.kind !== 'dates' && on.kind !== 'holidays') continue;
    const days = on.kind === 'dates' ? on.dates : holidaysIn(on.which, country);
    const isVague = until !== undefined || (on.kind === 'dates' ? on.vague : on.which !== 'public');
    if (season && !isVague) refuse('it is unclear which days are listed');
    if (isVague) vague.push(...days.map((day) => ({ on: day, inDoubt: true })));
    else sure.push(...days.map((day) => ({ on: day, ...hoursOf(clause) })));
  }
  // The last word on a day stands.
  return [...vague, ...sure].reduce<HolidayHours[]>(
    (kept, holiday) => [...kept.filter(({ on }) => !sameYearlyDay(on, holiday.on)), holiday],
    [],
  );
}

/** The months in which a monthly day holds: those of its season, less any in which the room does not open. */
function monthsOf({ season, status }: Clause, clauses: Clause[]): number[] {
  const shut = clauses.flatMap((other) =>
    status === 'open' && shutsSeason(other) ? (other.season ?? []) : [],
  );
  const seasons = season ? [season, ...shut] : shut;
  return MONTHS.filter((number) => {
    const month = wholeMonths(number, number);
    if (
      seasons.some(
        ({ ranges, names }) => names.length > 0 || touches(month, ranges) !== isWithin(month, ranges),
      )
    ) {
      refuse('a monthly day needs a season of whole months');
    }
    return seasons.every((each) => isWithin(month, each.ranges) === (each === season));
  });
}

export function monthlyDaysOf(clauses: Clause[], weeks: Week[], { amend }: Dialect): MonthlyDay[] {
  const days = clauses.flatMap((clause) => {
    if (clause.on.kind !== 'monthly') return [];
    const months = monthsOf(clause, clauses);
    return clause.on.days.map((day) => {
      const hoursOver = (usual: Verdict | undefined): MonthlyDay => ({
        ...day,
        ...hoursOf(amend(usual, clause)),
      });
      const inEachSeason = weeks.map((week) => hoursOver(week[day.weekday]));
      if (new Set(inEachSeason.map((hours) => JSON.stringify(hours))).size > 1)
        refuse('a monthly day changes with the seasons');
      return { ...inEachSeason[0]!, ...(months.length < MONTHS.length && { months }) };
    });
  });
  // The last Saturday is also the fourth or the fifth.
  const coincide = (a: MonthlyDay, b: MonthlyDay): boolean =>
    a.weekday === b.weekday &&
    (a.nth === b.nth || a.nth * b.nth <= -4) &&
    (a.months ?? MONTHS).some((month) => (b.months ?? MONTHS).includes(month));
  const differ = (a: MonthlyDay, b: MonthlyDay): boolean =>
    JSON.stringify({ ...a, nth: 0 }) !== JSON.stringify({ ...b, nth: 0 });
  if (days.some((a) => days.some((b) => coincide(a, b) && differ(a, b)))) refuse('a day is given twice');
  return days;
}
