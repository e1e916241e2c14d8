import { LIMITS } from '@winery-guide/schemas';
import type { Entry } from './entry';
import type { Hit } from './point-index';

export type Row = Entry | Hit<Entry>;

/** Joins each winery's ready JSON; building it afresh would be most of a search's cost. */
export function pageJson(
  rows: Row[],
  limit: number,
  cursorAfter: (row: Row) => string,
  now: number,
  openAt: number,
): Buffer {
  const parts: Buffer[] = [Buffer.from('{"items":[')];
  let bytes = 0;
  for (const [index, row] of rows.entries()) {
    const [entry, km] = 'km' in row ? [row.place, Math.round(row.km * 1e6) / 1e6] : [row, null];
    const listing = entry.listing(now, openAt);
    bytes += listing.length;
    const more = index + 1 < rows.length;
    const full = index + 1 === limit || bytes >= LIMITS.pageBytes;
    parts.push(listing, Buffer.from(`,"distanceKm":${km}}${more && !full ? ',' : ''}`));
    if (more && full) return Buffer.concat([...parts, Buffer.from(`],"nextCursor":"${cursorAfter(row)}"}`)]);
  }
  return Buffer.concat([...parts, Buffer.from(']}')]);
}
