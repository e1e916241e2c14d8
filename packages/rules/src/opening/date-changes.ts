import {
  minutesUntil,
  scheduleSchema,
  type DateChange,
  type Hours,
  type Schedule,
} from '@winery-guide/schemas';
import { addDays } from '../time/calendar';
import { planOf } from './day-plan';
import { hoursOn } from './timetable';

/** One part of a date's change. A part that is given as undefined is undone. */
export type DateEdit =
  { closed: true | undefined } | { closesAt: string | undefined } | { hours: Hours | undefined };

/** History would fill the limits. Yesterday stays, since its hours may run into today. */
export const isStillInForce = (date: string, today: string): boolean => date >= addDays(today, -1);

const ownHours = ({ dateHours }: Schedule, date: string): Hours | undefined => {
  const own = dateHours?.find((day) => day.date === date);
  return own && planOf(own).hours;
};

const DAYBREAK = '06:00';

/** A day's hours, ended at a time; undefined if they end by then anyway. */
function endedAt(hours: Hours, time: string): Hours | undefined {
  const { open, close, breakStart, breakEnd } = hours;
  if (!open || !close) return undefined;
  const elapsed = (until: string): number => minutesUntil(open, until);
  // Outside the hours, a time in the night follows the closing, and a later one comes before the opening.
  if (elapsed(time) >= elapsed(close)) return time >= DAYBREAK && time <= open ? {} : undefined;
  if (breakEnd && elapsed(time) > elapsed(breakEnd)) return planOf({ ...hours, close: time }).hours;
  const end = breakStart && elapsed(time) > elapsed(breakStart) ? breakStart : time;
  return planOf({ ...hours, close: end, breakStart: null, breakEnd: null }).hours;
}

const withDate = <T extends { date: string }>(list: T[] | null | undefined, date: string, entry?: T): T[] =>
  [...(list ?? []).filter((other) => other.date !== date), ...(entry ? [entry] : [])].sort((a, b) =>
    a.date < b.date ? -1 : 1,
  );

function undone(room: Schedule, { date, closed, closesAt, hours, replaced }: DateChange): Schedule {
  return {
    ...room,
    closedDates: room.closedDates.filter((other) => !closed || other !== date),
    dateHours:
      closesAt || hours ? withDate(room.dateHours, date, replaced && { date, ...replaced }) : room.dateHours,
    dateChanges: withDate(room.dateChanges, date),
  };
}

/** A room takes only the parts that change it, so undoing never reopens one that was closed already. */
function applied(room: Schedule, { date, hours, ...wanted }: DateChange): Schedule {
  const closedAlready = room.closedDates.includes(date);
  const shortened = wanted.closesAt ? endedAt(hours ?? hoursOn(room, date), wanted.closesAt) : undefined;
  const newHours = shortened ?? hours;
  if (closedAlready || (!wanted.closed && !newHours)) return room;
  const change = {
    date,
    closed: wanted.closed,
    closesAt: shortened && wanted.closesAt,
    hours,
    replaced: newHours && ownHours(room, date),
  };
  return {
    ...room,
    closedDates: wanted.closed ? [...room.closedDates, date].sort() : room.closedDates,
    dateHours: newHours ? withDate(room.dateHours, date, { date, ...newHours }) : room.dateHours,
    dateChanges: withDate(room.dateChanges, date, change),
  };
}

function withoutHistory(room: Schedule, today: string): Schedule {
  const current = <T extends { date: string }>(list: T[] | null | undefined): T[] | undefined => {
    const kept = list?.filter(({ date }) => isStillInForce(date, today));
    return kept?.length ? kept : undefined;
  };
  return {
    ...room,
    closedDates: room.closedDates.filter((date) => isStillInForce(date, today)),
    dateHours: current(room.dateHours),
    dateChanges: current(room.dateChanges),
  };
}

export const changeOn = ({ dateChanges }: Schedule, date: string): DateChange | undefined =>
  dateChanges?.find((change) => change.date === date);

/** A winery's rooms after one edit of a date, or why it cannot be made. A room that stays as it was is the same object. */
export function editDate<T extends Schedule>(
  rooms: readonly T[],
  date: string,
  edit: DateEdit,
  today: string,
): { rooms: T[]; problem?: undefined } | { problem: string } {
  if (!isStillInForce(date, today)) return { problem: 'That date has passed.' };
  const edited = rooms.map((room) => {
    const before = changeOn(room, date);
    const after = applied(before ? undone(room, before) : room, { ...before, date, ...edit });
    return JSON.stringify(changeOn(after, date)) === JSON.stringify(before)
      ? room
      : (withoutHistory(after, today) as T);
  });

  const reached = (part: keyof DateChange): boolean => edited.some((room) => changeOn(room, date)?.[part]);
  if ('closesAt' in edit && edit.closesAt && !reached('closesAt'))
    return { problem: 'No room is open after that time.' };
  if ('hours' in edit && edit.hours && !reached('hours')) {
    return { problem: 'That is a closed date. Remove it from a room’s closed dates first.' };
  }
  const [pastLimit] = edited.flatMap((room) => scheduleSchema.safeParse(room).error?.issues ?? []);
  return pastLimit ? { problem: `${pastLimit.message} in a room. Remove some first.` } : { rooms: edited };
}

/** Once staff have edited a changed date in the room itself, there is no change left to undo. */
export function changesStillStanding(edited: Schedule, stored: Schedule): DateChange[] | undefined {
  const said = (room: Schedule, date: string): string =>
    JSON.stringify([room.closedDates.includes(date), ownHours(room, date)]);
  const standing = stored.dateChanges?.filter(({ date }) => said(edited, date) === said(stored, date));
  return standing?.length ? standing : undefined;
}
