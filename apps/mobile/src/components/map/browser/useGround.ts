import { encodeLine, decodeLine } from '@winery-guide/rules';
import type { TileIndex } from '@winery-guide/schemas';
import { useEffect, useMemo, useRef, useState } from 'react';
import { cacheShelf } from '@/lib/device/cache-shelf';
import type { GuideMapProps } from '../types';
import type { Engine } from './engine';
import { tilesUnder } from './tiles-under';

const INDEX_KEY = 'tile-index';

/** The map stands without its streets or its storage, and both are tried again when the network returns. */
const goWithout = (): undefined => undefined;

async function fetchIndex(signal: AbortSignal): Promise<TileIndex> {
  const reply = await fetch('/api/tiles', { signal });
  if (!reply.ok) throw new Error(`The tiles' index was answered with ${reply.status}.`);
  return reply.json();
}

/** Where the guide has streets: as the device last knew, and then as the server says. */
export function useTileIndex(online: boolean): TileIndex | undefined {
  const [index, setIndex] = useState<TileIndex>();
  useEffect(() => {
    const stop = new AbortController();
    const recall = async (): Promise<void> => {
      const stored = await cacheShelf.read<TileIndex>(INDEX_KEY);
      setIndex((fresh) => fresh ?? stored);
    };
    const renew = async (): Promise<void> => {
      const fresh = await fetchIndex(stop.signal);
      setIndex((known) => (known?.version === fresh.version ? known : fresh));
      await cacheShelf.write(INDEX_KEY, fresh);
    };
    Promise.all([recall(), renew()]).catch(goWithout);
    return () => stop.abort();
  }, [online]);
  return index;
}

/** Stores the ground under a map's stops and their roads. That goes on after the map is closed. */
export function useKeptGround(
  { keepTiles }: Engine,
  index: TileIndex | undefined,
  { markers, lines }: GuideMapProps,
  online: boolean,
): void {
  // As text, so that markers that are merely made anew start nothing.
  const route = useMemo(
    () => encodeLine([...markers.filter(({ kind }) => kind === 'stop'), ...(lines?.flat() ?? [])]),
    [markers, lines],
  );
  const keeping = useRef<AbortController>(undefined);
  useEffect(() => {
    if (!route || !online) return;
    keeping.current?.abort();
    keeping.current = new AbortController();
    const tiles = tilesUnder(decodeLine(route), index, { width: innerWidth, height: innerHeight });
    keepTiles(tiles, keeping.current.signal).catch(goWithout);
  }, [keepTiles, index, route, online]);
}
