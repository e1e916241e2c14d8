import { cacheShelf } from './device/cache-shelf';
import { withinRoom } from './within-room';

export type StoredKey = readonly string[];

export interface StoredPage<T = unknown> {
  savedAt: number;
  data: T;
}

/** Each page's name and length, the last written first. */
type Ledger = [name: string, length: number][];

const LEDGER_KEY = 'ledger/';
/** Characters of JSON, for all pages together. */
const ROOM = 12_000_000;

// The last slash keeps one key from being the start of another.
const nameOf = (key: StoredKey): string => `v2/${key.map(encodeURIComponent).join('/')}/`;
const readLedger = async (): Promise<Ledger> => (await cacheShelf.read<Ledger>(LEDGER_KEY)) ?? [];

// The cache is a convenience: a full or unreadable one must not fail a read that the server can answer.
const ignore = (): undefined => undefined;

let lastWrite: Promise<void> = Promise.resolve();

/** Runs a change of the cache after those that were asked for before it. */
export function inTurn(write: () => Promise<unknown>): Promise<void> {
  return (lastWrite = lastWrite.then(write).then(ignore, ignore));
}

export async function readPage<T>(key: StoredKey): Promise<StoredPage<T> | undefined> {
  await lastWrite;
  return cacheShelf.read<StoredPage<T>>(nameOf(key)).catch(ignore);
}

/** Stores pages, and drops those written longest ago to stay within the room. */
export function writePages(pages: readonly (readonly [StoredKey, StoredPage])[]): Promise<void> {
  return inTurn(async () => {
    const written = new Map<string, number>();
    await Promise.allSettled(
      pages.map(async ([key, page]) => written.set(nameOf(key), await cacheShelf.write(nameOf(key), page))),
    );
    const all = [...written, ...(await readLedger()).filter(([name]) => !written.has(name))];
    const fitting = all.filter(([, length]) => length <= ROOM);
    const kept = new Map(withinRoom(fitting, ROOM, ([, length]) => length));
    await Promise.all(all.filter(([name]) => !kept.has(name)).map(([name]) => cacheShelf.removeAll(name)));
    await cacheShelf.write(LEDGER_KEY, [...kept]);
  });
}

/** Drops every page whose key starts with this one. */
export function removePages(key: StoredKey): Promise<void> {
  return inTurn(async () => {
    await cacheShelf.removeAll(nameOf(key));
    const others = (await readLedger()).filter(([name]) => !name.startsWith(nameOf(key)));
    await cacheShelf.write(LEDGER_KEY, others);
  });
}
