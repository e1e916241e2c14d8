import type { Place, Point } from '@winery-guide/schemas';
import {
  POSITION_TIME_LIMIT_MS,
  readPosition,
  type PositionFault,
  type Prompts,
} from '@/lib/device/position';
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
async function locate(prompts: Prompts): Promise<void> {
  const request = ++latestRequest;
  const report = (state: Partial<PlaceState>): void => {
    if (request === latestRequest) usePlace.setState(state);
  };
  // An automatic read shows nothing until it has an outcome.
  if (prompts !== 'none') report({ search: 'locating' });
  const limit = setTimeout(() => report({ search: 'unavailable' }), POSITION_TIME_LIMIT_MS);
  const position = await readPosition(prompts);
  clearTimeout(limit);
  report(
    typeof position === 'string'
      ? { search: position }
      : { origin: position, namesakes: [], search: 'found' },
  );
}

/** For a visitor who asks to be located, and so may be asked for whatever that takes. */
export function locateDevice(): Promise<void> {
  return locate('any');
}

/** Keeps up with a visitor on the move. A typed place stays, and only the app's first read may ask for permission. */
export function followDevice(): void {
  const { origin, search } = usePlace.getState();
  if (!origin?.label && search !== 'locating') void locate(search === 'idle' ? 'unanswered' : 'none');
}

export function useOrigin(): Origin | null {
  return usePlace((place) => place.origin);
}
