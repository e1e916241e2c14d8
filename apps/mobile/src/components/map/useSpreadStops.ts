import { useMemo } from 'react';
import { spreadStops, type Arrangement } from './spread';
import type { GuideMapProps } from './types';

export function useSpreadStops({ markers, lines }: GuideMapProps, zoom: number): Arrangement {
  return useMemo(
    () => spreadStops(markers, lines?.filter((line) => line.length > 1) ?? [], zoom),
    [markers, lines, zoom],
  );
}
