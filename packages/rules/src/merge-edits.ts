type Fields = Record<string, unknown>;

export interface Versions<T> {
  /** What both editors started from. */
  base: T;
  mine: T;
  theirs: T;
}

/** What tells the items of a list apart: a trail's stops, the days of a week, and dates with hours of their own. */
const ITEM_KEYS = ['wineryId', 'day', 'date'];

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a ?? null) === JSON.stringify(b ?? null);

function each<T, U>({ base, mine, theirs }: Versions<T>, part: (version: T) => U): Versions<U> {
  return { base: part(base), mine: part(mine), theirs: part(theirs) };
}

function byKey(list: unknown): Map<unknown, unknown> | undefined {
  if (!Array.isArray(list)) return undefined;
  const keyOf = (item: string | Fields): unknown =>
    typeof item === 'object' ? item[ITEM_KEYS.find((key) => key in item) ?? ''] : item;
  const items = new Map(list.map((item) => [keyOf(item), item]));
  return items.size === list.length && !items.has(undefined) ? items : undefined;
}

/** Both editors' changes. Where they changed one thing differently, mine stands and `collided` says so. */
export function mergeEdits<T extends object>(records: Versions<T>): { merged: T; collided: boolean } {
  let collided = false;

  function choose<V>({ base, mine, theirs }: Versions<V>): V {
    if (same(mine, base)) return theirs;
    collided ||= !same(theirs, base) && !same(theirs, mine);
    return mine;
  }

  function mergeField(values: Versions<unknown>): unknown {
    const { base, mine, theirs } = each(values, byKey);
    if (!base || !mine || !theirs) return choose(values);
    const lists = { base, mine, theirs };
    const inAll = (key: unknown): boolean => base.has(key) && mine.has(key) && theirs.has(key);
    const orders = each(lists, (list) => [...list.keys()].filter(inAll));
    const [leading, other] = choose(orders) === orders.mine ? [mine, theirs] : [theirs, mine];
    return withLeftOut([...other.keys()], [...leading.keys()]).flatMap(
      (key) => choose(each(lists, (list) => list.get(key))) ?? [],
    );
  }

  const names = Object.keys({ ...records.theirs, ...records.mine });
  const fields = names.map((name) => [name, mergeField(each(records, (record) => (record as Fields)[name]))]);
  return { merged: Object.fromEntries(fields) as T, collided };
}

/** `kept`, plus the rest of `whole`. Each of those follows the nearest one that came before it in `whole`. */
export function withLeftOut<T>(whole: readonly T[], kept: readonly T[]): T[] {
  const merged = [...kept];
  let previous = -1;
  for (const item of whole) {
    const position = merged.indexOf(item);
    if (position >= 0) previous = position;
    else merged.splice(++previous, 0, item);
  }
  return merged;
}
