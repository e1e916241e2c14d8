import type { RecordRow, WineryRow } from '../../database/tables';
import { oneLine } from '../files/cell-text';
import { identityInKey } from '../identity';
import { marksOf, PROFILE_PARTS, ROOM_PARTS, type Baselines } from './marks';

/** Stands for whichever lists release 0.1.0 imported. */
export const FIRST_RELEASE = '0.1.0';

export type OldWinery = WineryRow & { importKey: string; revision: number };

/** An import stamps its rows in one loop, far faster than this. */
const ONE_MOMENT_MS = 50;

/** That importer wrote a room's fields in this order, and the API in another. */
const isAsImported = ({ fields }: RecordRow): boolean =>
  fields.startsWith('{"name":"Tasting room","currency":');

/** The wineries whose `updatedAt` is still their import's, since an edit would have set it apart from the rest. */
function neverEdited(wineries: OldWinery[], rooms: RecordRow[]): Set<string> {
  const stamps = [
    ...wineries,
    ...rooms.filter(isAsImported).map((room) => ({ ...room, revision: undefined })),
  ]
    .map(({ id, updatedAt, revision }) => ({ id, at: Date.parse(updatedAt), revision }))
    .sort((a, b) => a.at - b.at);
  const together = stamps.filter(({ at, revision }, index) =>
    [stamps[index - 1], stamps[index + 1]].some(
      (other) =>
        other &&
        (other.at === at ||
          (Math.abs(other.at - at) < ONE_MOMENT_MS && (other.revision ?? revision) === revision)),
    ),
  );
  return new Set(together.map(({ id }) => id));
}

/** That release kept only a row's name and place. This works out what else of a winery is still as imported. */
export function baselinesOfFirstRelease(wineries: OldWinery[], rooms: RecordRow[]): Map<string, Baselines> {
  const unedited = neverEdited(wineries, rooms);
  const all = new Map<string, Baselines>();
  for (const winery of wineries) {
    const row = identityInKey(winery.importKey);
    if (!row) continue;
    const rest = unedited.has(winery.id) && { ...winery, tags: JSON.parse(winery.tags), status: undefined };
    const profile = { ...rest, ...row, address: oneLine(row.address, ', ') };
    all.set(winery.id, { [FIRST_RELEASE]: { [winery.id]: marksOf(profile, PROFILE_PARTS) } });
  }
  for (const room of rooms) {
    const baseline = all.get(room.wineryId)?.[FIRST_RELEASE];
    if (baseline && isAsImported(room)) baseline[room.id] = marksOf(JSON.parse(room.fields), ROOM_PARTS);
  }
  return all;
}
