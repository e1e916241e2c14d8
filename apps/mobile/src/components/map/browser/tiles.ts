import { DAY_MS } from '@winery-guide/rules';
import { PMTiles } from 'pmtiles';
import type { GroundTile } from './sources';
import { keptTile, MOST_BYTES, shelve, trimShelf, type KeptTile } from './tile-shelf';

const ARCHIVE_URL = '/basemap.pmtiles';
const MOST_BYTES_A_ROUTE = MOST_BYTES / 2;

let basemap = new PMTiles(ARCHIVE_URL);

async function fromBasemap(place: string, signal: AbortSignal): Promise<ArrayBuffer> {
  const [z, x, y] = place.split('/').map(Number) as [number, number, number];
  try {
    return (await basemap.getZxy(z, x, y, signal))?.data ?? new ArrayBuffer(0);
  } catch (fault) {
    // An archive remembers a failed read of its directory, so a fresh one takes its place.
    if (!signal.aborted) basemap = new PMTiles(ARCHIVE_URL);
    throw fault;
  }
}

async function download({ place, version }: GroundTile, signal: AbortSignal): Promise<ArrayBuffer> {
  if (!version) return fromBasemap(place, signal);
  const reply = await fetch(`/api/tiles/${place}?version=${version}`, { signal });
  if (!reply.ok) throw new Error(`Tile ${place} was answered with ${reply.status}.`);
  return reply.arrayBuffer();
}

/** The device's copy if it is of the present regions, or else the server's, or else any. */
export async function loadTile(tile: GroundTile, signal: AbortSignal): Promise<ArrayBuffer> {
  const kept = await keptTile(tile);
  if (!kept) return download(tile, signal);
  if (kept.version === tile.version) return kept.data.arrayBuffer();
  return download(tile, signal).catch(() => kept.data.arrayBuffer());
}

async function keepTile(tile: GroundTile, signal: AbortSignal): Promise<KeptTile> {
  const kept = await keptTile(tile);
  const isFresh = kept && kept.version === tile.version && Date.now() - kept.keptAt < DAY_MS;
  return isFresh ? kept : shelve(tile, await download(tile, signal));
}

/** Stores tiles one at a time, which leaves a weak signal to whatever the visitor does next. */
export async function keepTiles(tiles: readonly GroundTile[], signal: AbortSignal): Promise<void> {
  let bytes = 0;
  try {
    for (const tile of tiles) {
      signal.throwIfAborted();
      if (bytes < MOST_BYTES_A_ROUTE) bytes += (await keepTile(tile, signal)).data.size;
    }
  } finally {
    await trimShelf();
  }
}
