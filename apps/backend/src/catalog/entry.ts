import { isUpcoming } from '@winery-guide/rules';
import type { Schedule, WinerySummary } from '@winery-guide/schemas';
import { sortNameOf } from './ordering';
import type { SharedHours } from './shared-hours';

/** A published winery: what searching needs as fields, and its summary as bytes ready to send. */
export class Entry {
  readonly id: string;
  readonly name: string;
  readonly sortName: string;
  readonly town: string;
  readonly lat: number;
  readonly lng: number;
  readonly hasFood: boolean;
  readonly eventTimes: WinerySummary['eventTimes'];
  readonly hours: SharedHours;
  private json!: Buffer;
  private firstEventEnd = Infinity;

  constructor(summary: WinerySummary, hours: SharedHours) {
    this.id = summary.id;
    this.name = summary.name;
    this.sortName = sortNameOf(summary.name);
    this.town = summary.town;
    this.lat = summary.lat;
    this.lng = summary.lng;
    this.hasFood = summary.hasFood;
    this.eventTimes = summary.eventTimes;
    this.hours = hours;
    this.store(summary);
  }

  get timezone(): string {
    return this.hours.timezone;
  }

  get rooms(): readonly Schedule[] {
    return this.hours.rooms;
  }

  summary(now: number): WinerySummary {
    const stored = JSON.parse(`${this.json.toString()}}`) as WinerySummary;
    return { ...stored, eventTimes: stored.eventTimes.filter((event) => isUpcoming(event, now)) };
  }

  /** The summary's JSON without its closing brace, so that a listing can add to it. */
  listingStart(now: number): Buffer {
    if (now >= this.firstEventEnd) this.store(this.summary(now));
    return this.json;
  }

  private store(summary: WinerySummary): void {
    this.json = Buffer.from(JSON.stringify(summary).slice(0, -1));
    this.firstEventEnd = Math.min(...summary.eventTimes.map(({ endsAt }) => Date.parse(endsAt)));
  }
}
