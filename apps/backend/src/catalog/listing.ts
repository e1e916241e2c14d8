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
  matches?: ReadonlyMap<string, unknown>;
  filter?: (entry: Entry) => boolean;
}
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
    filter: (entry) => (!matches || matches.has(entry.id)) && passesFilters(entry.winery, query, now, openAt),
  };
}

/** Joins each winery's ready JSON; building it afresh would be most of a search's cost. */
function pageJson(rows: Row[], nextCursor: string | undefined, now: number, openAt: number): Buffer {
  const items = rows.flatMap((row, index) => {
    const [entry, km] = 'km' in row ? [row.place, Math.round(row.km * 1e6) / 1e6] : [row, null];
    return [entry.listing(now, openAt), Buffer.from(`,"distanceKm":${km}}${rows[index + 1] ? ',' : ''}`)];
  });
  const closing = nextCursor ? `],"nextCursor":"${nextCursor}"}` : ']}';
  return Buffer.concat([Buffer.from('{"items":['), ...items, Buffer.from(closing)]);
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
  const nextCursor = rows.length > limit ? cursorAfter(rows[limit - 1]!) : undefined;
  return pageJson(rows.slice(0, limit), nextCursor, now, openAt);
}
