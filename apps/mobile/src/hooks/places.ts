import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { placesOf, suggesterOf } from '@winery-guide/rules';
import { LONGEST_PLACE_NAME, type GeocodeResult, type PlaceSuggestion } from '@winery-guide/schemas';
import { useMemo } from 'react';
import { api } from '@/stores/api';
import { useOnline } from '@/stores/connectivity';
import { useDebounced } from './debounced';
import { useKnownWineries } from './wineries';

export const findPlace = (typed: string): Promise<GeocodeResult> => api().places.geocode(typed);

function useServerSuggestions(typed: string): UseQueryResult<PlaceSuggestion[]> {
  return useQuery({
    queryKey: ['places', typed],
    queryFn: async () => (await api().places.suggest(typed.slice(0, LONGEST_PLACE_NAME))).items,
    enabled: useOnline(),
    placeholderData: keepPreviousData,
  });
}

/** The server's suggestions. Until they come, those of its last ones that still fit, or else the device's own. */
export function usePlaceSuggestions(text: string): PlaceSuggestion[] {
  const typed = text.trim();
  const paused = useDebounced(typed);
  const { data, isPlaceholderData } = useServerSuggestions(paused);
  const online = useOnline();
  const wineries = useKnownWineries();
  const onDevice = useMemo(() => suggesterOf(placesOf(wineries)), [wineries]);

  if (data && typed === paused && !isPlaceholderData) return data;
  const stillFitting = online && typed && data ? suggesterOf(data)(typed) : [];
  return stillFitting.length > 0 ? stillFitting : onDevice(typed);
}

/** The towns that a winery's staff may mean. */
export function useTownsLike(typed: string): PlaceSuggestion[] {
  return useServerSuggestions(typed).data?.filter(({ kind }) => kind === 'town') ?? [];
}
