import type { WinerySummary } from '@winery-guide/schemas';
import { MINUTE_MS } from '../time/calendar';
import { instantAt } from '../time/zone-clock';
import { seeAll, seeWineries, type WatchedDay } from './changes';
import type { Ground } from './ground';
import {
  NOT_STARTED,
  USUAL_BREAK_MINUTES,
  breakId,
  isBreak,
  type DayOut,
  type DayStep,
  type DayTiming,
} from './plan';
import { standingOf } from './progress';
import { replan, restOfDay } from './rest-of-day';
import { threatsOf } from './threats';

const BREAK_TIMES = { first: '12:30', further: '15:30' };
const NEAR_ITS_TIME_MS = 90 * MINUTE_MS;

/** The day with these steps ahead, in this order, after those that are behind the visitor. */
export function withStepsAhead<D extends DayOut>(day: D, ahead: DayStep[], ground: Ground, now: number): D {
  const { visited, leftId } = standingOf(day, ground);
  const behind = visited
    .map(({ step }) => step)
    .sort((a, b) => Number(a.id === leftId) - Number(b.id === leftId));
  const others = day.steps.filter((step) => !ahead.includes(step) && !behind.includes(step));
  // A break that has ended since the last visit still holds back the next arrival.
  const reached = day.steps.findIndex(({ id }) => id === leftId);
  const ended = others.filter((step) => isBreak(step) && day.steps.indexOf(step) > reached);
  const leftOut = others.filter((step) => !isBreak(step));
  return replan(day, { steps: [...behind, ...ended, ...ahead, ...leftOut] }, ground, now);
}

function stepsAhead(day: DayOut, ground: Ground, now: number): DayStep[] {
  return restOfDay(day, ground, now).ahead.map(({ step }) => step);
}

export function withStops<D extends WatchedDay>(
  day: D,
  added: WinerySummary[],
  ground: Ground,
  now: number,
): D {
  const wineries = new Map([...ground.wineries, ...added.map((winery) => [winery.id, winery] as const)]);
  const steps = [...day.steps, ...added.map(({ id }) => ({ id }))];
  return {
    ...replan(day, { steps }, { ...ground, wineries }, now),
    seen: { ...day.seen, ...seeWineries(added, day.date) },
  };
}

export function withoutStep<D extends DayOut>(day: D, id: string, ground: Ground, now: number): D {
  const steps = day.steps.filter((step) => step.id !== id);
  return replan(day, { steps, skipped: day.skipped.filter((other) => other !== id) }, ground, now);
}

export function withStepChanged<D extends DayOut>(day: D, changed: DayStep): D {
  return { ...day, steps: day.steps.map((step) => (step.id === changed.id ? changed : step)) };
}

/** On another date a day begins afresh. */
export function withTiming<D extends WatchedDay>(day: D, timing: DayTiming, ground: Ground): D {
  const retimed = { ...day, ...timing };
  return timing.date === day.date ? retimed : { ...retimed, ...NOT_STARTED, seen: seeAll(retimed, ground) };
}

/** Moves a step that is ahead one place earlier or later. */
export function withStepMoved<D extends DayOut>(
  day: D,
  id: string,
  by: -1 | 1,
  ground: Ground,
  now: number,
): D {
  const steps = stepsAhead(day, ground, now);
  const place = steps.findIndex((step) => step.id === id);
  if (place < 0 || !steps[place + by]) return day;
  steps.splice(place + by, 0, ...steps.splice(place, 1));
  return withStepsAhead(day, steps, ground, now);
}

/** Adds lunch, or after that an afternoon break: near its time, and there where it threatens the fewest stops. */
export function withBreak<D extends DayOut>(day: D, ground: Ground, now: number): D {
  let number = 1;
  while (day.ticks[breakId(number)] || day.steps.some(({ id }) => id === breakId(number))) number++;
  const pause = { id: breakId(number), minutes: USUAL_BREAK_MINUTES };
  const steps = stepsAhead(day, ground, now);
  const wanted = instantAt(
    ground.timezone,
    day.date,
    BREAK_TIMES[day.steps.some(isBreak) ? 'further' : 'first'],
  );

  const options = [...steps.keys(), steps.length].map((place) => {
    const option = withStepsAhead(day, [...steps.slice(0, place), pause, ...steps.slice(place)], ground, now);
    const rest = restOfDay(option, ground, now);
    const entry = rest.ahead.find(({ step }) => step === pause);
    const offset = Math.abs((entry?.times?.startsAt ?? 0) - wanted);
    // A break that would be over already is not shown, so any other place is better.
    const threats = entry ? threatsOf(rest).length : steps.length + 1;
    return { option, far: Number(offset > NEAR_ITS_TIME_MS), threats, offset };
  });
  return options.sort((a, b) => a.far - b.far || a.threats - b.threats || a.offset - b.offset)[0]!.option;
}
