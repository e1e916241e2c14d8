import {
  asVisitorsSeeIt,
  manages,
  openingAt,
  openingJson,
  unhidden,
  type Caller,
  type WineryContent,
} from '@winery-guide/rules';
import type { WineryDetail } from '@winery-guide/schemas';
import type { Database } from '../database/tables';
import { loadWineries } from '../database/winery-content';
import { found, notFound } from '../refusal';

export function withOpening(winery: WineryContent, at: number): WineryDetail {
  const hours = { timezone: winery.timezone, rooms: unhidden(winery.rooms) };
  return { ...winery, opening: openingJson(openingAt(hours, at)) };
}

/** `at` moves only `opening`. */
export async function getWinery(
  db: Database,
  caller: Caller,
  id: string,
  at?: string,
): Promise<WineryDetail> {
  const now = Date.now();
  const winery = found((await loadWineries(db, [id])).get(id), 'Winery');
  const isKeeper = manages(caller, id);
  if (!isKeeper && winery.status !== 'published') throw notFound('Winery');
  return withOpening(isKeeper ? winery : asVisitorsSeeIt(winery, now), at ? Date.parse(at) : now);
}
