import { distanceKm, readStreet, streetsDiffer } from '@winery-guide/rules';
import { EMAIL } from '../contact';
import { isPoBoxAlone } from '../identity';
import type { Listing } from '../listing';
import { ADDRESS_PARTS } from '../pin';
import { FIRST_RELEASE } from './first-release';
import { markOf, type Baselines, type Marks } from './marks';
import { Merge } from './merge';
import { misreadProfiles } from './misread';
import { mergeRooms, type RoomChanges } from './rooms';
import type { StoredWinery } from './stored';

export interface WineryChanges {
  profile: Merge<StoredWinery>;
  rooms: RoomChanges;
  baselines: Baselines;
  staysDraft: boolean;
  /** Whether the winery itself changes, and not only what is remembered of the list. */
  isChanged: boolean;
}

const TEXT_PARTS = ['name', 'description', 'tags', 'phone', 'website', 'email'] as const;
/** A pin that moves this far takes the name of its new town, where the row gives none. */
const OUT_OF_TOWN_KM = 5;
const MOST_LISTS_REMEMBERED = 12;

function mergePlace(merge: Merge<StoredWinery>, stored: StoredWinery, { entry, profile }: Listing): void {
  const { row, pin, identity } = entry;
  if (!row.reference && isPoBoxAlone(identity.address)) {
    if (isPoBoxAlone(stored.address)) merge.offer('address', profile, true);
  } else {
    const given = { ...profile, town: row.cells.town ? profile.town : undefined };
    for (const part of ADDRESS_PARTS) if (given[part] !== undefined) merge.offer(part, given);
  }
  // A pin that was only looked up follows its address, and gives way to an exact one on the same street.
  const moved =
    ADDRESS_PARTS.some((part) => merge.changed.has(part)) &&
    (stored.approximate || streetsDiffer(readStreet(stored.address), readStreet(merge.merged.address)));
  if (identity.lookedUp === undefined || moved) merge.offer('pin', pin);
  if (!row.cells.town && distanceKm(merge.merged, stored) > OUT_OF_TOWN_KM) merge.offer('town', profile);
}

/** What a list changes of a winery that is in the guide. */
export function mergeWinery(listing: Listing, stored: StoredWinery): WineryChanges {
  const { entry, profile: given, list, remark } = listing;
  const { id, baselines } = stored;
  const exported = entry.row.reference?.profile;
  const rooms = mergeRooms(listing.rooms, stored, list);

  const unedited = (): Marks[] => {
    const isTended = stored.hasStaff || rooms.merges.some(({ kept }) => kept.has('hours'));
    const nobodys = {
      pin: stored.approximate ? markOf(stored, 'pin') : undefined,
      status: exported || isTended ? undefined : markOf(stored, 'status'),
    };
    return [nobodys, ...(baselines[FIRST_RELEASE] ? misreadProfiles(given) : [])];
  };
  const earlier = [...Object.values(baselines).map((baseline) => baseline[id]), exported].flatMap(
    (marks) => marks ?? [],
  );
  const profile = new Merge(
    stored,
    { last: baselines[list]?.[id] ?? exported ?? {}, given: earlier, unedited },
    remark,
  );
  for (const part of TEXT_PARTS) {
    const isMistake = part === 'website' && !exported && EMAIL.test(stored.website ?? '');
    if (given[part] !== undefined) profile.offer(part, given, isMistake);
  }
  mergePlace(profile, stored, listing);
  if (given.status && (exported || stored.status !== 'hidden')) profile.offer('status', given);
  else delete profile.marks.status;

  const saysWhoMayVisit = listing.rooms.some(({ row }) => row.hours.access);
  const others = Object.entries(baselines).filter(([other]) => other !== list);
  return {
    profile,
    rooms,
    baselines: {
      ...Object.fromEntries(others.toSpliced(1, Math.max(0, others.length + 1 - MOST_LISTS_REMEMBERED))),
      [list]: { ...baselines[list], ...rooms.baseline, [id]: profile.marks },
    },
    staysDraft: saysWhoMayVisit ? given.status === 'draft' : stored.staysDraft,
    isChanged: rooms.added.length > 0 || [profile, ...rooms.merges].some(({ changed }) => changed.size > 0),
  };
}
