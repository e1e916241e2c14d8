import type { Point } from '@winery-guide/schemas';
import { addDays } from '../time/calendar';
import { instantAt } from '../time/zone-clock';

export const USUAL_START = '10:00';
export const STAY_MINUTES = { usual: 45, least: 15, most: 240 } as const;
export const USUAL_BREAK_MINUTES = 60;
export const MOST_BREAKS = 10;
/** A day lasts into the small hours, since some rooms are open past midnight. */
const DAY_ENDS = '04:00';

const BREAK_PREFIX = 'break:';

/** A stop at a winery, or a break. */
export interface DayStep {
  /** The winery's id, or one from `breakId`. */
  id: string;
  /** How long it lasts, where that differs from the day's `stayMinutes`. */
  minutes?: number;
  /** HH:mm on the winery's clock. */
  bookedAt?: string;
}

export interface DayTiming {
  date: string;
  /** When the visitor leaves `from` or, without one, reaches the first stop. */
  start: string;
  stayMinutes: number;
  from?: Point & { label?: string };
}

export interface DayPlan extends DayTiming {
  steps: DayStep[];
}

export interface DayProgress {
  /** When each step was ticked off, which is when the visitor left it. */
  ticks: Partial<Record<string, number>>;
  /** Ticks that were taken back, in case that was the mistake. */
  unticked?: Partial<Record<string, { tickedAt: number; untickedAt: number }>>;
  skipped: string[];
  /** When the visitor last turned towards another stop, without having left one. */
  setOffAt?: number;
}

export interface DayOut extends DayPlan, DayProgress {}

export const NOT_STARTED: DayProgress = { ticks: {}, unticked: undefined, skipped: [], setOffAt: undefined };

export const breakId = (number: number): string => `${BREAK_PREFIX}${number}`;

export const isBreak = ({ id }: DayStep): boolean => id.startsWith(BREAK_PREFIX);

export function stopIdsOf({ steps }: Pick<DayPlan, 'steps'>): string[] {
  return steps.filter((step) => !isBreak(step)).map(({ id }) => id);
}

export type DayPhase = 'coming' | 'today' | 'over';

export function phaseOf(date: string, timezone: string, at: number): DayPhase {
  if (at < instantAt(timezone, date, '00:00')) return 'coming';
  return at < instantAt(timezone, addDays(date, 1), DAY_ENDS) ? 'today' : 'over';
}
