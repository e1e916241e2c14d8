import { minutesUntil, type Hours } from '@winery-guide/schemas';

const LONGEST_NIGHT_MINUTES = 16 * 60;

/** Hours that are far more often an am/pm slip than true, such as 11:00–05:00 for 11 to 5. */
export function looksLikeSlip({ open, close }: Hours): boolean {
  if (!open || !close || open === close) return false;
  const overnight = close < open && close !== '00:00';
  return open < '05:00' || (overnight && minutesUntil(open, close) > LONGEST_NIGHT_MINUTES);
}
