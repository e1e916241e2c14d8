import { addDays, dayOfDate, instantAt, weekdayOf } from '@winery-guide/rules';
import type { Section, SectionInput, WineryInput } from '@winery-guide/schemas';
import type { SampleEvent, SampleWinery } from './shorthand';

export const SAMPLE_ZONE = 'America/New_York';
const OFFER_AGE_DAYS = 7;

export type SampleSections = { [S in Section]: SectionInput<S>[] };

/** `index` gives each winery its own number among those reserved for fiction. */
export function sampleProfile(winery: SampleWinery, index: number): WineryInput {
  const { name, address, town, postalCode, lat, lng, tags, about } = winery;
  return {
    name,
    address,
    town,
    postalCode,
    lat,
    lng,
    tags,
    description: `${about} This winery is fictional.`,
    phone: `(607) 555-0${101 + index}`,
    website: `https://example.com/${name.toLowerCase().replace(/\W+/g, ' ').trim().replaceAll(' ', '-')}`,
  };
}

function datedEvent(
  { weekday, weeksAhead, times, ...fields }: SampleEvent,
  today: string,
): SectionInput<'events'> {
  const [start = '', end = ''] = times;
  const daysToWeekday = (weekday - weekdayOf(dayOfDate(today)) + 7) % 7 || 7;
  const date = addDays(today, daysToWeekday + 7 * weeksAhead);
  const instant = (on: string, time: string): string =>
    new Date(instantAt(SAMPLE_ZONE, on, time)).toISOString();
  return {
    ...fields,
    timezone: SAMPLE_ZONE,
    startsAt: instant(date, start),
    endsAt: instant(end < start ? addDays(date, 1) : date, end),
  };
}

/** A winery's records, with closures, events and offers dated from today. */
export function sampleSections(winery: SampleWinery, today: string): SampleSections {
  const { rooms, wines, clubs = [], events = [], food = [], activities = [], offers = [] } = winery;
  return {
    rooms: rooms.map(({ closedIn = [], ...room }) => ({
      ...room,
      closedDates: closedIn.map((days) => addDays(today, days)),
    })),
    wines,
    clubs,
    events: events.map((event) => datedEvent(event, today)),
    food,
    activities,
    offers: offers.map(({ daysLeft, ...offer }) => ({
      ...offer,
      validFrom: addDays(today, -OFFER_AGE_DAYS),
      validTo: addDays(today, daysLeft),
    })),
  };
}
