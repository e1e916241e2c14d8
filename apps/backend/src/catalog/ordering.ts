import { invalid } from '../refusal';

export interface Named {
  id: string;
  sortName: string;
}

export interface Measured {
  id: string;
  km: number;
}

const compareText = (a: string, b: string): number => (a < b ? -1 : a > b ? 1 : 0);

// The id breaks ties, so that a cursor names one exact place in the order.
export const byName = (a: Named, b: Named): number =>
  compareText(a.sortName, b.sortName) || compareText(a.id, b.id);
export const byDistance = (a: Measured, b: Measured): number => a.km - b.km || compareText(a.id, b.id);

export function cursorAfter(last: Named | Measured): string {
  const position = 'km' in last ? `d|${last.km}` : `n|${last.sortName}`;
  return Buffer.from(`${position}|${last.id}`).toString('base64url');
}

function readCursor(cursor: string, shape: RegExp): [string, string] {
  const [, position, id] = shape.exec(Buffer.from(cursor, 'base64url').toString()) ?? [];
  if (position === undefined || !id) throw invalid('cursor', 'Not a cursor from this list');
  return [position, id];
}

export function nameCursor(cursor: string): Named {
  const [sortName, id] = readCursor(cursor, /^n\|([^|\0]*)\|([\w-]+)$/);
  return { sortName, id };
}

export function distanceCursor(cursor: string): Measured {
  const [km, id] = readCursor(cursor, /^d\|(\d+(?:\.\d+)?(?:e-\d+)?)\|([\w-]+)$/);
  return { km: Number(km), id };
}

/** The index of the first item that comes after `position` in a list sorted by name. */
export function indexAfter(sorted: readonly Named[], position: Named): number {
  let [low, high] = [0, sorted.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (byName(sorted[middle]!, position) > 0) high = middle;
    else low = middle + 1;
  }
  return low;
}
