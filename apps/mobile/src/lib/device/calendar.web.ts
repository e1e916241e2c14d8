import { notify } from '../notices';
import { calendarEntry, type Occasion, type Venue } from './calendar-entry';

/** The library escapes line feeds, but would let a bare carriage return end a line of the file. */
const withLineFeeds = (text: string): string => text.replace(/\r\n?/g, '\n');

/** A browser cannot reach the calendar, so it downloads a file, and never knows that the event was added. */
export async function addToCalendar(event: Occasion, venue: Venue): Promise<boolean> {
  const { title, startDate, endDate, location, notes } = calendarEntry(event, venue);
  const { createEvent } = await import('ics');
  const { value, error } = createEvent({
    productId: 'Winery Guide',
    // The same event opened twice then replaces itself.
    uid: `${event.id}@${window.location.hostname}`,
    start: startDate.getTime(),
    end: endDate.getTime(),
    title: withLineFeeds(title),
    location: withLineFeeds(location),
    description: withLineFeeds(notes),
  });
  if (!value) throw error;
  const href = `data:text/calendar;charset=utf-8,${encodeURIComponent(value)}`;
  Object.assign(document.createElement('a'), { href, download: `${title}.ics` }).click();
  notify('Open the downloaded file to add the event to your calendar.');
  return false;
}
