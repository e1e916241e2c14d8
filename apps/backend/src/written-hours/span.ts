import { readTime, timeOfMinutes } from '@winery-guide/rules';
import { MINUTES_A_DAY, minutesOf } from '@winery-guide/schemas';
import { quoted } from '../quoted';
import { UnreadableHours } from './unreadable';

/** Minutes from the start of the day on which it begins; overnight, the end passes 1440. */
export interface Span {
  start: number;
  end: number;
}

export const TIME_PATTERN = String.raw`noon|midday|midnight|\d{1,2}(?:[:.h]\d\d|h)?(?: ?[ap](?:\.? ?m)?\b\.?)?`;

const NOON = 12 * 60;
const LATEST_SURE_AFTERNOON_START = 7 * 60 - 1;

const CLOCK_TIMES = Array.from({ length: MINUTES_A_DAY }, (_, minutes) => timeOfMinutes(minutes));

/** As HH:mm. A large file names the same few times a million times over. */
export function clockTime(minutes: number): string {
  return CLOCK_TIMES[minutes % MINUTES_A_DAY] ?? '';
}

function namesItsHalf(time: string): boolean {
  return /[a-gi-z]/.test(time);
}

/** Minutes after midnight. OpenStreetMap also writes 02:00 of the next day as 26:00. */
function minutesIn(time: string): number {
  const late = /^(2[4-9]|[34]\d)(?::([0-5]\d))?$/.exec(time);
  if (late) return Number(late[1]) * 60 + Number(late[2] ?? 0);
  const read = readTime(time);
  if (!read) throw new UnreadableHours(`${quoted(time)} is not a time`);
  return minutesOf(read);
}

/** Both ends in minutes, where the way they are written leaves no doubt about am and pm. */
function settle(from: string, to: string): [number, number] | undefined {
  const [start, end] = [minutesIn(from), minutesIn(to)];
  const sure = (time: string, minutes: number): boolean =>
    namesItsHalf(time) || minutes >= NOON + 60 || /^0|h/.test(time);
  const [startSure, endSure] = [sure(from, start), sure(to, end)];
  if (startSure && endSure) return [start, end];
  if (!namesItsHalf(from) && !namesItsHalf(to)) {
    return startSure || endSure || /^\d\d:\d\d-\d\d:\d\d$/.test(`${from}-${to}`) ? [start, end] : undefined;
  }
  const [startOnDial, endOnDial] = [start % NOON, end % NOON];
  // "11am-5" and "noon-5" close in the afternoon; "9am-10" and "6pm-2" could be either.
  if (startSure)
    return start === NOON || (start < NOON && endOnDial <= startOnDial)
      ? [start, endOnDial + NOON]
      : undefined;
  // "11-5pm" opens in the morning and "1-5pm" in the afternoon; "9-10pm" could be either.
  if (end < NOON) return startOnDial < endOnDial ? [startOnDial, end] : undefined;
  if (startOnDial >= endOnDial) return [startOnDial, end];
  return startOnDial <= LATEST_SURE_AFTERNOON_START ? [startOnDial + NOON, end] : undefined;
}

export function readSpan(from: string, to: string): Span {
  const ends = settle(from, to);
  if (!ends) throw new UnreadableHours(`${quoted(`${from}-${to}`)} needs am and pm`);
  const start = ends[0];
  const end = ends[1] > start ? ends[1] : ends[1] + MINUTES_A_DAY;
  if (start >= MINUTES_A_DAY || end - start > MINUTES_A_DAY) {
    throw new UnreadableHours(`${quoted(`${from}-${to}`)} does not fit in a day`);
  }
  return { start, end };
}

export function spansOverlap(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end;
}
