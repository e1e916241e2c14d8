import { instantAt } from '../time/zone-clock';
import type { Ground } from './ground';
import { USUAL_BREAK_MINUTES, breakId, isBreak, type DayOut, type DayStep } from './plan';
import { standingOf } from './progress';
import { replan, restOfDay } from './rest-of-day';
import { threatsOf } from './threats';

const LUNCHTIME = '12:30';

/** The day with these steps ahead, in this order, after those that are behind the visitor. */
export function withStepsAhead<D extends DayOut>(day: D, ahead: DayStep[], ground: Ground, now: number): D {
  const { done, leftId } = standingOf(day, ground);
  const others = day.steps.filter((step) => !ahead.includes(step));
  const visited = done
    .map(({ step }) => step)
    .sort((a, b) => Number(a.id === leftId) - Number(b.id === leftId));
  // A break that ended by the clock still holds back the next arrival, but only if it followed the last visit.
  const ended = others.filter((step) => isBreak(step) && !visited.includes(step));
  const reached = day.steps.findIndex(({ id }) => id === leftId);
  const behind = [...visited, ...ended.filter((step) => day.steps.indexOf(step) > reached)];
  const leftOut = others.filter((step) => !isBreak(step) && !visited.includes(step));
  return replan(day, { steps: [...behind, ...ahead, ...leftOut] }, ground, now);
}

function stepsAhead(day: DayOut, ground: Ground, now: number): DayStep[] {
  return restOfDay(day, ground, now).ahead.map(({ step }) => step);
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

/** Adds a break where it threatens the fewest stops, and there nearest to lunchtime. */
export function withBreak<D extends DayOut>(day: D, ground: Ground, now: number): D {
  let number = 1;
  while (day.ticks[breakId(number)] || day.steps.some(({ id }) => id === breakId(number))) number++;
  const pause = { id: breakId(number), minutes: USUAL_BREAK_MINUTES };
  const steps = stepsAhead(day, ground, now);
  const lunchtime = instantAt(ground.timezone, day.date, LUNCHTIME);

  const options = [...steps.keys(), steps.length].map((place) => {
    const option = withStepsAhead(day, [...steps.slice(0, place), pause, ...steps.slice(place)], ground, now);
    const rest = restOfDay(option, ground, now);
    const entry = rest.ahead.find(({ step }) => step === pause);
    const threats = entry ? threatsOf(rest).length : steps.length + 1;
    return { option, threats, offset: Math.abs((entry?.times?.startsAt ?? 0) - lunchtime) };
  });
  return options.sort((a, b) => a.threats - b.threats || a.offset - b.offset)[0]!.option;
}
