import { useMemo } from 'react';
import { spreadStops, type Arrangement } from './spread';
import type { GuideMapProps } from './types';

export function useSpreadStops({ markers, line }: GuideMapProps, zoom: number): Arrangement {
  return useMemo(() => spreadStops(markers, line ?? [], zoom), [markers, line, zoom]);
}
