import { MINUTES_A_DAY, minutesOf, minutesUntil } from '@winery-guide/schemas';
import { readTime } from '../typed-input';
import { timeOfMinutes } from './calendar';

export interface TimeRange {
  open: string;
  close: string;
}

/** Minutes from the start of the day on which it begins; overnight, the end passes 1440. */
type Reading = [start: number, end: number];

const HOUR = 60;
const NOON = 12 * HOUR;

interface Typed {
  minutes: number;
  clock: 'am/pm' | '24 hours' | 'unsaid';
}

function readTyped(text: string): Typed | undefined {
  const time = readTime(text);
  if (!time) return undefined;
  const minutes = minutesOf(time);
  if (/[a-gi-z]/i.test(text)) return { minutes, clock: 'am/pm' };
  return {
    minutes,
    clock: minutes >= NOON + HOUR || minutes < HOUR || /^\s*0|h/i.test(text) ? '24 hours' : 'unsaid',
  };
}

const bothHalves = ({ minutes }: Typed): number[] => [minutes % NOON, (minutes % NOON) + NOON];

function everyReading(from: Typed, to: Typed): Reading[] {
  // "10-12" is a morning, though "11-12" and "8-12" may well run to midnight.
  const earliest = from.clock === 'unsaid' ? 9 * HOUR : 0;
  const untilNoon = to.minutes === NOON && from.minutes >= earliest && from.minutes < 11 * HOUR;
  const startStands = from.clock !== 'unsaid' || to.clock === '24 hours' || untilNoon;
  const endStands =
    to.clock !== 'unsaid' || (from.clock === '24 hours' && to.minutes > from.minutes) || untilNoon;
  return (startStands ? [from.minutes] : bothHalves(from)).flatMap((start) =>
    (endStands ? [to.minutes] : bothHalves(to)).map((end): Reading => [
      start,
      end > start ? end : end + MINUTES_A_DAY,
    ]),
  );
}

/**
 * A range as a tasting room means it: "11" to "5" ends in the afternoon, and "5" to "9" is the evening.
 * Gives one reading when sure, several for such as "8" to "10", and none when an end is not a time.
 */
export function readTimeRange(fromText: string, toText: string): TimeRange[] {
  const [from, to] = [readTyped(fromText), readTyped(toText)];
  if (!from || !to) return [];
  const readings = everyReading(from, to);
  const startsIn = (start: number, first: number, last: number): boolean =>
    from.clock !== 'unsaid' || (start >= first * HOUR && start <= last * HOUR);
  const possible = readings.filter(
    ([start, end]) => startsIn(start, 6, 24) && end <= MINUTES_A_DAY + 4 * HOUR && end - start <= 17 * HOUR,
  );
  const usual = possible.filter(
    ([start, end]) => startsIn(start, 7, 21) && (to.clock !== 'unsaid' || end <= MINUTES_A_DAY),
  );
  return ([usual, possible].find(({ length }) => length > 0) ?? readings).map(([start, end]) => ({
    open: timeOfMinutes(start),
    close: timeOfMinutes(end),
  }));
}

/** A time as HH:mm. With no am or pm, it is the first time after `after` that a clock's dial reads so. */
export function readTimeAfter(after: string, text: string): string | undefined {
  const typed = readTyped(text);
  const times = typed && (typed.clock === 'unsaid' ? bothHalves(typed) : [typed.minutes]).map(timeOfMinutes);
  return times?.sort((a, b) => minutesUntil(after, a) - minutesUntil(after, b))[0];
}
