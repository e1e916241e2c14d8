import { isUpcoming, nextMidnight, openingAt, openingJson } from '@winery-guide/rules';
import type { WinerySummary } from '@winery-guide/schemas';
import { sortNameOf } from '../database/sort-name';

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
  }

  summary(now: number): WinerySummary {
    return { ...this.winery, eventTimes: this.winery.eventTimes.filter((event) => isUpcoming(event, now)) };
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
