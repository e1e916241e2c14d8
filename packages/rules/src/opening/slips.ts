import { minutesUntil, type Hours } from '@winery-guide/schemas';
import { dayOfDate, type DateRange } from '../time/calendar';
import { daysOfSeason, type AnySeason } from './seasons';

const LONGEST_NIGHT_MINUTES = 16 * 60;
const LONGEST_OFF_SEASON_DAYS = 280;
const LONGEST_NEW_YEAR_BREAK_DAYS = 31;

/** Hours that are far more often an am/pm slip than true, such as 11:00–05:00 for 11 to 5. */
export function looksLikeSlip({ open, close }: Hours): boolean {
  if (!open || !close || open === close) return false;
  const overnight = close < open && close !== '00:00';
  return open < '05:00' || (overnight && minutesUntil(open, close) > LONGEST_NIGHT_MINUTES);
}

/** A season that rolls into next year and takes up most of it, as 10 March to 5 February does, may be back to front. */
export function seasonLooksReversed(season: AnySeason): boolean {
  const { crossesNewYear, length } = daysOfSeason(season);
  return crossesNewYear && length > LONGEST_OFF_SEASON_DAYS;
}

/** The same for closed dates, which rarely roll into next year for more than the holidays. */
export function closureLooksReversed({ from, to }: DateRange): boolean {
  return from.slice(0, 4) !== to.slice(0, 4) && dayOfDate(to) - dayOfDate(from) > LONGEST_NEW_YEAR_BREAK_DAYS;
}
