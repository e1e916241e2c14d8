import type { Place, Point } from '@winery-guide/schemas';
import { POSITION_TIME_LIMIT_MS, readPosition, type PositionFault } from '@/lib/device/position';
import { persistedStore } from './persisted';

/** Where distances are measured from: the device's last position, or a place with a label that was typed. */
export interface Origin extends Point {
  label?: string;
}

interface PlaceState {
  origin: Origin | null;
  /** Other places of the name that was typed. */
  namesakes: Place[];
  search: 'idle' | 'locating' | 'found' | PositionFault;
}

export const usePlace = persistedStore<PlaceState>(
  'place',
  { origin: null, namesakes: [], search: 'idle' },
  ({ origin }) => ({ origin }),
);

let latestRequest = 0;

export function choosePlace({ lat, lng, label }: Required<Origin>, namesakes: Place[] = []): void {
  latestRequest++;
  usePlace.setState({ origin: { lat, lng, label }, namesakes, search: 'idle' });
}

/** Gives up waiting at the time limit, but still takes a late position unless a place was chosen meanwhile. */
export async function locateDevice(): Promise<void> {
  const request = ++latestRequest;
  const report = (state: Partial<PlaceState>): void => {
    if (request === latestRequest) usePlace.setState(state);
  };
  report({ search: 'locating' });
  const limit = setTimeout(() => report({ search: 'unavailable' }), POSITION_TIME_LIMIT_MS);
  const position = await readPosition();
  clearTimeout(limit);
  report(
    typeof position === 'string'
      ? { search: position }
      : { origin: position, namesakes: [], search: 'found' },
  );
}

/** Keeps up with a visitor on the move. A typed place stays, and a refusal is not asked about again. */
export function followDevice(): void {
  const { origin, search } = usePlace.getState();
  if (!origin?.label && search !== 'locating' && search !== 'denied') void locateDevice();
}

export function useOrigin(): Origin | null {
  return usePlace((place) => place.origin);
}
