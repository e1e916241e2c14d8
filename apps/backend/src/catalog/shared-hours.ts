import type { WineryHours } from '@winery-guide/rules';
import type { DayHours } from '@winery-guide/schemas';
import { hash } from 'node:crypto';
import { Memo } from '../geocoding/memo';

const MOST_SHARED_DAYS = 5000;

/** One set of opening hours in one zone, held once for all the wineries that keep it. */
export interface SharedHours extends WineryHours {
  readonly key: string;
  users: number;
}

export class HoursPool {
  private readonly byKey = new Map<string, SharedHours>();
  private readonly days = new Memo<DayHours>(MOST_SHARED_DAYS);

  take({ timezone, rooms }: WineryHours): SharedHours {
    const schedules = rooms.map(({ hours, closedDates, seasons }) => ({
      hours: this.sharedWeek(hours),
      closedDates,
      seasons: seasons?.map((season) => ({ ...season, hours: this.sharedWeek(season.hours) })),
    }));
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

  /** Few wineries keep the same year, but most keep the same days. */
  private sharedWeek(week: DayHours[]): DayHours[] {
    return week.map((hours) => this.days.recall(JSON.stringify(hours), () => hours));
  }
}
