import { allSeasons } from '@winery-guide/rules';
import type { Hours, Schedule } from '@winery-guide/schemas';
import { LRUCache } from 'lru-cache';
import { quoted } from '../../quoted';
import { readHours } from '../../written-hours/read-hours';
import { EVERY_DAY } from '../../written-hours/weekdays';
import { mentionsBooking } from './access';
import type { WrittenHours } from './gather';

export interface RowHours {
  schedule: Schedule;
  note?: string;
  /** Why the row's text went into the note instead. */
  unread?: string;
}

export const NO_HOURS: Schedule = { hours: EVERY_DAY.map((day) => ({ day })), closedDates: [] };
const BY_APPOINTMENT: Schedule = {
  hours: EVERY_DAY.map((day) => ({ day, byAppointment: true })),
  closedDates: [],
};
/** A spreadsheet makes "5-Nov" of 11-5. */
const TURNED_INTO_DATE = /(?:^|: )(\d{4}-\d\d-\d\d|\d\d?-[A-Z][a-z]{2}|\d\d?\/\d\d?\/\d{4})(?:;|$)/;

/** The same days and times, at none of which the room counts as open. Rows with the same hours share one. */
const onlyByAppointment = new LRUCache<Schedule, Schedule>({
  max: 2000,
  memoMethod: (schedule) =>
    JSON.parse(JSON.stringify(schedule), (_, value: Hours | null) =>
      value?.open ? { ...value, byAppointment: true } : value,
    ) as Schedule,
});

function weekdaysWith(schedule: Schedule, has: (hours: Hours) => unknown): number[] {
  const weeks = [schedule, ...allSeasons(schedule)].flatMap(({ hours }) => hours);
  return EVERY_DAY.filter((wanted) => weeks.some((hours) => hours.day === wanted && has(hours)));
}

function agreesWithDays(
  schedule: Schedule,
  text: string,
  days: string,
  country: string | undefined,
): boolean {
  const alone = readHours(`${days} 10am-5pm`, country);
  if (text === days || (text.startsWith(days) && 'unread' in alone)) return true;
  if ('unread' in alone) return mentionsBooking(text) && mentionsBooking(days);
  const given = weekdaysWith(alone.schedule, ({ open }) => open);
  const spokenOf = weekdaysWith(schedule, (hours) => hours.open ?? hours.byAppointment ?? hours.inDoubt);
  return (
    weekdaysWith(schedule, (hours) => hours.open && !hours.byAppointment).every((day) =>
      given.includes(day),
    ) &&
    (/closed|except/i.test(text) || given.every((day) => spokenOf.includes(day)))
  );
}

function readText(
  { text, days, access, doubt }: WrittenHours,
  country: string | undefined,
): RowHours | string {
  if (doubt) return doubt;
  if (access === 'mixed' && !mentionsBooking(text))
    return 'the row does not say which of them are by appointment';
  const date = TURNED_INTO_DATE.exec(text)?.[1];
  if (date) return `the spreadsheet made the date ${quoted(date)} of them; format the column as text`;

  const daysAlone = access === 'appointment' && !/\d|noon/i.test(text) && !mentionsBooking(text);
  const reading = readHours(daysAlone ? `${text} by appointment` : text, country);
  if ('unread' in reading) return reading.unread;
  if (days && !agreesWithDays(reading.schedule, text, days, country))
    return `they do not fit the days ${quoted(days)}`;
  return {
    ...reading,
    schedule: access === 'appointment' ? onlyByAppointment.memo(reading.schedule) : reading.schedule,
  };
}

function appointmentsOn(days: string | undefined): Schedule {
  const reading = days ? readHours(`${days} by appointment`) : undefined;
  return reading && 'schedule' in reading ? onlyByAppointment.memo(reading.schedule) : BY_APPOINTMENT;
}

/** A row's hours: exactly, or else as a note. A wrong "Open now" is worse than none. */
export function readRowHours(hours: WrittenHours, country: string | undefined): RowHours {
  const { text, access, advice } = hours;
  if (access === 'none') return { schedule: NO_HOURS, note: 'No tastings' };
  const otherwise = access === 'appointment' ? appointmentsOn(hours.days) : NO_HOURS;
  const read = text ? readText(hours, country) : { schedule: otherwise };
  const result: RowHours =
    typeof read === 'string' ? { schedule: otherwise, note: text, unread: read } : read;
  return { ...result, note: [result.note, text && advice].filter(Boolean).join('\n') };
}
