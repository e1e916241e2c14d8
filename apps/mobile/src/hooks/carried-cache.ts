import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  LIMITS,
  type Point,
  type Schedule,
  type TrailListing,
  type WineryDetail,
  type WinerySummary,
} from '@winery-guide/schemas';
import { bare, type StoredTrails } from '@/lib/bare-trails';
import { cacheShelf } from '@/lib/device/cache-shelf';
import { knowledgeFrom, type Answer } from '@/lib/knowledge';
import { writePages, type StoredKey, type StoredPage } from '@/lib/stored-pages';
import { absorb, nextStamp, saveWineries, useKnowledge } from '@/stores/known-wineries';
import { splitDetail } from './winery-page';

// Release 0.1.0 kept each reply whole, with its own copies of wineries.
const OLD_PREFIX = 'v1/';

type OldPage = StoredPage & { key: StoredKey };

interface OldList {
  around: Point;
  items: WinerySummary[];
  complete: boolean;
}

interface OldPins {
  items: (Pick<WinerySummary, 'id' | 'name' | 'town' | 'lat' | 'lng' | 'timezone'> & { schedule: number })[];
  schedules: Schedule[][];
}

const UNTOLD: Omit<WinerySummary, keyof OldPins['items'][number] | 'rooms'> = {
  address: '',
  postalCode: '',
  // A pin that may not mark the door is not driven to.
  approximate: true,
  status: 'published',
  tags: [],
  wineNames: [],
  wineTypes: [],
  hasFood: false,
  eventTimes: [],
};

const knownAs = (id: string): WinerySummary | null | undefined =>
  useKnowledge.getState().sightings.get(id)?.winery;

function fromPins({ items, schedules }: OldPins): WinerySummary[] {
  return items.map(({ schedule, ...pin }) => {
    const hours = schedules[schedule] ?? [];
    const named = knownAs(pin.id)?.rooms;
    const rooms = hours.map((room, index) => ({
      ...{ id: `${pin.id}/${index}`, wineryId: pin.id, name: 'Tasting room', currency: 'USD', updatedAt: '' },
      ...(named?.length === hours.length && { ...named[index], seasons: null }),
      ...room,
    }));
    return { ...UNTOLD, ...knownAs(pin.id), ...pin, rooms };
  });
}

/** What an old page says of wineries, and what is left of it to store. */
function takenApart({ key, savedAt, data }: OldPage): Answer & { rest?: unknown } {
  switch (key[0]) {
    case 'favourites':
      return { wineries: data as WinerySummary[], personal: true };
    case 'nearby': {
      const { around, items, complete } = data as OldList;
      return { wineries: items, covers: complete ? { around, km: LIMITS.nearbyKm } : undefined };
    }
    case 'pins':
      return { wineries: fromPins(data as OldPins), covers: 'guide' };
    case 'winery': {
      const { summary, page } = splitDetail(data as WineryDetail);
      return { wineries: [summary], rest: page };
    }
    case 'trail':
    case 'trails': {
      const trails = [data as TrailListing | TrailListing[]].flat();
      const rest: StoredTrails = { turn: savedAt, trails: trails.map(bare) };
      return { wineries: trails.flatMap(({ stops }) => stops.map(({ winery }) => winery)), rest };
    }
    default:
      return { wineries: [], rest: data };
  }
}

async function readFavourites(): Promise<OldPage | undefined> {
  const { wineries, loadedAt } = JSON.parse((await AsyncStorage.getItem('favourites')) ?? '{}').state ?? {};
  return wineries && { key: ['favourites'], savedAt: loadedAt, data: wineries };
}

async function readOldPage(name: string): Promise<OldPage | undefined> {
  const page = await cacheShelf.read<StoredPage>(name);
  return page && { ...page, key: name.split('/').slice(1, -1).map(decodeURIComponent) };
}

/** Moves what release 0.1.0 cached into the one copy of each winery. Must run before the favourites are loaded. */
export async function carryCacheOver(): Promise<void> {
  const names = await cacheShelf.keys(OLD_PREFIX);
  const reads = await Promise.allSettled([readFavourites(), ...names.map(readOldPage)]);
  const old = reads.flatMap((read) => (read.status === 'fulfilled' && read.value) || []);
  if (old.length === 0) return;

  const pages: [StoredKey, StoredPage][] = [];
  // Oldest first, so that a newer copy which lacks a field, as lists lacked phone numbers, keeps an older one's.
  for (const page of old.sort((a, b) => a.savedAt - b.savedAt)) {
    const { key, savedAt } = page;
    const { rest, ...answer } = takenApart(page);
    const wineries = answer.wineries.map((winery) => ({ ...UNTOLD, ...knownAs(winery.id), ...winery }));
    absorb(knowledgeFrom(nextStamp(savedAt), { ...answer, wineries }));
    if (rest !== undefined) pages.unshift([key, { savedAt, data: rest }]);
  }
  await writePages(pages);
  await saveWineries();
  await cacheShelf.removeAll(OLD_PREFIX);
}
