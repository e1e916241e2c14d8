import { localDate } from '@winery-guide/rules';
import { SECTIONS, type Section, type WineryDetail } from '@winery-guide/schemas';
import { useLocalSearchParams } from 'expo-router';
import type { SectionContext } from '@/components/form/fields/sections';
import { useNow, useReader } from '@/stores/clock';

/** Stands in a record's address for one that is yet to be made. */
export const NEW_RECORD = 'new';

export function useRouteSection(): Section | undefined {
  const { section } = useLocalSearchParams<{ section: string }>();
  return SECTIONS.find((known) => known === section);
}

export function useSectionContext(winery: WineryDetail): SectionContext {
  const now = useNow();
  return { winery, now, today: localDate(winery.timezone, now), reader: useReader() };
}
