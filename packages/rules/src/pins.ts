import {
  scheduleSchema,
  type PinSet,
  type Schedule,
  type TastingRoom,
  type WinerySummary,
} from '@winery-guide/schemas';

type PinRoom = PinSet['items'][number]['rooms'][number];

function splitRoom({ wineryId, ...room }: TastingRoom): { schedule: Schedule; rest: PinRoom } {
  const [schedule, rest]: Record<string, unknown>[] = [{}, {}];
  for (const [field, value] of Object.entries(room)) {
    (field in scheduleSchema.shape ? schedule : rest)![field] = value;
  }
  return { schedule: schedule as Schedule, rest: rest as PinRoom };
}

/** Summaries with each set of hours written once. */
export function packPins(wineries: Iterable<WinerySummary>): PinSet {
  const numbers = new Map<string, number>();
  const schedules: Schedule[][] = [];
  const items = Array.from(wineries, (winery) => {
    const rooms = winery.rooms.map(splitRoom);
    const hours = rooms.map(({ schedule }) => schedule);
    const key = JSON.stringify(hours);
    if (!numbers.has(key)) numbers.set(key, schedules.push(hours) - 1);
    return { ...winery, rooms: rooms.map(({ rest }) => rest), schedule: numbers.get(key)! };
  });
  return { items, schedules };
}

export function unpackPins({ items, schedules }: PinSet): WinerySummary[] {
  return items.map(({ schedule, ...pin }) => ({
    ...pin,
    rooms: pin.rooms.map((room, index) => ({ ...schedules[schedule]![index]!, ...room, wineryId: pin.id })),
  }));
}
