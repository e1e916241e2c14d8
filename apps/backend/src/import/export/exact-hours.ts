import { scheduleSchema, type Schedule } from '@winery-guide/schemas';
import { readHours } from '../../written-hours/read-hours';
import { hoursInWords } from '../hours/in-words';
import { markOf } from '../update/marks';

export const hoursCellOf = (schedule: Schedule): string => hoursInWords(schedule).join('; ');

/** The schedule as JSON, unless it is a plain week that its words give back as it is. */
export function exactHoursOf(room: Schedule, words: string): string {
  const { hours, seasons, movingSeasons, monthlyDays, holidays, closedDates, dateHours } = room;
  const more = Object.entries({
    seasons,
    movingSeasons,
    monthlyDays,
    holidays,
    closedDates,
    dateHours,
  }).filter(([, list]) => list?.length);
  if (more.length === 0) {
    if (words === '') return '';
    const reading = readHours(words);
    const readBack = 'schedule' in reading && { ...reading.schedule, hoursNote: reading.note };
    if (readBack && markOf(readBack, 'hours') === markOf({ hours }, 'hours')) return '';
  }
  return JSON.stringify({ hours, ...Object.fromEntries(more) }, (_, value: unknown) => value ?? undefined);
}

export function readExactHours(cell: string): Schedule | undefined {
  try {
    return scheduleSchema.parse(JSON.parse(cell));
  } catch {
    return undefined;
  }
}
