import type { Point, TastingRoom } from '@winery-guide/schemas';
import { distanceKm } from '../distance';
import { lowestFee, type Money } from '../money';
import { openingAt } from '../opening/opening';
import { MINUTE_MS } from '../time/calendar';
import { instantAt, localDay } from '../time/zone-clock';

// Country roads run about a third longer than the straight line, and parking takes a few minutes.
const ROAD_FACTOR = 1.3;
const ROAD_KM_AN_HOUR = 60;
const PARKING_MINUTES = 3;
const SAME_DOOR_KM = 0.05;

export interface PlannedWinery extends Point {
  id: string;
  timezone: string;
  rooms: TastingRoom[];
}

export interface PlanChoices {
  /** The date and time of arrival at the first stop, by that winery's clock. */
  date: string;
  start: string;
  reversed: boolean;
  /** The wineries to visit. A stop added to the trail later is not among them. */
  chosen: string[];
  stayMinutes: number;
  /** Stays that differ from `stayMinutes`, by winery. */
  stays: Partial<Record<string, number>>;
}

export type Verdict = 'open' | 'closesDuring' | 'opensLater' | 'appointment' | 'closed' | 'unknown';

export interface Visit<W extends PlannedWinery = PlannedWinery> {
  winery: W;
  /** From the visit before, in a straight line; zero for the first. */
  km: number;
  driveMinutes: number;
  arrivesAt: number;
  leavesAt: number;
  verdict: Verdict;
  /** When it closes if it is open on arrival, or else when it next opens. */
  changesAt: number | null;
  fee: Money | undefined;
}

export interface DayOut<W extends PlannedWinery = PlannedWinery> {
  visits: Visit<W>[];
  minutes: number;
  km: number;
  /** The total for one person, in each currency. */
  fees: Money[];
  unlistedFees: number;
  /** How many visits are open from arrival to leaving. */
  fitting: number;
}

export function driveMinutes(km: number): number {
  return km < SAME_DOOR_KM ? 0 : Math.ceil(((km * ROAD_FACTOR) / ROAD_KM_AN_HOUR) * 60) + PARKING_MINUTES;
}

/** The chosen wineries in the order in which they are driven. */
export function routeOf<W extends PlannedWinery>(
  wineries: readonly W[],
  { chosen, reversed }: PlanChoices,
): W[] {
  const route = wineries.filter(({ id }) => chosen.includes(id));
  return reversed ? route.reverse() : route;
}

export function judgeVisit(
  winery: PlannedWinery,
  arrivesAt: number,
  leavesAt: number,
): Pick<Visit, 'verdict' | 'changesAt'> {
  const { state, changesAt } = openingAt(winery, arrivesAt);
  if (state === 'open')
    return { verdict: changesAt !== null && changesAt < leavesAt ? 'closesDuring' : 'open', changesAt };
  const opensThatDay =
    changesAt !== null && localDay(winery.timezone, changesAt) === localDay(winery.timezone, arrivesAt);
  return { verdict: opensThatDay ? 'opensLater' : state, changesAt };
}

// A cheaper room that is shut at that hour is no price to plan on.
function feeAt({ rooms, timezone }: PlannedWinery, at: number): Money | undefined {
  const open =
    rooms.length > 1
      ? rooms.filter((room) => openingAt({ timezone, rooms: [room] }, at).state === 'open')
      : [];
  return lowestFee(open.length > 0 ? open : rooms);
}

function totalsByCurrency(fees: Money[]): Money[] {
  const totals = new Map<string, number>();
  for (const { cents, currency } of fees) totals.set(currency, (totals.get(currency) ?? 0) + cents);
  return [...totals].map(([currency, cents]) => ({ cents, currency }));
}

/** When a day on a trail reaches each chosen stop, and what it finds there. */
export function planDay<W extends PlannedWinery>(wineries: readonly W[], choices: PlanChoices): DayOut<W> {
  const route = routeOf(wineries, choices);
  const startsAt = instantAt(route[0]?.timezone ?? 'UTC', choices.date, choices.start);
  let clock = startsAt;
  const visits = route.map((winery, index): Visit<W> => {
    const km = distanceKm(route[index - 1] ?? winery, winery);
    const drive = driveMinutes(km);
    const arrivesAt = clock + drive * MINUTE_MS;
    clock = arrivesAt + (choices.stays[winery.id] ?? choices.stayMinutes) * MINUTE_MS;
    return {
      winery,
      km,
      driveMinutes: drive,
      arrivesAt,
      leavesAt: clock,
      ...judgeVisit(winery, arrivesAt, clock),
      fee: feeAt(winery, arrivesAt),
    };
  });
  const fees = visits.flatMap(({ fee }) => fee ?? []);
  return {
    visits,
    minutes: (clock - startsAt) / MINUTE_MS,
    km: visits.reduce((total, { km }) => total + km, 0),
    fees: totalsByCurrency(fees),
    unlistedFees: visits.length - fees.length,
    fitting: visits.filter(({ verdict }) => verdict === 'open').length,
  };
}
