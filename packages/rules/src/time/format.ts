import { minutesOf, type Holiday } from '@winery-guide/schemas';
import { LRUCache } from 'lru-cache';
import { DAY_MS, MINUTE_MS, dayOfDate, timeOfMinutes } from './calendar';
import { localTime, zoneClock } from './zone-clock';

/** How the person reading wants times written, and where their device's clock is. */
export interface Reader {
  locale: string;
  timezone: string;
  /** The device's own setting, which overrides the locale's habit. */
  uses24HourClock?: boolean;
  /** The public holidays that the device has been told of, by a winery's zone. */
  publicHolidays?: Readonly<Record<string, readonly Holiday[]>>;
}

const formats = new LRUCache<string, Intl.DateTimeFormat>({ max: 100 });

function dateTimeFormat(locale: string, options: Intl.DateTimeFormatOptions): Intl.DateTimeFormat {
  const key = locale + JSON.stringify(options);
  let format = formats.get(key);
  if (!format) formats.set(key, (format = new Intl.DateTimeFormat(locale, { timeZone: 'UTC', ...options })));
  return format;
}

function writeTime(time: string, { locale, uses24HourClock }: Reader): string {
  const hour12 =
    uses24HourClock === undefined
      ? dateTimeFormat(locale, { hour: 'numeric' }).resolvedOptions().hour12
      : !uses24HourClock;
  const options: Intl.DateTimeFormatOptions = hour12
    ? { hour: 'numeric', minute: time.endsWith(':00') ? undefined : '2-digit', hourCycle: 'h12' }
    : { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' };
  return dateTimeFormat(locale, options)
    .format(minutesOf(time) * MINUTE_MS)
    .replace(/\s/g, ' ');
}

// A list shows the same few times in every row.
const writtenTimes = new LRUCache<string, string>({ max: 500 });

/** An HH:mm time as "5 PM", "1:30 PM" or "17:00". */
export function formatTime(time: string, reader: Reader): string {
  const key = `${time} ${reader.locale} ${reader.uses24HourClock}`;
  let written = writtenTimes.get(key);
  if (!written) writtenTimes.set(key, (written = writeTime(time, reader)));
  return written;
}

function offsetName(offset: number): string {
  if (offset === 0) return 'GMT';
  const time = timeOfMinutes(Math.abs(offset) / MINUTE_MS).replace(/^0|:00$/g, '');
  return `GMT${offset < 0 ? '-' : '+'}${time}`;
}

/** The zone's short name, such as "PDT" or "GMT-4", or nothing when the reader's clock shows the same time. */
export function foreignZoneName(timezone: string, instant: number, reader: Reader): string | undefined {
  const [clock, own] = [zoneClock(timezone), zoneClock(reader.timezone)];
  const offset = clock.offsetAt(instant);
  if (clock.isKnown && own.isKnown && offset === own.offsetAt(instant)) return undefined;
  // Not formatToParts: on iOS, Hermes ends a part at any sign, which makes "GMT" of "GMT-4".
  const written = dateTimeFormat(reader.locale, { timeZone: clock.timezone, timeZoneName: 'short' }).format(
    instant,
  );
  return /\b(?!GMT|UTC)[A-Z]{3,5}\b/.exec(written)?.[0] ?? offsetName(offset);
}

export function withZoneName(time: string, timezone: string, instant: number, reader: Reader): string {
  const zoneName = foreignZoneName(timezone, instant, reader);
  return zoneName ? `${time} ${zoneName}` : time;
}

/** An instant on a zone's clock, naming the zone when it is not the reader's. */
export function formatZonedTime(timezone: string, instant: number, reader: Reader): string {
  return withZoneName(formatTime(localTime(timezone, instant), reader), timezone, instant, reader);
}

const DATE_STYLES = {
  weekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  month: { month: 'short' },
  monthDay: { month: 'short', day: 'numeric' },
  weekdayMonthDay: { weekday: 'short', month: 'short', day: 'numeric' },
  full: { year: 'numeric', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export function formatDate(date: string, style: keyof typeof DATE_STYLES, { locale }: Reader): string {
  return dateTimeFormat(locale, DATE_STYLES[style]).format(dayOfDate(date) * DAY_MS);
}

const PLAINLY_NEAR_DAYS = 180;

/** A date in a short style, or in full where it is far enough from today for the year to be in doubt. */
export function formatDateNear(
  date: string,
  today: string,
  style: keyof typeof DATE_STYLES,
  reader: Reader,
): string {
  return formatDate(
    date,
    Math.abs(dayOfDate(date) - dayOfDate(today)) > PLAINLY_NEAR_DAYS ? 'full' : style,
    reader,
  );
}

/** A season's MM-DD as "Nov 1". */
export function formatMonthDay(monthDay: string, reader: Reader): string {
  return formatDate(`2000-${monthDay}`, 'monthDay', reader);
}

/** 0 is Sunday, as 2 January 2000 was. */
export function formatWeekday(day: number, style: 'weekday' | 'longWeekday', reader: Reader): string {
  return formatDate(`2000-01-0${day + 2}`, style, reader);
}

export function formatDuration(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  if (hours === 0) return `${minutes} min`;
  return minutes % 60 === 0 ? `${hours} h` : `${hours} h ${minutes % 60} min`;
}
