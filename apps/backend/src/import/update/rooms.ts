import { LIMITS, type TastingRoom } from '@winery-guide/schemas';
import { randomUUID } from 'node:crypto';
import type { ListedRoom } from '../listing';
import { isWorthAdding, type Room } from '../room';
import { FIRST_RELEASE } from './first-release';
import { markOf, marksOf, ROOM_PARTS, type Baseline, type Marks, type Part } from './marks';
import { Merge } from './merge';
import { misreadRooms } from './misread';
import type { StoredWinery } from './stored';

export interface RoomChanges {
  added: (Room & { id: string })[];
  merges: Merge<TastingRoom>[];
  /** What the list now says of each room. */
  baseline: Baseline;
}

const CELL_PARTS: Part[] = ['hours', 'dates', 'fee', 'feeNote'];

/** Pairs a list's rooms with a winery's, and merges each. A room that the list leaves out stays. */
export function mergeRooms(
  listed: ListedRoom[],
  winery: Pick<StoredWinery, 'id' | 'rooms' | 'baselines'> | undefined,
  list: string,
): RoomChanges {
  const { rooms = [], baselines = {} } = winery ?? {};
  const changes: RoomChanges = { added: [], merges: [], baseline: {} };
  const earlier = Object.values(baselines).flatMap((baseline) => Object.entries(baseline));
  const givenFor = (ids: string[]): Marks[] =>
    earlier.flatMap(([id, marks]) => (ids.includes(id) ? marks : []));
  let free = rooms;

  for (const { room, row, remark } of listed) {
    const [name, exported] = [markOf(room, 'room'), row.reference?.room];
    const ids = earlier.flatMap(([id, marks]) => (marks.room === name ? id : []));
    const stored =
      free.find(({ id }) => id === exported?.id) ??
      free.find(({ id }) => ids.includes(id)) ??
      free.find((other) => markOf(other, 'room') === name) ??
      (row.cells.room || exported ? undefined : free[0]);
    const given = [...givenFor(stored ? [stored.id] : ids), ...(exported ? [exported.marks] : [])];

    if (stored) {
      free = free.filter((other) => other !== stored);
      const last = baselines[list]?.[stored.id] ?? exported?.marks ?? { room: name };
      const unedited = (): Marks[] => (baselines[FIRST_RELEASE] ? misreadRooms(row) : []);
      const merge = new Merge(stored, { last, given, unedited }, remark);
      if (row.cells.room) merge.offer('room', room);
      // A column that someone added to an export must not cost staff their hours.
      const heldBack = exported && row.hours.doubt ? 'hours' : undefined;
      for (const part of CELL_PARTS) if (row.parts.has(part) && part !== heldBack) merge.offer(part, room);
      changes.merges.push(merge);
      changes.baseline[stored.id] = merge.marks;
    } else if (
      (exported && row.reference?.wineryId === winery?.id) ||
      ids.some((id) => !rooms.some((other) => other.id === id))
    ) {
      const isNews = (part: Part): boolean =>
        !given.some((marks) => (marks[part] ?? '') === markOf(room, part));
      if (CELL_PARTS.some(isNews)) remark('kept', 'the room stays deleted, as staff have it');
    } else if (rooms.length + changes.added.length >= LIMITS.roomsPerWinery) {
      remark('cell', `room left out: a winery can have at most ${LIMITS.roomsPerWinery}`);
    } else if (isWorthAdding(room, row)) {
      const id = randomUUID();
      changes.added.push({ ...room, id });
      changes.baseline[id] = marksOf(room, ROOM_PARTS);
    }
  }
  return changes;
}
