import { MINUTE_MS, openingAt, openingJson, type WineryHours } from '@winery-guide/rules';
import type { Schedule } from '@winery-guide/schemas';

/** One set of opening hours in one zone, worked out once a minute for all the wineries that keep it. */
export class SharedHours implements WineryHours {
  readonly key: string;
  readonly timezone: string;
  readonly rooms: readonly Schedule[];
  users = 0;
  private minute = NaN;
  private json = Buffer.alloc(0);

  constructor(key: string) {
    this.key = key;
    [this.timezone, this.rooms] = JSON.parse(key) as [string, Schedule[]];
  }

  /** The end of a listing: its `opening` and closing brace. Hours and clocks change only on the minute. */
  listingEnd(at: number): Buffer {
    const minute = Math.floor(at / MINUTE_MS);
    if (minute !== this.minute) {
      this.json = Buffer.from(`,"opening":${JSON.stringify(openingJson(openingAt(this, at)))}}`);
      this.minute = minute;
    }
    return this.json;
  }
}

export class HoursPool {
  private readonly byKey = new Map<string, SharedHours>();

  take({ timezone, rooms }: WineryHours): SharedHours {
    const schedules = rooms.map(({ hours, closedDates, seasons }) => ({ hours, closedDates, seasons }));
    const key = JSON.stringify([timezone, schedules]);
    let shared = this.byKey.get(key);
    if (!shared) this.byKey.set(key, (shared = new SharedHours(key)));
    shared.users++;
    return shared;
  }

  release(shared: SharedHours): void {
    if (--shared.users === 0) this.byKey.delete(shared.key);
  }
}
