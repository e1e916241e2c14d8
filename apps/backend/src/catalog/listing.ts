import { passesFilters } from '@winery-guide/rules';
import { LIMITS, type Point, type WineryQuery } from '@winery-guide/schemas';
import { invalid } from '../refusal';
import type { Entry } from './entry';
import { byDistance, cursorAfter, distanceCursor, indexAfter, nameCursor } from './ordering';
import { measure, type Hit } from './point-index';
import type { PublishedWineries } from './published';

/** Up to this many search matches, sorting them beats walking outwards until a page is full. */
const FEW_MATCHES = 500;

interface Narrowing {
  matches?: ReadonlySet<string>;
  filter?: (entry: Entry) => boolean;
}
type Row = Entry | Hit<Entry>;

function nearby(
  wineries: PublishedWineries,
  from: Point,
  { cursor, withinKm = LIMITS.nearbyKm }: WineryQuery,
  count: number,
  { matches, filter }: Narrowing,
): Row[] {
  const after = cursor ? distanceCursor(cursor) : undefined;
  const accepts = (hit: Hit<Entry>): boolean =>
    (!after || byDistance(hit, after) > 0) && (!filter || filter(hit.place));
  if (matches && matches.size <= FEW_MATCHES) {
    const hits = Array.from(matches, (id) => measure(from, wineries.get(id)!));
    return hits.filter(accepts).sort(byDistance).slice(0, count);
  }
  return wineries.points.nearest(
    from,
    count,
    matches ? Infinity : withinKm,
    after || filter ? (entry) => accepts(measure(from, entry)) : undefined,
  );
}

function alphabetical(
  wineries: PublishedWineries,
  { cursor }: WineryQuery,
  count: number,
  { filter }: Narrowing,
): Row[] {
  const sorted = wineries.inNameOrder();
  const rows: Entry[] = [];
  let index = cursor ? indexAfter(sorted, nameCursor(cursor)) : 0;
  for (; index < sorted.length && rows.length < count; index++) {
    const entry = sorted[index]!;
    if (!filter || filter(entry)) rows.push(entry);
  }
  return rows;
}

function matchesOf(wineries: PublishedWineries, { q, ids }: WineryQuery): Narrowing['matches'] {
  const found = q ? new Set(wineries.matching(q).keys()) : undefined;
  return ids ? new Set(ids.split(',').filter((id) => wineries.get(id) && (found?.has(id) ?? true))) : found;
}

const isNarrowed = ({ q, ids, openNow, hasFood, eventsThisMonth }: WineryQuery): boolean =>
  Boolean(q || ids || openNow || hasFood || eventsThisMonth);

/** A first page of the usual size that is made of ready listings alone. */
export function isPlain(query: WineryQuery): boolean {
  return !isNarrowed(query) && !query.at && !query.cursor && (query.limit ?? 0) <= LIMITS.pageSize;
}

function narrowingOf(
  wineries: PublishedWineries,
  query: WineryQuery,
  now: number,
  openAt: number,
): Narrowing {
  if (!isNarrowed(query)) return {};
  const matches = matchesOf(wineries, query);
  return {
    matches,
    filter: (entry) => (!matches || matches.has(entry.id)) && passesFilters(entry.winery, query, now, openAt),
  };
}

/** Joins each winery's ready JSON; building it afresh would be most of a search's cost. */
function pageJson(rows: Row[], limit: number, now: number, openAt: number): Buffer {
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

/** The answer to `GET /wineries`, as JSON. */
export function listWineries(wineries: PublishedWineries, query: WineryQuery, now: number): Buffer {
  const { lat, lng, at, limit = LIMITS.pageSize } = query;
  if ((lat === undefined) !== (lng === undefined)) {
    throw invalid(lat === undefined ? 'lat' : 'lng', 'Give both lat and lng, or neither');
  }
  const openAt = at ? Date.parse(at) : now;
  const narrowing = narrowingOf(wineries, query, now, openAt);

  // One more than a page shows whether there is a next one.
  const rows =
    lat === undefined || lng === undefined
      ? alphabetical(wineries, query, limit + 1, narrowing)
      : nearby(wineries, { lat, lng }, query, limit + 1, narrowing);
  return pageJson(rows, limit, now, openAt);
}
