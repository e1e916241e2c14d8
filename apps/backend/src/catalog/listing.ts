import { passesFilters, SEARCH_RANK } from '@winery-guide/rules';
import { LIMITS, type Point, type WineryQuery } from '@winery-guide/schemas';
import { invalid } from '../refusal';
import type { Entry } from './entry';
import { byDistance, cursorAfter, distanceCursor, indexAfter, nameCursor } from './ordering';
import { pageJson, type Row } from './page';
import { measure, type Hit } from './point-index';
import type { PublishedWineries } from './published';

/** Up to this many search matches, sorting them beats walking outwards until a page is full. */
const FEW_MATCHES = 500;
/** Begins a cursor that stands among the wineries whose exact name was asked for. */
const AMONG_NAMED = 'named.';

interface Narrowing {
  matches?: ReadonlySet<string>;
  filter?: (entry: Entry) => boolean;
}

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

const isNarrowed = ({ q, ids, openNow, hasFood, eventsThisMonth }: WineryQuery): boolean =>
  Boolean(q || ids || openNow || hasFood || eventsThisMonth);

/** A first page of the usual size that is made of ready listings alone. */
export function isPlain(query: WineryQuery): boolean {
  return !isNarrowed(query) && !query.at && !query.cursor && (query.limit ?? 0) <= LIMITS.pageSize;
}

/** The wineries that `q` and `ids` leave, with those of exactly the name that was asked for apart. */
function matchesOf(
  wineries: PublishedWineries,
  { q, ids }: WineryQuery,
): { named: Set<string>; others?: Set<string> } {
  const [named, others] = [new Set<string>(), new Set<string>()];
  if (!q && !ids) return { named };
  const ranks = q ? wineries.matching(q) : undefined;
  for (const id of ids ? ids.split(',') : ranks!.keys()) {
    if (ranks ? ranks.has(id) : wineries.get(id))
      (ranks?.get(id) === SEARCH_RANK.exactName ? named : others).add(id);
  }
  return { named, others };
}

/** The answer to `GET /wineries`, as JSON. */
export function listWineries(wineries: PublishedWineries, query: WineryQuery, now: number): Buffer {
  const { lat, lng, at, cursor = AMONG_NAMED, limit = LIMITS.pageSize } = query;
  if ((lat === undefined) !== (lng === undefined)) {
    throw invalid(lat === undefined ? 'lat' : 'lng', 'Give both lat and lng, or neither');
  }
  const openAt = at ? Date.parse(at) : now;
  const passes = ({ winery }: Entry): boolean => passesFilters(winery, query, now, openAt);

  function rowsAmong(matches: Narrowing['matches'], after: string | undefined): Row[] {
    const filter = matches ? (entry: Entry) => matches.has(entry.id) && passes(entry) : passes;
    const narrowing = isNarrowed(query) ? { matches, filter } : {};
    // One more than a page shows whether there is a next one.
    return lat === undefined || lng === undefined
      ? alphabetical(wineries, { cursor: after }, limit + 1, narrowing)
      : nearby(wineries, { lat, lng }, { ...query, cursor: after }, limit + 1, narrowing);
  }

  const { named, others } = matchesOf(wineries, query);
  const pastNamed = !cursor.startsWith(AMONG_NAMED);
  const first = pastNamed || named.size === 0 ? [] : rowsAmong(named, cursor.slice(AMONG_NAMED.length));
  const rows = first.concat(rowsAmong(others, pastNamed ? cursor : undefined));
  return pageJson(
    rows,
    limit,
    (row) => (named.has(row.id) ? AMONG_NAMED : '') + cursorAfter(row),
    now,
    openAt,
  );
}
