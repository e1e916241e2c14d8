import type { CountryHolidays, Holiday, Hours, HoursAsRead, Page, TastingRoom } from '@winery-guide/schemas';
import type { Send } from '../transport';
import { path } from './path';

export interface HoursCalls {
  /** For every country in which the guide has a published winery. */
  publicHolidays(): Promise<Page<CountryHolidays>>;
  /** Those of the winery's country, for its staff to choose from. */
  holidaysOf(wineryId: string): Promise<Page<Holiday>>;
  /** Hours as people write them. Nothing is saved. */
  read(wineryId: string, text: string): Promise<HoursAsRead>;
  /** These three change one date in all of a winery's rooms at once. False or null undoes that change alone. */
  setClosed(wineryId: string, date: string, closed: boolean): Promise<Page<TastingRoom>>;
  setEarlyClosing(wineryId: string, date: string, close: string | null): Promise<Page<TastingRoom>>;
  setDateHours(wineryId: string, date: string, hours: Hours | null): Promise<Page<TastingRoom>>;
}

export function hoursCalls(send: Send): HoursCalls {
  const change = (
    wineryId: string,
    date: string,
    part: string,
    data: object | null,
  ): Promise<Page<TastingRoom>> => {
    const address = path`/wineries/${wineryId}/dates/${date}/${part}`;
    return data ? send('PUT', address, { data }) : send('DELETE', address);
  };
  return {
    publicHolidays: () => send('GET', '/holidays'),
    holidaysOf: (wineryId) => send('GET', path`/wineries/${wineryId}/holidays`),
    read: (wineryId, text) => send('POST', path`/wineries/${wineryId}/read-hours`, { data: { text } }),
    setClosed: (wineryId, date, closed) => change(wineryId, date, 'closed', closed ? {} : null),
    setEarlyClosing: (wineryId, date, close) =>
      change(wineryId, date, 'early-closing', close === null ? null : { close }),
    setDateHours: (wineryId, date, hours) => change(wineryId, date, 'hours', hours),
  };
}
