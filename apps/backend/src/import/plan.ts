import type { ListRow } from '@winery-guide/schemas';
import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';
import { inBatches } from '../database/batches';
import { timezoneAt } from '../geocoding';
import { shortened } from '../quoted';
import { importKeyOf } from './identity';
import type { KnownWinery } from './known';
import { listingOf, type Listing } from './listing';
import type { Atlas } from './pin';
import { placeRows } from './place-rows';
import type { Progress } from './progress';
import type { Addition, Update } from './save';
import type { Row, Sheet } from './sheet';
import { marksOf, PROFILE_PARTS } from './update/marks';
import { mergeRooms } from './update/rooms';
import type { StoredWinery } from './update/stored';
import { findSuccessors } from './update/successors';
import { mergeWinery } from './update/winery';

export interface Plan {
  additions: Addition[];
  updates: Update[];
  rows: ListRow[];
}

export interface Guide extends Atlas {
  known: KnownWinery[];
  load(ids: string[]): Promise<Map<string, StoredWinery>>;
}

const LONGEST_LABEL = 80;

function leftOut({ line, cells }: Row, outcome: 'skipped' | 'deleted', text: string): ListRow {
  const [name, town] = [
    shortened(cells.name ?? '', LONGEST_LABEL),
    shortened(cells.town ?? '', LONGEST_LABEL),
  ];
  return { line, name, town, outcome, hours: [], approximate: false, remarks: [{ topic: 'skipped', text }] };
}

function additionOf({ entry, list, profile, rooms, remark }: Listing, timezone: string): Addition {
  const { description = '', address = '', town = '', postalCode = '', tags = [], status } = profile;
  const { lat, lng, approximate } = entry.pin;
  // An exported winery keeps its id, so that links to it outlive a move to another server.
  const id = entry.row.reference?.wineryId ?? randomUUID();
  const winery = {
    ...profile,
    id,
    description,
    address,
    town,
    postalCode,
    tags,
    lat,
    lng,
    approximate,
    timezone,
  };
  if (entry.row.hours.access === 'none' && status) remark('draft', 'no tastings, so it stays a draft');
  const { added, baseline } = mergeRooms(rooms, undefined, list);
  const baselines = { [list]: { ...baseline, [id]: marksOf(winery, PROFILE_PARTS) } };
  return { ...winery, importKey: importKeyOf(entry.identity), rooms: added, baselines };
}

/** Without `update`, the row is only told apart from one that would change nothing. */
function updateOf(listing: Listing, stored: StoredWinery, update: boolean): Update | undefined {
  const { entry, report } = listing;
  const changes = mergeWinery(listing, stored);
  report.outcome = changes.isChanged ? (update ? 'updated' : 'differs') : 'unchanged';
  report.approximate = changes.profile.merged.approximate;
  if (!update) report.remarks = report.remarks.filter(({ topic }) => topic === 'changed');
  else if (changes.staysDraft && changes.profile.changed.has('status'))
    listing.remark('draft', 'no tastings, so it becomes a draft');
  if (entry.doubled) listing.remark('cell', 'is in the guide twice; delete one in the admin console');
  const isNews = !entry.row.reference && !isDeepStrictEqual(changes.baselines, stored.baselines);
  if (!update || !(changes.isChanged || isNews)) return undefined;
  return {
    ...changes,
    importKey: entry.known?.imported && !entry.row.reference ? importKeyOf(entry.identity) : undefined,
  };
}

/** Works out what a sheet would add to a guide and, with `update`, change in it. Nothing is written. */
export async function planImport(
  sheet: Sheet,
  guide: Guide,
  update: boolean,
  progress: Progress,
): Promise<Plan> {
  const { entries, skipped } = await placeRows(sheet.rows, guide.known, guide, progress);
  if (update) findSuccessors(entries, guide.known);
  const plan: Plan = {
    additions: [],
    updates: [],
    rows: skipped.map(({ row, cause }) => leftOut(row, 'skipped', cause)),
  };

  let checked = 0;
  for (const batch of inBatches(entries)) {
    const wineries = await guide.load(batch.flatMap(({ known }) => known?.id ?? []));
    for (const entry of batch) {
      const stored = entry.known && wineries.get(entry.known.id);
      if (entry.known && !stored) {
        plan.rows.push(leftOut(entry.row, 'deleted', 'was deleted from the guide, and stays deleted'));
        continue;
      }
      const timezone = stored?.timezone ?? timezoneAt(entry.pin);
      const listing = listingOf(entry, sheet.key, timezone);
      const changes = stored && updateOf(listing, stored, update);
      if (changes) plan.updates.push(changes);
      if (!stored) plan.additions.push(additionOf(listing, timezone));
      plan.rows.push(listing.report);
    }
    progress('Checking', (checked += batch.length), entries.length);
  }
  plan.rows.sort((a, b) => a.line - b.line);
  return plan;
}
