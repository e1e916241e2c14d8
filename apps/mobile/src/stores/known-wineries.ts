import type { WinerySummary } from '@winery-guide/schemas';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { cacheShelf } from '@/lib/device/cache-shelf';
import {
  knowledgeFrom,
  merged,
  type Answer,
  type Knowledge,
  type Sighting,
  type Stamp,
  type Survey,
} from '@/lib/knowledge';
import { inTurn } from '@/lib/stored-pages';
import { worthKeeping } from '@/lib/worth-keeping';
import { dayWineryIds } from './days';
import { useFavouriteStore } from './favourites';
import { persistedStore } from './persisted';
import { usePlace } from './place';

const WINERIES_KEY = 'wineries/';
/** Characters of JSON: over 2,000 wineries. All of it is read at start-up. */
const ROOM = 4_000_000;

interface KnownWineries extends Knowledge {
  /** Those still in the guide. The same array until one of them changes. */
  wineries: readonly WinerySummary[];
}

interface Stored {
  sightings: [string, Sighting][];
  surveys: readonly Survey[];
}

/** The device's one copy of each winery. Lists, pins, trails, favourites, days and search all read it. */
export const useKnowledge = create<KnownWineries>(() => ({
  sightings: new Map(),
  surveys: [],
  wineries: [],
}));

export const useTurns = persistedStore('turns', { last: 0 });

let saved: Knowledge = useKnowledge.getState();

/** To be taken just before the server is asked. */
export function nextStamp(at = Date.now()): Stamp {
  // Following the clock where it can lets a browser's tabs compare their turns.
  const turn = Math.max(at, useTurns.getState().last + 1);
  useTurns.setState({ last: turn });
  return { at, turn };
}

function setKnowledge({ sightings, surveys }: Knowledge): void {
  const wineries = [...sightings.values()].flatMap(({ winery }) => winery ?? []);
  useKnowledge.setState((known) => ({
    sightings,
    surveys,
    wineries: shallow(wineries, known.wineries) ? known.wineries : wineries,
  }));
}

export function absorb(heard: Knowledge): void {
  setKnowledge(merged(useKnowledge.getState(), heard));
}

export function saveWineries(): Promise<void> {
  return inTurn(async () => {
    const held = new Set([...(useFavouriteStore.getState().ids ?? []), ...dayWineryIds()]);
    const kept = worthKeeping(useKnowledge.getState(), {
      room: ROOM,
      held,
      origin: usePlace.getState().origin,
    });
    await cacheShelf.write(WINERIES_KEY, { ...kept, sightings: [...kept.sightings] } satisfies Stored);
    saved = kept;
  });
}

/** Takes in a reply of the server, and keeps it. */
export function learn(stamp: Stamp, answer: Answer): void {
  const heard = knowledgeFrom(stamp, answer);
  absorb(heard);
  // Most searches and winery screens only confirm what is stored, which is not worth writing it all again.
  const { sightings } = useKnowledge.getState();
  const isNews = (id: string): boolean => sightings.get(id)?.winery !== saved.sightings.get(id)?.winery;
  if (answer.covers || [...heard.sightings.keys()].some(isNews)) void saveWineries();
}

/** Takes in what is stored. False if nothing is. */
export async function restoreWineries(): Promise<boolean> {
  const [stored] = await Promise.all([
    cacheShelf.read<Stored>(WINERIES_KEY).catch(() => undefined),
    useTurns.persist.rehydrate(),
  ]);
  if (stored) absorb((saved = { ...stored, sightings: new Map(stored.sightings) }));
  return stored !== undefined;
}

// Signing out empties the favourites.
useFavouriteStore.subscribe(({ ids }, before) => {
  if (ids || !before.ids) return;
  const { sightings, surveys } = useKnowledge.getState();
  setKnowledge({ sightings: new Map([...sightings].filter(([, { personal }]) => !personal)), surveys });
  void saveWineries();
});
