import { distanceKm } from '@winery-guide/rules';
import type { Point, WinerySummary } from '@winery-guide/schemas';
import type { Knowledge, Sighting } from './knowledge';
import { withinRoom } from './within-room';

/** An id with its stamps, as stored. */
const STAMPS_LENGTH = 130;
const lengths = new WeakMap<WinerySummary, number>();

function storedLength({ winery }: Sighting): number {
  if (winery && !lengths.has(winery)) lengths.set(winery, JSON.stringify(winery).length);
  return STAMPS_LENGTH + (winery ? lengths.get(winery)! : 0);
}

interface Wishes {
  /** In characters of JSON. */
  room: number;
  /** The visitor's own choices. */
  held: ReadonlySet<string>;
  origin: Point | null;
}

/** As much as fits: the visitor's own wineries, then the most lately wanted, then the nearest. */
export function worthKeeping({ sightings, surveys }: Knowledge, { room, held, origin }: Wishes): Knowledge {
  const ranked = Array.from(sightings, ([id, sighting]) => ({
    id,
    sighting,
    wanted: held.has(id) ? Number.MAX_SAFE_INTEGER : sighting.wantedTurn,
    km: origin && sighting.winery ? distanceKm(origin, sighting.winery) : 0,
  })).sort((a, b) => b.wanted - a.wanted || a.km - b.km);
  const kept = withinRoom(ranked, room, ({ sighting }) => storedLength(sighting));
  const firstLost = ranked[kept.length];
  return {
    sightings: new Map(kept.map(({ id, sighting }) => [id, sighting])),
    // A survey that may have lost a winery no longer names them all.
    surveys: firstLost ? surveys.filter(({ area, turn }) => area && turn > firstLost.wanted) : surveys,
  };
}
