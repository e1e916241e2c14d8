import type { Reader } from '../time/format';

export const NEW_YORK = 'America/New_York';
export const AMERICAN: Reader = { locale: 'en-US', timezone: NEW_YORK };
export const BRITISH: Reader = { locale: 'en-GB', timezone: 'Europe/London' };

export function roomOpen(open: string | null, close: string | null, more = {}) {
  return { hours: Array.from({ length: 7 }, (_, day) => ({ day, open, close })), closedDates: [], ...more };
}
