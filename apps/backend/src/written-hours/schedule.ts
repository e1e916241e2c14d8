import { scheduleSchema, type DayHours, type MovingSeason, type Schedule } from '@winery-guide/schemas';
import type { Clause, Verdict } from './clauses';
import { UNDATED } from './dates';
import { hoursOf } from './day-hours';
import type { Dialect } from './dialect';
import { holidaysOf, monthlyDaysOf } from './special-days';
import { refuse } from './unreadable';
import { cutYear, lengthOf } from './year';

type Part = MovingSeason & { key: string };

const receivesVisitors = ({ open, byAppointment }: Omit<DayHours, 'day'>): boolean =>
  Boolean(open ?? byAppointment);
const isClosed = (day: DayHours): boolean => !receivesVisitors(day) && !day.inDoubt;
const moves = ({ from, to }: MovingSeason): boolean => from.kind !== 'date' || to.kind !== 'date';

/** Neighbouring parts of the year with the same week become one, also across New Year. */
function joinNeighbours(parts: Part[]): Part[] {
  const joined: Part[] = [];
  for (const part of parts) {
    const last = joined.at(-1);
    if (last?.key === part.key) last.to = part.to;
    else joined.push({ ...part });
  }
  const [first, ...rest] = joined;
  const last = rest.at(-1);
  if (!first || last?.key !== first.key) return joined;
  last.to = first.to;
  return rest;
}

/** The usual week is the one, closed ones aside, that holds for most of the year. The others are seasons. */
function weekAndSeasons(
  year: MovingSeason[],
  opensMonthly: boolean,
): Pick<Schedule, 'hours' | 'seasons' | 'movingSeasons'> {
  if (year.length === 1) return { hours: year[0]!.hours };
  const parts = joinNeighbours(year.map((part) => ({ ...part, key: JSON.stringify(part.hours) })));
  const weightOf = ({ key, hours }: Part): number =>
    hours.some(receivesVisitors)
      ? parts.reduce((days, part) => days + (part.key === key ? lengthOf(part) : 0), 0)
      : 0;
  // A closed season would beat the monthly days in it, which a closed week does not.
  const closed = opensMonthly ? parts.find(({ hours }) => hours.every(isClosed)) : undefined;
  const usual = closed ?? parts.reduce((best, part) => (weightOf(part) > weightOf(best) ? part : best));
  const others = parts.filter(({ key }) => key !== usual.key);
  return {
    hours: usual.hours,
    seasons: others.flatMap(({ from, to, hours }) =>
      from.kind === 'date' && to.kind === 'date' ? { from: from.date, to: to.date, hours } : [],
    ),
    movingSeasons: others.filter(moves),
  };
}

/** `unsaid` holds on the days of which no clause speaks. */
export function scheduleOf(clauses: Clause[], dialect: Dialect, unsaid: Verdict, country: string): Schedule {
  const weekly = clauses.filter(({ on }) => on.kind === 'week');
  const parts = cutYear(
    weekly.flatMap(({ season }) => (season?.names.length ? Object.values(UNDATED) : (season?.ranges ?? []))),
  );
  const weeks = parts.map((part) => dialect.weekIn(part, weekly));
  const year = parts.map((part, index) => ({
    ...part,
    hours: weeks[index]!.map((verdict, day) => ({ day, ...hoursOf(verdict ?? unsaid) })),
  }));
  const monthlyDays = monthlyDaysOf(clauses, weeks, dialect);
  if (![...year.flatMap(({ hours }) => hours), ...monthlyDays].some(receivesVisitors))
    refuse('they never open');

  const lists = {
    ...weekAndSeasons(year, monthlyDays.some(receivesVisitors)),
    monthlyDays,
    holidays: holidaysOf(clauses, country),
  };
  const { data, error } = scheduleSchema.safeParse(
    Object.fromEntries(Object.entries(lists).filter(([, list]) => list?.length)),
  );
  return data ?? refuse(`a room cannot hold them (${error.issues[0]?.message})`);
}
