import type { WineryHours } from '@winery-guide/rules';
import { scheduleSchema } from '@winery-guide/schemas';
import { hash } from 'node:crypto';

/** One set of opening hours in one zone, held once for all the wineries that keep it. */
export interface SharedHours extends WineryHours {
  readonly key: string;
  users: number;
}

export class HoursPool {
  private readonly byKey = new Map<string, SharedHours>();

  take({ timezone, rooms }: WineryHours): SharedHours {
    const schedules = rooms.map((room) => scheduleSchema.parse(room));
    // A digest, since the text itself would be a second copy of every winery's hours.
    const key = hash('sha256', timezone + JSON.stringify(schedules), 'base64');
    let shared = this.byKey.get(key);
    if (!shared) this.byKey.set(key, (shared = { key, timezone, rooms: schedules, users: 0 }));
    shared.users++;
    return shared;
  }

  release(shared: SharedHours): void {
    if (--shared.users === 0) this.byKey.delete(shared.key);
  }
}
