import type { WinerySummary } from '@winery-guide/schemas';
import { MINUTE_MS } from '../time/calendar';
import type { Ground } from './ground';
import { isBreak, phaseOf, type DayOut, type DayProgress, type DayStep } from './plan';

/** Ticks this close together catch up on the day, and say nothing of the order of the visits. */
const CATCHING_UP_MS = 3 * MINUTE_MS;
const LONGEST_MISTAKE_MS = 30 * MINUTE_MS;

export interface Standing {
  /** In the order in which they were ticked. */
  visited: { step: DayStep; winery: WinerySummary; tickedAt: number }[];
  /** In the order in which they will be reached. */
  ahead: DayStep[];
  skipped: DayStep[];
  /** The time of the latest tick, and the last winery that was left. */
  leftAt: number | undefined;
  leftId: string | undefined;
}

/** Where the ticks leave the visitor. The day goes on from there, and stops that were passed by come last. */
export function standingOf({ steps, ticks, skipped, date }: DayOut, ground: Ground): Standing {
  const known = steps.filter((step) => isBreak(step) || ground.wineries.has(step.id));
  const ticked = known
    .flatMap((step) => {
      const tickedAt = ticks[step.id];
      const counts = tickedAt !== undefined && phaseOf(date, ground.timezone, tickedAt) === 'today';
      return counts ? [{ step, tickedAt }] : [];
    })
    .sort((a, b) => a.tickedAt - b.tickedAt);
  const unticked = known.filter((step) => !ticked.some((done) => done.step === step));
  const remaining = unticked.filter(({ id }) => !skipped.includes(id));

  const visited = ticked.filter(({ step }) => !isBreak(step));
  const lately = visited.filter(({ tickedAt }) => visited.at(-1)!.tickedAt - tickedAt < CATCHING_UP_MS);
  const reached = Math.max(-1, ...lately.map(({ step }) => known.indexOf(step)));

  const onward = known.slice(reached + 1).filter((step) => remaining.includes(step));
  // A break goes with the stop before it, so it is behind the visitor once the stops on both sides are.
  const passed = known
    .slice(0, reached + 1)
    .filter((step, at) => remaining.includes(step) && (!isBreak(step) || remaining.includes(known[at - 1]!)));
  return {
    visited: visited.map((visit) => ({ ...visit, winery: ground.wineries.get(visit.step.id)! })),
    ahead: [
      ...passed.filter(({ bookedAt }) => bookedAt),
      ...onward,
      ...passed.filter(({ bookedAt }) => !bookedAt),
    ],
    skipped: unticked.filter(({ id }) => skipped.includes(id)),
    leftAt: ticked.at(-1)?.tickedAt,
    leftId: known[reached]?.id,
  };
}

/** Ticks a step or takes its tick back. Of a tick and its removal, the one that lasted less was the mistake. */
export function toggleTick<D extends DayProgress>(day: D, id: string, now: number): D {
  const { [id]: tickedAt, ...ticks } = day.ticks;
  const { [id]: removed, ...unticked } = day.unticked ?? {};
  if (tickedAt !== undefined)
    return { ...day, ticks, unticked: { ...unticked, [id]: { tickedAt, untickedAt: now } } };

  const mistaken =
    removed &&
    now - removed.untickedAt <= Math.min(removed.untickedAt - removed.tickedAt, LONGEST_MISTAKE_MS);
  return {
    ...day,
    ticks: { ...ticks, [id]: mistaken ? removed.tickedAt : now },
    unticked,
    skipped: day.skipped.filter((other) => other !== id),
  };
}
