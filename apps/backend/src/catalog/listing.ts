import { passesFilters } from '@winery-guide/rules';
import { LIMITS, type Point, type WineryQuery } from '@winery-guide/schemas';
import { invalid } from '../refusal';
import type { Entry } from './entry';
import { byDistance, cursorAfter, distanceCursor, indexAfter, nameCursor } from './ordering';
import { measure, type Hit } from './point-index';
import type { PublishedWineries } from './published';
import { MOST_KM_BYTES, writeKm } from './write-km';

const OPENING_BRACKET = '{"items":[';
const END_BYTES = MOST_KM_BYTES + '},'.length;
/** Up to this many search matches, sorting them beats walking outwards until a page is full. */
const FEW_MATCHES = 500;

interface Narrowing {
  matches?: ReadonlyMap<string, unknown>;
  filter?: (entry: Entry) => boolean;
}
type Allocate = (leastBytes: number) => Buffer;
type Row = Entry | Hit<Entry>;

function nearby(
  wineries: PublishedWineries,
  from: Point,
  { cursor }: WineryQuery,
  count: number,
  { matches, filter }: Narrowing,
): Row[] {
  const after = cursor ? distanceCursor(cursor) : undefined;
  const accepts = (hit: Hit<Entry>): boolean =>
    (!after || byDistance(hit, after) > 0) && (!filter || filter(hit.place));
  if (matches && matches.size <= FEW_MATCHES) {
    const hits = Array.from(matches.keys(), (id) => measure(from, wineries.get(id)!));
    return hits.filter(accepts).sort(byDistance).slice(0, count);
  }
  return wineries.points.nearest(
    from,
    count,
    matches ? Infinity : LIMITS.nearbyKm,
    after || filter ? accepts : undefined,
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

function narrowingOf(
  wineries: PublishedWineries,
  query: WineryQuery,
  now: number,
  openAt: number,
): Narrowing {
  if (!query.q && !query.openNow && !query.hasFood && !query.eventsThisMonth) return {};
  const matches = query.q ? wineries.matching(query.q) : undefined;
  return {
    matches,
    filter: (entry) => (!matches || matches.has(entry.id)) && passesFilters(entry, query, now, openAt),
  };
}

/** Copies each winery's ready bytes into one buffer; building this JSON afresh would be most of the cost. */
function pageJson(
  rows: Row[],
  nextCursor: string | undefined,
  now: number,
  openAt: number,
  allocate: Allocate,
): Buffer {
  const listings = rows.map((row) => ('km' in row ? row.place : row).listing(now, openAt));
  const closing = nextCursor ? `],"nextCursor":"${nextCursor}"}` : ']}';
  const room = listings.reduce((sum, { length }) => sum + length + END_BYTES, 0);
  const page = allocate(OPENING_BRACKET.length + room + closing.length);

  let size = page.write(OPENING_BRACKET, 'latin1');
  for (let index = 0; index < rows.length; index++) {
    const [row, listing] = [rows[index]!, listings[index]!];
    if (index > 0) page[size++] = ','.charCodeAt(0);
    page.set(listing, size);
    size += listing.length;
    size = 'km' in row ? writeKm(page, size, row.km) : size + page.write('null', size, 'latin1');
    page[size++] = '}'.charCodeAt(0);
  }
  return page.subarray(0, size + page.write(closing, size, 'latin1'));
}

/** The answer to `GET /wineries`, as JSON. */
export function listWineries(
  wineries: PublishedWineries,
  query: WineryQuery,
  now: number,
  allocate: Allocate = Buffer.allocUnsafe,
): Buffer {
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
  const nextCursor = rows.length > limit ? cursorAfter(rows[limit - 1]!) : undefined;
  return pageJson(rows.slice(0, limit), nextCursor, now, openAt, allocate);
}
