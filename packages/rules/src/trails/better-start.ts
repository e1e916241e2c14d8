import { minutesOf } from '@winery-guide/schemas';
import { isOpenAt } from '../opening/opening';
import { timeOfMinutes } from '../time/calendar';
import { instantAt } from '../time/zone-clock';
import { judgeVisit, planDay, type PlanChoices, type PlannedWinery } from './plan';

export const START_STEP_MINUTES = 15;
const EARLIEST_START = 6 * 60;
const LATEST_START = 22 * 60;

export interface BetterStart extends Pick<PlanChoices, 'start' | 'reversed'> {
  fitting: number;
}

/**
 * The start time and direction that find the most stops open, if that is more than the plan does.
 * Among equals it keeps the direction, then stays nearest to the chosen time. It never starts before `now`.
 */
export function betterStart(
  wineries: readonly PlannedWinery[],
  choices: PlanChoices,
  now: number,
): BetterStart | undefined {
  const planned = planDay(wineries, choices);
  if (planned.fitting === planned.visits.length) return undefined;

  const chosen = minutesOf(choices.start);
  const starts = [chosen];
  for (let start = EARLIEST_START; start <= LATEST_START; start += START_STEP_MINUTES) starts.push(start);
  starts.sort((a, b) => Math.abs(a - chosen) - Math.abs(b - chosen));

  let best: BetterStart | undefined;
  for (const reversed of [choices.reversed, !choices.reversed]) {
    // Drives and stays do not depend on the hour, so each start only shifts the same visits.
    const { visits } = planDay(wineries, { ...choices, reversed });
    const [first] = visits;
    if (!first) continue;
    for (const start of starts.map(timeOfMinutes)) {
      const startsAt = instantAt(first.winery.timezone, choices.date, start);
      if (startsAt < now) continue;
      const shift = startsAt - first.arrivesAt;
      const fitting = visits.filter(
        ({ winery, arrivesAt, leavesAt }) =>
          // The cheap check first: most starts find most of a long trail shut.
          isOpenAt(winery, arrivesAt + shift) &&
          judgeVisit(winery, arrivesAt + shift, leavesAt + shift).verdict === 'open',
      ).length;
      if (fitting > (best ?? planned).fitting) best = { start, reversed, fitting };
    }
  }
  return best;
}
