import {
  distanceKm,
  isOver,
  nextStop,
  planDay,
  withDelay,
  type DayOut,
  type Visit,
} from '@winery-guide/rules';
import type { TrailListing, WinerySummary } from '@winery-guide/schemas';
import type { ListedStop } from '@/hooks/trails';
import type { TrailProgress } from '@/stores/plans';

export interface ItineraryStop extends ListedStop {
  /** From the stop before it on the route. */
  leg?: { km: number; approximate: boolean };
  visit?: Visit;
  ticked: boolean;
  /** There is a plan, and this stop is not in it. */
  leftOut: boolean;
  /** The route goes on from here. */
  continues: boolean;
}

export interface Itinerary {
  /** The route in driving order, then the stops left out of it. */
  stops: ItineraryStop[];
  route: WinerySummary[];
  /** The plan, while it has a stop and is not over. */
  day?: DayOut & { lateMinutes: number };
  next?: ItineraryStop;
}

/** A trail as one visitor is travelling it. */
export function itineraryOf(trail: TrailListing, { choices, ticks }: TrailProgress, now: number): Itinerary {
  const wineries = trail.stops.map(({ winery }) => winery);
  const planned = choices && planDay(wineries, choices);
  const day =
    planned && planned.visits.length > 0 && !isOver(planned, now) ? withDelay(planned, ticks) : undefined;
  const route = day?.visits.map(({ winery }) => winery) ?? wineries;

  const place = ({ winery }: ListedStop): number =>
    route.includes(winery) ? route.indexOf(winery) : route.length;
  const stops = [...trail.stops]
    .sort((a, b) => place(a) - place(b))
    .map((stop, index): ItineraryStop => {
      const before = index < route.length ? route[index - 1] : undefined;
      return {
        ...stop,
        leg: before && {
          km: distanceKm(before, stop.winery),
          approximate: before.approximate || stop.winery.approximate,
        },
        visit: day?.visits[index],
        ticked: ticks[stop.wineryId] !== undefined,
        leftOut: index >= route.length,
        continues: index < route.length - 1,
      };
    });
  const nextId = nextStop(route, ticks)?.id;
  return { stops, route, day, next: stops.find(({ wineryId }) => wineryId === nextId) };
}
