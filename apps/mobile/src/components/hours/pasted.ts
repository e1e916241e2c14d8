import { sameYearlyDay } from '@winery-guide/rules';
import type { HoursAsRead } from '@winery-guide/schemas';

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
  return {
    hours: pasted.hours,
    seasons: pasted.seasons,
    movingSeasons: pasted.movingSeasons,
    monthlyDays: pasted.monthlyDays,
    holidays: added(room.holidays, pasted.holidays, (a, b) => sameYearlyDay(a.on, b.on)),
    closedDates: added(room.closedDates, pasted.closedDates, Object.is).sort(),
    dateHours: added(room.dateHours, pasted.dateHours, (a, b) => a.date === b.date),
    hoursNote: note.includes(pastedNote)
      ? note
      : [note.replace(/\.$/, ''), pastedNote].filter(Boolean).join('. '),
  };
}
