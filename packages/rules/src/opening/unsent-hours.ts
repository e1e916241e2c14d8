import type { DayHours, Schedule } from '@winery-guide/schemas';
import { changesStillStanding } from './date-changes';

const KEPT_UNLESS_SENT = ['movingSeasons', 'monthlyDays', 'holidays', 'dateHours'] as const;

function withDoubt(sent: DayHours[], stored: DayHours[] = []): DayHours[] {
  return sent.map((hours) => {
    const silent = hours.inDoubt === undefined && !hours.open && !hours.byAppointment;
    return silent && stored.some(({ day, inDoubt }) => day === hours.day && inDoubt)
      ? { ...hours, inDoubt: true }
      : hours;
  });
}

/**
 * A room as it is to be saved. Installed apps lag the server and send only the kinds of hours that they know,
 * so a kind that is left out stays as it is stored. An empty list or null clears it.
 */
export function keepUnsentHours<T extends Schedule>(sent: T, stored: Schedule): T {
  const unsent = KEPT_UNLESS_SENT.filter((field) => sent[field] === undefined);
  const kept = {
    ...sent,
    ...Object.fromEntries(unsent.filter((field) => stored[field]).map((field) => [field, stored[field]])),
  };
  kept.dateChanges = changesStillStanding(kept, stored);
  // A sender that knows any of those kinds knows of days in doubt too.
  if (unsent.length < KEPT_UNLESS_SENT.length) return kept;
  const seasons = sent.seasons?.map((season) => {
    const before = stored.seasons?.find(({ from, to }) => from === season.from && to === season.to);
    return { ...season, hours: withDoubt(season.hours, before?.hours) };
  });
  return { ...kept, hours: withDoubt(sent.hours, stored.hours), ...(seasons && { seasons }) };
}
