import { looksLikeSlip, readTimeRange, timeOfMinutes } from '@winery-guide/rules';
import { MINUTES_A_DAY, minutesOf } from '@winery-guide/schemas';
import { quoted } from '../quoted';
import { refuse } from './unreadable';

/** Minutes from the start of the day on which it begins; overnight, the end passes 1440. */
export interface Span {
  start: number;
  end: number;
}

export const TIME = String.raw`(?:(?:12(?::00)? ?)?(?:noon|midday|midnight)|[012]\d(?:00|15|30|45)|\d{1,2}(?:[:.h]\d\d|h\b)?(?: ?[ap](?:\. ?m\b\.?|m|\b))?)(?!\d|:\d)`;

const CLOCK_TIMES = Array.from({ length: MINUTES_A_DAY }, (_, minutes) => timeOfMinutes(minutes));

/** As HH:mm. A large file names the same few times a million times over. */
export function clockTime(minutes: number): string {
  return CLOCK_TIMES[minutes % MINUTES_A_DAY] ?? '';
}

/** Between two HH:mm. OpenStreetMap also writes 02:00 of the next day as 26:00. */
export function spanBetween(open: string, close: string): Span {
  const [start, written] = [minutesOf(open), minutesOf(close)];
  const end = written > start ? written : written + MINUTES_A_DAY;
  if (start >= MINUTES_A_DAY || end - start > MINUTES_A_DAY) refuse(`${open}-${close} does not fit in a day`);
  return { start, end };
}

/** Between two matches of TIME, as a tasting room means them. */
export function readSpan(from: string, to: string): Span {
  const plain = (time: string): string => time.replace(/^12(?::00)? ?(?=noon|mid)/, '');
  const [reading, another] = readTimeRange(plain(from), plain(to));
  const fault = (cause: string): never => refuse(`${quoted(`${from}-${to}`)} ${cause}`);
  if (!reading) return fault('is not a range of times');
  if (another) return fault('needs am and pm');
  return looksLikeSlip(reading)
    ? fault('looks like an am/pm slip')
    : spanBetween(reading.open, reading.close);
}

export function overlap(some: Span[], others: Span[]): boolean {
  return some.some((a) => others.some((b) => a.start < b.end && b.start < a.end));
}

export function contain(outer: Span[], inner: Span[]): boolean {
  return inner.every((a) => outer.some((b) => b.start <= a.start && a.end <= b.end));
}
