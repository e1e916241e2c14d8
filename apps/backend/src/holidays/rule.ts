import { dayInYear, dayOfDate, partsOfDay, weekdayOf } from '@winery-guide/rules';
import { LAST, MOST_LISTED_DATES, yearlyDaySchema, type YearlyDay } from '@winery-guide/schemas';

/** The plainest rule that gives a holiday's dates in every one of the years, or else a list of the dates. */
export function ruleFor(dates: string[], years: number[]): YearlyDay {
  const days = dates.map(dayOfDate);
  const [first = 0] = days;
  const { year, month, monthDay, nth } = partsOfDay(first);
  const weekday = weekdayOf(first);
  const [earliest] = dates.map((date) => date.slice(5)).sort();
  const candidates = [
    { kind: 'date', date: monthDay },
    { kind: 'weekday', month, weekday, nth },
    { kind: 'weekday', month, weekday, nth: LAST },
    ...(['easter', 'orthodoxEaster'] as const).map((kind) => {
      const offset = first - dayInYear({ kind }, year);
      return offset === 0 ? { kind } : { kind, offset };
    }),
    { kind: 'weekdayFrom', date: earliest, weekday },
  ];
  const fits = (rule: YearlyDay): boolean =>
    days.length === years.length && years.every((each, index) => dayInYear(rule, each) === days[index]);
  const rule = candidates.flatMap((candidate) => yearlyDaySchema.safeParse(candidate).data ?? []).find(fits);
  return rule ?? { kind: 'listed', dates: dates.slice(0, MOST_LISTED_DATES) };
}
