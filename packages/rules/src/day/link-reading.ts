import { LIMITS, calendarDate } from '@winery-guide/schemas';
import { readTime } from '../typed-input';
import type { LinkedDay } from './link';
import { MOST_BREAKS, STAY_MINUTES, breakId, isBreak, type DayStep } from './plan';

export type LinkReading = { day: LinkedDay; faults: string[] } | { day?: undefined; refusal: string };

type Params = Partial<Record<string, string | string[]>>;

const ID = /^[\w-]{1,64}$/;
const LONGEST_QUOTE = 24;

function readDate(text: string): string | undefined {
  // Another century is a slip of the pen.
  return text.startsWith('20') ? calendarDate.safeParse(text).data : undefined;
}

function readMinutes(text: string): number | undefined {
  const minutes = /^\d+$/.test(text) ? Number(text) : 0;
  return minutes >= STAY_MINUTES.least && minutes <= STAY_MINUTES.most ? minutes : undefined;
}

/** Reads all that it can of a day's link, and names what it could not. */
export function readDayLink(params: Params): LinkReading {
  const faults: string[] = [];
  const listed = (name: string): string[] =>
    String(params[name] ?? '')
      .split(',')
      .map((item) => item.trim())
      .filter(Boolean);

  function read<T>(
    text: string | undefined,
    what: string,
    reader: (text: string) => T | undefined,
  ): T | undefined {
    const value = text ? reader(text) : undefined;
    if (text && value === undefined) {
      const quote = text.length > LONGEST_QUOTE ? `${text.slice(0, LONGEST_QUOTE)}…` : text;
      faults.push(`The link’s “${quote}” is not ${what}, so it was not used.`);
    }
    return value;
  }

  const named = listed('stops');
  if (named.length > LIMITS.stopsPerTrail || listed('stays').length > LIMITS.stopsPerTrail)
    return { refusal: `A day has at most ${LIMITS.stopsPerTrail} stops.` };
  if (listed('breaks').length > MOST_BREAKS) return { refusal: `A day has at most ${MOST_BREAKS} breaks.` };

  const length = `${STAY_MINUTES.least} to ${STAY_MINUTES.most} minutes`;
  const readId = (text: string): string | undefined => ID.exec(text)?.[0];
  const placed = (name: string): { place: number; minutes: number }[] =>
    listed(name).flatMap(
      (item) =>
        read(item, `a stop’s number and ${length}`, (text) => {
          const [, place, rest = ''] = /^(\d+):(.*)$/.exec(text) ?? [];
          const minutes = readMinutes(rest);
          return minutes && Number(place) <= named.length ? { place: Number(place), minutes } : undefined;
        }) ?? [],
    );

  const date = read(listed('date')[0], 'a date such as 2027-06-05', readDate);
  const start = read(listed('start')[0], 'a starting time', readTime);
  const stayMinutes = read(listed('stay')[0], `a stay of ${length}`, readMinutes) ?? STAY_MINUTES.usual;
  const trailId = read(listed('trail')[0], 'a trail', readId);
  const stays = placed('stays');
  const breaks = placed('breaks').map(({ place, minutes }, index) => ({
    place,
    id: breakId(index + 1),
    minutes,
  }));
  const breaksAfter = (stops: number): DayStep[] =>
    breaks.filter(({ place }) => place === stops).map(({ id, minutes }) => ({ id, minutes }));

  const steps = breaksAfter(0);
  named.forEach((item, index) => {
    const [idText, ...booking] = item.split('@');
    const id = read(idText?.trim(), 'a winery', readId);
    const bookedAt = read(booking.join('@'), 'a booking’s time', readTime);
    const earlier = steps.find((step) => step.id === id);
    if (earlier) earlier.bookedAt ??= bookedAt;
    else if (id)
      steps.push({ id, bookedAt, minutes: stays.find(({ place }) => place === index + 1)?.minutes });
    steps.push(...breaksAfter(index + 1));
  });

  if (steps.every(isBreak)) return { refusal: 'It names no winery. Part of it may have been cut off.' };
  return { day: { date, start, stayMinutes, steps, trailId }, faults };
}
