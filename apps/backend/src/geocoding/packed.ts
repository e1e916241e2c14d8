// A quarter of a million places take about 100 MB as objects. These lists hold them in a few buffers.

const FIRST_ROOM = 1024;
const LAST_ASCII = 0x7f;

export class IntegerList {
  private values = new Int32Array(FIRST_ROOM);
  length = 0;

  push(value: number): void {
    if (this.length === this.values.length) {
      const larger = new Int32Array(this.length * 2);
      larger.set(this.values);
      this.values = larger;
    }
    this.values[this.length++] = value;
  }

  /** Zero outside the list. */
  get(index: number): number {
    return this.values[index] ?? 0;
  }
}

export class TextList {
  private bytes = Buffer.alloc(FIRST_ROOM);
  private readonly ends = new IntegerList();

  push(text: string): void {
    const start = this.ends.get(this.ends.length - 1);
    const mostNeeded = start + text.length * 3;
    if (mostNeeded > this.bytes.length) {
      const larger = Buffer.alloc(Math.ceil(mostNeeded * 1.25));
      this.bytes.copy(larger);
      this.bytes = larger;
    }
    this.ends.push(start + this.bytes.write(text, start));
  }

  get(index: number): string {
    return this.bytes.toString('utf8', this.ends.get(index - 1), this.ends.get(index));
  }

  /** Compares in place as far as the text is ASCII, since most comparisons fail within a letter or two. */
  startsWith(index: number, beginning: string): boolean {
    const start = this.ends.get(index - 1);
    if (start + beginning.length > this.ends.get(index)) return false;
    for (let at = 0; at < beginning.length; at++) {
      const code = beginning.charCodeAt(at);
      if (code > LAST_ASCII) return this.get(index).startsWith(beginning);
      if (code !== this.bytes[start + at]) return false;
    }
    return true;
  }
}

const EXPECTED_KEYS = 2 ** 17;
const EXPECTED_BEGINNINGS = 2 ** 14;
const NO_ENTRY = -1;
const SHORTEST_BEGINNING = 3;

/** FNV-1a. */
function hashOf(key: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index++) hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  return hash >>> 1;
}

/** Numbers entries as they come, and links those whose texts hash alike. */
class Chains {
  private readonly lastInBucket: Int32Array;
  private readonly previous = new IntegerList();

  constructor(buckets: number) {
    this.lastInBucket = new Int32Array(buckets).fill(NO_ENTRY);
  }

  add(text: string): void {
    const bucket = hashOf(text) % this.lastInBucket.length;
    this.previous.push(this.lastInBucket[bucket]!);
    this.lastInBucket[bucket] = this.previous.length - 1;
  }

  /** Other texts may share the bucket, so each entry has to be checked. */
  entries(text: string, fits: (entry: number) => boolean): number[] {
    const found: number[] = [];
    let entry = this.lastInBucket[hashOf(text) % this.lastInBucket.length]!;
    for (; entry !== NO_ENTRY; entry = this.previous.get(entry)) if (fits(entry)) found.push(entry);
    return found.reverse();
  }
}

/** Maps a key to every integer added under it, in the order added. */
export class TextIndex {
  private readonly byKey = new Chains(EXPECTED_KEYS);
  private readonly byBeginning = new Chains(EXPECTED_BEGINNINGS);
  private readonly keys = new TextList();
  private readonly values = new IntegerList();

  add(key: string, value: number): void {
    this.byKey.add(key);
    this.byBeginning.add(key.slice(0, SHORTEST_BEGINNING));
    this.keys.push(key);
    this.values.push(value);
  }

  get(key: string): number[] {
    const entries = this.byKey.entries(
      key,
      (entry) => this.keys.startsWith(entry, key) && this.keys.get(entry) === key,
    );
    return entries.map((entry) => this.values.get(entry));
  }

  /** Finds nothing for one or two letters. */
  beginningWith(beginning: string): number[] {
    if (beginning.length < SHORTEST_BEGINNING) return [];
    return this.byBeginning
      .entries(beginning.slice(0, SHORTEST_BEGINNING), (entry) => this.keys.startsWith(entry, beginning))
      .map((entry) => this.values.get(entry));
  }
}

/** Puts what `v8.deserialize` gives, which has lost its classes, back into a fresh object of the same shape. */
export function refill<T extends object>(fresh: T, stored: object): T {
  for (const [name, value] of Object.entries(stored)) {
    if (value.constructor === Object) refill(Reflect.get(fresh, name) as object, value);
    else Reflect.set(fresh, name, value);
  }
  return fresh;
}
