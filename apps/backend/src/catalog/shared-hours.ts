import { MINUTE_MS, openingAt, openingJson, type WineryHours } from '@winery-guide/rules';
import type { Schedule } from '@winery-guide/schemas';
import { hash } from 'node:crypto';

const encoder = new TextEncoder();

/** One set of opening hours in one zone, worked out once a minute for all the wineries that keep it. */
export class SharedHours implements WineryHours {
  readonly key: string;
  readonly timezone: string;
  readonly rooms: readonly Schedule[];
  users = 0;
  private minute = NaN;
  private json = new Uint8Array();

  constructor(key: string, timezone: string, rooms: readonly Schedule[]) {
    this.key = key;
    this.timezone = timezone;
    this.rooms = rooms;
  }

  /** A listing from its `opening` up to its distance. Hours and clocks change only on the minute. */
  listingMiddle(at: number): Uint8Array {
    const minute = Math.floor(at / MINUTE_MS);
    if (minute !== this.minute) {
      // Not Buffer.from: each of these would keep a whole block of Node's buffer pool alive.
      this.json = encoder.encode(
        `,"opening":${JSON.stringify(openingJson(openingAt(this, at)))},"distanceKm":`,
      );
      this.minute = minute;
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
