import type { WinerySummary } from '@winery-guide/schemas';
import { lowestFee, type Money } from '../money';
import { isOpenAt } from '../opening';
import { minutesAtTheWheel } from './legs';
import { visitsOf, type RestOfDay } from './rest-of-day';

export interface DayTotals {
  /** Of the drives ahead that are known. */
  driveMinutes: number;
  km: number;
  estimated: boolean;
  unknownDrives: number;
  /** Undefined when nothing is ahead, or a drive is not known. */
  endsAt: number | undefined;
  /** For one person, in each currency, at the stops visited and those ahead that are not closed. */
  fees: Money[];
  unlistedFees: number;
}

// A cheaper room that is shut at that hour is no price to plan on.
function feeAt({ rooms, timezone }: WinerySummary, at: number | undefined): Money | undefined {
  const choice = at !== undefined && rooms.length > 1;
  const open = choice ? rooms.filter((room) => isOpenAt({ timezone, rooms: [room] }, at)) : [];
  return lowestFee(open.length > 0 ? open : rooms);
}

function byCurrency(fees: Money[]): Money[] {
  const totals = new Map<string, number>();
  for (const { cents, currency } of fees) totals.set(currency, (totals.get(currency) ?? 0) + cents);
  return [...totals].map(([currency, cents]) => ({ cents, currency }));
}

export function totalsOf(rest: RestOfDay): DayTotals {
  const visits = visitsOf(rest);
  const legs = visits.flatMap(({ leg }) => leg ?? []);
  const drives = legs.flatMap(({ drive }) => (drive?.minutes == null ? [] : [drive]));
  const fees = [
    ...rest.visited.map(({ winery, tickedAt }) => feeAt(winery, tickedAt)),
    ...visits
      .filter(({ verdict }) => verdict !== 'closed' && verdict !== 'bookedClosed')
      .map(({ winery, times }) => feeAt(winery, times?.startsAt)),
  ];
  const listed = fees.filter((fee) => fee !== undefined);
  const unknownDrives = legs.length - drives.length;
  return {
    driveMinutes: drives.reduce((total, drive) => total + minutesAtTheWheel(drive), 0),
    km: drives.reduce((total, { km }) => total + km, 0),
    estimated: drives.some(({ kind }) => kind === 'estimate'),
    unknownDrives,
    endsAt: unknownDrives > 0 ? undefined : rest.ahead.flatMap(({ times }) => times ?? []).at(-1)?.endsAt,
    fees: byCurrency(listed),
    unlistedFees: fees.length - listed.length,
  };
}
