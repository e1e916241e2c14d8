import type { Winery, WineryEvent } from '@winery-guide/schemas';

export type Occasion = Pick<
  WineryEvent,
  'id' | 'title' | 'startsAt' | 'endsAt' | 'timezone' | 'priceNote' | 'description'
>;
export type Venue = Pick<Winery, 'name' | 'address' | 'town' | 'postalCode'>;

export interface CalendarEntry {
  title: string;
  startDate: Date;
  endDate: Date;
  timeZone: string;
  location: string;
  notes: string;
}

export function calendarEntry(event: Occasion, { name, address, town, postalCode }: Venue): CalendarEntry {
  return {
    title: event.title,
    startDate: new Date(event.startsAt),
    endDate: new Date(event.endsAt),
    timeZone: event.timezone,
    location: [name, address, town, postalCode].filter(Boolean).join(', '),
    notes: [event.priceNote, event.description].filter(Boolean).join('\n\n'),
  };
}
