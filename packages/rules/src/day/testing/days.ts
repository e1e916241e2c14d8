import { START_ID, type Drives, type WinerySummary } from '@winery-guide/schemas';
import { NO_DRIVE, driveTables, stopAt, type Drive } from '../../drives';
import { NEW_YORK, roomOpen } from '../../testing/content';
import { instantAt, localTime } from '../../time/zone-clock';
import { groundOf } from '../ground';
import { NOT_STARTED, breakId } from '../plan';
import type { RestOfDay } from '../rest-of-day';

export const DATE = '2027-06-05';
export const HOME = { lat: 42, lng: -77 };
export const at = (time: string, date = DATE) => instantAt(NEW_YORK, date, time);
export const EVE = at('21:00', '2027-06-04');
export const clock = (instant?: number) => instant && localTime(NEW_YORK, instant);

const everyDay = (hours: object) => ({
  hours: Array.from({ length: 7 }, (_, day) => ({ day, ...hours })),
  closedDates: [],
});
const ROOMS: Partial<Record<string, object>> = {
  unlisted: roomOpen(null, null),
  closed: roomOpen('10:00', '17:00', { closedDates: [DATE] }),
  appointment: everyDay({ byAppointment: true }),
  inDoubt: everyDay({ inDoubt: true }),
};

/** `hours` is one of the states above, "10:00-17:00", or the same with a break's two times after it. */
export function winery(id: string, hours = '10:00-17:00', more = {}) {
  const [open, close, breakStart, breakEnd] = hours.split('-');
  const room = ROOMS[hours] ?? everyDay({ open, close, breakStart, breakEnd });
  const rooms = [{ ...room, feeCents: 1000, currency: 'USD' }];
  return {
    id,
    name: `Winery ${id}`,
    lat: 42.5,
    lng: -77,
    timezone: NEW_YORK,
    rooms,
    ...more,
  } as WinerySummary;
}

/** Along one road, each 12 minutes from the last, so 15 with parking. Home is after the last. */
export const alongARoad = (from: number, to: number): number | null => 12 * Math.abs(from - to);

export function tableOf(wineries: WinerySummary[], minutesBetween = alongARoad): Drives {
  const stops = [...wineries, { ...HOME, id: START_ID }].map(stopAt);
  const drive = (minutes: number | null): Drive =>
    minutes === null ? NO_DRIVE : { kind: 'road', minutes, km: minutes };
  return driveTables(
    stops,
    stops.map((_, from) => stops.map((_, to) => drive(from === to ? 0 : minutesBetween(from, to)))),
  );
}

export function groundWith(wineries: WinerySummary[], minutesBetween = alongARoad) {
  return groundOf(wineries, [tableOf(wineries, minutesBetween)], { start: HOME });
}

/** From "A B@14:00 60 C", where a number is a break. */
export function dayOf(steps: string, more = {}) {
  const stepOf = (word: string, index: number) => {
    const [id, bookedAt] = word.split('@');
    return Number(word) ? { id: breakId(index), minutes: Number(word) } : { id, bookedAt };
  };
  return {
    date: DATE,
    start: '10:00',
    stayMinutes: 45,
    steps: steps.split(' ').map(stepOf),
    ...NOT_STARTED,
    ...more,
  };
}

/** "A 10:00 open", for each step ahead. */
export function linesOf({ ahead }: RestOfDay) {
  return ahead.map((entry) =>
    [
      entry.winery?.id ?? 'break',
      clock(entry.times?.startsAt),
      entry.winery && entry.verdict,
      entry.current && 'now',
    ]
      .filter(Boolean)
      .join(' '),
  );
}
