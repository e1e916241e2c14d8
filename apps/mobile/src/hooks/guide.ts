import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { HOUR_MS } from '@winery-guide/rules';
import { UNNAMED_GUIDE, type Guide, type GuideInput } from '@winery-guide/schemas';
import { page } from '@/lib/device/page';
import { storedQuery } from '@/lib/stored-query';
import { api } from '@/stores/api';
import { CONSOLE } from './console';

const loadGuide = (): Promise<Guide> => api().guide.get();
const stored = {
  ...storedQuery(['guide'], loadGuide),
  staleTime: HOUR_MS,
  refetchInterval: HOUR_MS,
  retryOnMount: false,
};

/** The guide's name and contact address, without waiting: the latest that the device knows. */
export function useGuide(): Guide {
  return useQuery(stored).data ?? { ...UNNAMED_GUIDE, name: page.guideName() ?? UNNAMED_GUIDE.name };
}

/** Never the device's copy, which a form would save over a newer one. */
export function useGuideToEdit(): UseQueryResult<Guide> {
  return useQuery({ queryKey: [...CONSOLE, 'guide'], queryFn: loadGuide, gcTime: 0 });
}

export const saveGuide = (guide: GuideInput): Promise<Guide> => api().guide.update(guide);
