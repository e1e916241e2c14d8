import { allSeasons, isUpcoming, nextMidnight, openingAt, openingJson } from '@winery-guide/rules';
import type { DayHours, WinerySummary } from '@winery-guide/schemas';
import { LRUCache } from 'lru-cache';
import { sortNameOf } from '../database/sort-name';

const days = new LRUCache<string, DayHours>({
  max: 5000,
  memoMethod: (json) => JSON.parse(json) as DayHours,
});

/** Days are most of a winery's objects, and most wineries keep the same ones. */
function shareDays({ rooms }: WinerySummary): void {
  for (const part of rooms.flatMap((room) => [room, ...allSeasons(room)])) {
    part.hours = part.hours.map((day) => days.memo(JSON.stringify(day)));
  }
}

/** A published winery, with its listing kept as JSON for as long as that stays true. */
export class Entry {
  readonly id: string;
  readonly lat: number;
  readonly lng: number;
  readonly sortName: string;
  /** As it was loaded, so with events that may have ended since. */
  readonly winery: WinerySummary;
  private ready: { json: Buffer; from: number; until: number } | undefined;

  constructor(winery: WinerySummary) {
    this.id = winery.id;
    this.lat = winery.lat;
    this.lng = winery.lng;
    this.sortName = sortNameOf(winery.name);
    this.winery = winery;
    shareDays(winery);
  }

  summary(now: number): WinerySummary {
    const { rooms, eventTimes } = this.winery;
    // A new list of rooms, since the timetable made from a list is kept for as long as that lives.
    return {
      ...this.winery,
      rooms: [...rooms],
      eventTimes: eventTimes.filter((event) => isUpcoming(event, now)),
    };
  }

  /** The listing's JSON, without its distance and closing brace. */
  listing(now: number, openAt: number): Buffer {
    const { ready } = this;
    if (ready && openAt >= ready.from && Math.max(now, openAt) < ready.until) return ready.json;

    const summary = this.summary(now);
    const opening = openingAt(summary, openAt);
    const json = Buffer.from(JSON.stringify({ ...summary, opening: openingJson(opening) }).slice(0, -1));
    const until = Math.min(
      opening.changesAt ?? Infinity,
      // An appointment day begins and ends at midnight, which `changesAt` does not tell.
      nextMidnight(summary.timezone, openAt),
      ...summary.eventTimes.map(({ endsAt }) => Date.parse(endsAt)),
    );
    if (openAt === now) this.ready = { json, from: now, until };
    return json;
  }
}
