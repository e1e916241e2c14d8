import { createStore, delMany, entries, get, set } from 'idb-keyval';
import type { GroundTile } from './sources';

export const MOST_BYTES = 40_000_000;
/** What the browser spends on an entry, though its tile be empty. */
const BYTES_AN_ENTRY = 1000;

export interface KeptTile {
  /** A blob, so that listing the shelf reads no tile. */
  data: Blob;
  version?: string;
  keptAt: number;
}

const shelf = createStore('map-ground', 'tiles');

// Without the version, so that a new region's tile takes the old one's place.
const keyOf = ({ place, version }: GroundTile): string => `${version ? 'region' : 'basemap'}/${place}`;

/** A browser that allows no storage has none. */
export async function keptTile(tile: GroundTile): Promise<KeptTile | undefined> {
  try {
    return await get<KeptTile>(keyOf(tile), shelf);
  } catch {
    return undefined;
  }
}

export async function shelve(tile: GroundTile, bytes: ArrayBuffer): Promise<KeptTile> {
  const kept = { data: new Blob([bytes]), version: tile.version, keptAt: Date.now() };
  await set(keyOf(tile), kept, shelf);
  return kept;
}

/** Drops the tiles that were kept longest ago, down to `MOST_BYTES`. */
export async function trimShelf(): Promise<void> {
  const newestFirst = (await entries<string, KeptTile>(shelf)).sort(([, a], [, b]) => b.keptAt - a.keptAt);
  let bytes = 0;
  const beyond = newestFirst.filter(([, { data }]) => (bytes += data.size + BYTES_AN_ENTRY) > MOST_BYTES);
  await delMany(
    beyond.map(([key]) => key),
    shelf,
  );
}
