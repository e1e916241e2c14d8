import type { DayHours, Point, Season, SectionInput } from '@winery-guide/schemas';

const WEEKDAYS = ['sun', 'mon', 'tue', 'wed', 'thu', 'fri', 'sat'] as const;
type Weekday = (typeof WEEKDAYS)[number];

/** "10:00-17:00", "10:00-12:30,13:30-17:00" with a break, "closed" or "appointment". */
type DayText = `${string}:${string}-${string}:${string}` | 'closed' | 'appointment';

/** `closedIn` holds its closed dates, as days from today. */
export type SampleRoom = Omit<SectionInput<'rooms'>, 'closedDates'> & { closedIn?: number[] };

export type SampleEvent = Pick<SectionInput<'events'>, 'title' | 'priceNote' | 'description'> & {
  weekday: number;
  weeksAhead: number;
  times: string[];
};

export type SampleOffer = Pick<SectionInput<'offers'>, 'title' | 'terms'> & { daysLeft: number };

export interface SampleWinery extends Point {
  name: string;
  address: string;
  town: string;
  postalCode: string;
  tags: string[];
  about: string;
  rooms: SampleRoom[];
  wines: SectionInput<'wines'>[];
  clubs?: SectionInput<'clubs'>[];
  events?: SampleEvent[];
  food?: SectionInput<'food'>[];
  activities?: SectionInput<'activities'>[];
  offers?: SampleOffer[];
}

function dayHours(day: number, text: DayText): DayHours {
  if (text === 'closed') return { day };
  if (text === 'appointment') return { day, byAppointment: true };
  const [open, second, breakEnd, close] = text.split(/[-,]/);
  return close ? { day, open, close, breakStart: second, breakEnd } : { day, open, close: second };
}

export function week(usual: DayText, except: Partial<Record<Weekday, DayText>> = {}): DayHours[] {
  return WEEKDAYS.map((weekday, day) => dayHours(day, except[weekday] ?? usual));
}

export function holiday(monthDay: string, hours: DayText = 'closed'): Season {
  return { from: monthDay, to: monthDay, hours: week(hours) };
}

export function wine(
  name: string,
  vintage: number | null,
  type: SectionInput<'wines'>['type'],
  abv: number,
  characteristics: string,
  description: string,
): SectionInput<'wines'> {
  return { name, vintage, type, abv, characteristics: characteristics.split(', '), description };
}

export function club(
  name: string,
  shipmentsPerYear: number,
  priceNote: string,
  ...benefits: string[]
): SectionInput<'clubs'> {
  return { name, shipmentsPerYear, priceNote, benefits };
}

/** Falls on the first such weekday after today, or that many weeks later. */
export function event(
  title: string,
  [weekday, times, weeksAhead = 0]: [Weekday, string, number?],
  priceNote: string,
  description: string,
): SampleEvent {
  return {
    title,
    weekday: WEEKDAYS.indexOf(weekday),
    weeksAhead,
    times: times.split('-'),
    priceNote,
    description,
  };
}

export function dish(
  category: string,
  name: string,
  dollars: number,
  description: string,
): SectionInput<'food'> {
  return { category, name, priceCents: dollars * 100, description };
}

export function activity(name: string, description: string): SectionInput<'activities'> {
  return { name, description };
}

export function offer(title: string, daysLeft: number, terms: string): SampleOffer {
  return { title, daysLeft, terms };
}
