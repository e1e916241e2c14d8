import { nextMidnight, openingAt, openingJson, type WineryHours } from '@winery-guide/rules';
import type { Schedule } from '@winery-guide/schemas';
import { hash } from 'node:crypto';

const encoder = new TextEncoder();

/** One set of opening hours in one zone, worked out once for all the wineries that keep it. */
export class SharedHours implements WineryHours {
  readonly key: string;
  readonly timezone: string;
  readonly rooms: readonly Schedule[];
  users = 0;
  private from = Infinity;
  private until = -Infinity;
  private json = new Uint8Array();

  constructor(key: string, timezone: string, rooms: readonly Schedule[]) {
    this.key = key;
    this.timezone = timezone;
    this.rooms = rooms;
  }

  /** A listing from its `opening` up to its distance. That holds until it opens or closes, or the day ends. */
  listingMiddle(at: number): Uint8Array {
    if (at < this.from || at >= this.until) {
      const opening = openingAt(this, at);
      // Not Buffer.from: each of these would keep a whole block of Node's buffer pool alive.
      this.json = encoder.encode(`,"opening":${JSON.stringify(openingJson(opening))},"distanceKm":`);
      this.from = at;
      this.until = Math.min(opening.changesAt ?? Infinity, nextMidnight(this.timezone, at));
    }
    return this.json;
  }
}

export class HoursPool {
  private readonly byKey = new Map<string, SharedHours>();

  take({ timezone, rooms }: WineryHours): SharedHours {
    const schedules = rooms.map(({ hours, closedDates, seasons }) => ({ hours, closedDates, seasons }));
    // A digest, since the text itself would be a second copy of every winery's hours.
    const key = hash('sha256', timezone + JSON.stringify(schedules), 'base64');
    let shared = this.byKey.get(key);
    if (!shared) this.byKey.set(key, (shared = new SharedHours(key, timezone, schedules)));
    shared.users++;
    return shared;
  }

  release(shared: SharedHours): void {
    if (--shared.users === 0) this.byKey.delete(shared.key);
  }
}
