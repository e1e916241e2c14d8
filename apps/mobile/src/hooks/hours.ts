import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Holiday, Hours, HoursAsRead } from '@winery-guide/schemas';
import { api } from '@/stores/api';
import { CONSOLE } from './console';

/** The holidays of a winery's country, for its staff to choose from. */
export function useWineryHolidays(wineryId: string): UseQueryResult<Holiday[]> {
  return useQuery({
    queryKey: [...CONSOLE, 'holidays', wineryId],
    queryFn: async () => (await api().hours.holidaysOf(wineryId)).items,
  });
}

/** What the server makes of hours that are written as a sentence, once there is a text to ask about. */
export function useHoursAsRead(wineryId: string, text: string | undefined): UseQueryResult<HoursAsRead> {
  return useQuery({
    queryKey: [...CONSOLE, 'hours-as-read', wineryId, text],
    queryFn: text === undefined ? skipToken : () => api().hours.read(wineryId, text),
    staleTime: Infinity,
    refetchInterval: false,
  });
}

export const setClosed = (wineryId: string, date: string, closed: boolean): Promise<unknown> =>
  api().hours.setClosed(wineryId, date, closed);

export const setEarlyClosing = (wineryId: string, date: string, close: string | null): Promise<unknown> =>
  api().hours.setEarlyClosing(wineryId, date, close);

export const setDateHours = (wineryId: string, date: string, hours: Hours | null): Promise<unknown> =>
  api().hours.setDateHours(wineryId, date, hours);
