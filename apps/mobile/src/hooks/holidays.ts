import { QueryObserver } from '@tanstack/react-query';
import { HOUR_MS, MINUTE_MS } from '@winery-guide/rules';
import type { CountryHolidays } from '@winery-guide/schemas';
import { queryClient } from '@/lib/query-client';
import { api } from '@/stores/api';
import { useHolidays } from '@/stores/holidays';

async function loadHolidays(): Promise<CountryHolidays[]> {
  const { items } = await api().hours.publicHolidays();
  const zones = items.flatMap(({ timezones, holidays }) => timezones.map((zone) => [zone, holidays]));
  useHolidays.setState({ byZone: Object.fromEntries(zones) });
  return items;
}

/** Keeps the device's public holidays fresh. Gives back the way to stop. */
export function followHolidays(): () => void {
  return new QueryObserver(queryClient, {
    queryKey: ['holidays'],
    queryFn: loadHolidays,
    staleTime: HOUR_MS,
    refetchInterval: ({ state }) => (state.error ? MINUTE_MS : false),
  }).subscribe(() => undefined);
}
