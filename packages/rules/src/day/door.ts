import { wineryDay, type WineryDay, type WineryHours } from '../opening';
import { MINUTE_MS } from '../time/calendar';
import { instantAt } from '../time/zone-clock';
import type { DayStep, DayTiming } from './plan';

export type Verdict =
  /** For the whole visit, perhaps after a wait. */
  | 'open'
  | 'closesDuring'
  | 'booked'
  /** Booked for a time at which the winery lists itself as closed. */
  | 'bookedClosed'
  | 'lateForBooking'
  /** It has hours or a booking, but a drive on the way there is not known. */
  | 'untimed'
  | WineryDay['otherwise'];

/** All that decides what a visitor finds at a stop, as instants and milliseconds. */
export interface Door extends WineryDay {
  stay: number;
  bookedAt: number | undefined;
}

export interface Meeting {
  verdict: Verdict;
  startsAt: number;
  endsAt: number;
  /** When the hours end that the visit falls in or, if it comes after them all, when they ended. */
  closesAt: number | undefined;
}

export function doorOf(winery: WineryHours, step: DayStep, { date, stayMinutes }: DayTiming): Door {
  const { spans, otherwise } = wineryDay(winery, date);
  const bookedAt = step.bookedAt === undefined ? undefined : instantAt(winery.timezone, date, step.bookedAt);
  return { spans, otherwise, stay: (step.minutes ?? stayMinutes) * MINUTE_MS, bookedAt };
}

export const fits = (verdict: Verdict): boolean => verdict === 'open' || verdict === 'booked';

/** What comes of arriving at a door. Unless `timed`, the arrival is only the earliest that it could be. */
export function meet({ spans, otherwise, stay, bookedAt }: Door, arrivesAt: number, timed: boolean): Meeting {
  const inTime = bookedAt !== undefined && arrivesAt <= bookedAt;
  const at = inTime ? bookedAt : arrivesAt;
  const span = spans.find(({ closesAt }) => closesAt > at);

  if (inTime) {
    const closed = otherwise === 'closed' && !(span && span.opensAt <= at);
    const verdict = closed ? 'bookedClosed' : timed ? 'booked' : 'untimed';
    return { verdict, startsAt: at, endsAt: at + stay, closesAt: undefined };
  }

  const startsAt = Math.max(at, span?.opensAt ?? at);
  const endsAt = Math.min(startsAt + stay, span?.closesAt ?? Infinity);
  let verdict: Verdict = endsAt < startsAt + stay ? 'closesDuring' : 'open';
  if (!span && (bookedAt === undefined || otherwise === 'closed')) verdict = otherwise;
  else if (!timed) verdict = 'untimed';
  else if (bookedAt !== undefined) verdict = 'lateForBooking';
  return { verdict, startsAt, endsAt, closesAt: (span ?? spans.at(-1))?.closesAt };
}
