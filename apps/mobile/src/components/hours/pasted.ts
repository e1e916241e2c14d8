import { sameYearlyDay } from '@winery-guide/rules';
import type { HolidayHours, HoursAsRead } from '@winery-guide/schemas';

const sameHoliday = (a: HolidayHours, b: HolidayHours): boolean => sameYearlyDay(a.on, b.on);

function added<T>(
  old: T[] | null | undefined,
  pasted: T[] | null | undefined,
  same: (a: T, b: T) => boolean,
): T[] {
  return [...(old ?? []).filter((kept) => !pasted?.some((day) => same(kept, day))), ...(pasted ?? [])];
}

/** Pasted hours replace the week, seasons and monthly days. All else is added to, so that no closure is lost. */
export function withPasted(room: HoursAsRead, pasted: HoursAsRead): HoursAsRead {
  const [note, pastedNote] = [room.hoursNote?.trim() ?? '', pasted.hoursNote ?? ''];
  // "Major holidays" must not put in doubt one that the form is sure of.
  const holidays = pasted.holidays?.filter(
    (day) => !day.inDoubt || !room.holidays?.some((own) => sameHoliday(own, day)),
  );
  return {
    hours: pasted.hours,
    seasons: pasted.seasons,
    movingSeasons: pasted.movingSeasons,
    monthlyDays: pasted.monthlyDays,
    holidays: added(room.holidays, holidays, sameHoliday),
    closedDates: added(room.closedDates, pasted.closedDates, Object.is).sort(),
    dateHours: added(room.dateHours, pasted.dateHours, (a, b) => a.date === b.date),
    hoursNote: note.includes(pastedNote)
      ? note
      : [note.replace(/\.$/, ''), pastedNote].filter(Boolean).join('. '),
  };
}
