import { isUpcoming, nextMidnight, openingAt, openingJson } from '@winery-guide/rules';
import type { Schedule, WinerySummary } from '@winery-guide/schemas';
import { sortNameOf } from '../database/sort-name';
import type { SharedHours } from './shared-hours';

const openingText = (opening: ReturnType<typeof openingJson>): string =>
  `,"opening":${JSON.stringify(opening)},"distanceKm":`;
const MOST_OPENING_BYTES = openingText({
  state: 'appointment',
  changesAt: '+010000-01-01T00:00:00.000Z',
}).length;

/** A published winery: what searching needs as fields, and its listing as bytes ready to send. */
export class Entry {
  readonly id: string;
  readonly lat: number;
  readonly lng: number;
  private ready: Uint8Array | undefined;
  private readyFrom = Infinity;
  private readyUntil = -Infinity;
  private firstEventEnd = Infinity;
  /** The summary's JSON without its closing brace, and then room for the opening. */
  private bytes!: Buffer;
  readonly name: string;
  readonly sortName: string;
  readonly town: string;
  readonly hasFood: boolean;
  readonly eventTimes: WinerySummary['eventTimes'];
  readonly hours: SharedHours;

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
    const stored = JSON.parse(`${this.bytes.toString('utf8', 0, this.summaryBytes)}}`) as WinerySummary;
    return { ...stored, eventTimes: stored.eventTimes.filter((event) => isUpcoming(event, now)) };
  }

  /** The listing's JSON up to its distance. Copy it at once: the next call may write over it. */
  listing(now: number, openAt: number): Uint8Array {
    if (now >= this.firstEventEnd) this.store(this.summary(now));
    if (this.ready && openAt >= this.readyFrom && openAt < this.readyUntil) return this.ready;

    const opening = openingAt(this.hours, openAt);
    this.readyFrom = openAt;
    // An appointment day begins and ends at midnight, which `changesAt` does not tell.
    this.readyUntil = Math.min(opening.changesAt ?? Infinity, nextMidnight(this.timezone, openAt));
    const written = this.bytes.write(openingText(openingJson(opening)), this.summaryBytes, 'latin1');
    return (this.ready = this.bytes.subarray(0, this.summaryBytes + written));
  }

  private get summaryBytes(): number {
    return this.bytes.length - MOST_OPENING_BYTES;
  }

  private store(summary: WinerySummary): void {
    this.bytes = Buffer.from(JSON.stringify(summary).slice(0, -1) + ' '.repeat(MOST_OPENING_BYTES));
    this.ready = undefined;
    this.firstEventEnd = Math.min(...summary.eventTimes.map(({ endsAt }) => Date.parse(endsAt)));
  }
}
