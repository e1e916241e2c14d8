// A quarter of a million places take about 100 MB as objects. These lists hold them in a few buffers.

// Room for all of them from the start: pages never written cost no memory, while outgrown buffers do.
const EXPECTED_ITEMS = 2 ** 18;
const EXPECTED_TEXT_BYTES = 16;

export class IntegerList {
  private values = new Int32Array(EXPECTED_ITEMS);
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
  private bytes = Buffer.alloc(EXPECTED_ITEMS * EXPECTED_TEXT_BYTES);
  private readonly ends = new IntegerList();

  push(text: string): void {
    const start = this.ends.get(this.ends.length - 1);
    const mostNeeded = start + text.length * 3;
    if (mostNeeded > this.bytes.length) {
      const larger = Buffer.alloc(mostNeeded * 2);
      this.bytes.copy(larger);
      this.bytes = larger;
    }
    this.ends.push(start + this.bytes.write(text, start));
  }

  get(index: number): string {
    return this.bytes.toString('utf8', this.ends.get(index - 1), this.ends.get(index));
  }
}

const BUCKETS = 2 ** 18;
const NO_ENTRY = -1;

/** FNV-1a. */
function bucketOf(key: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < key.length; index++) hash = Math.imul(hash ^ key.charCodeAt(index), 0x01000193);
  return (hash >>> 0) % BUCKETS;
}

/** Maps a key to every integer added under it, in the order added. */
export class TextIndex {
  private readonly lastInBucket = new Int32Array(BUCKETS).fill(NO_ENTRY);
  private readonly previous = new IntegerList();
  private readonly keys = new TextList();
  private readonly values = new IntegerList();

  add(key: string, value: number): void {
    const bucket = bucketOf(key);
    this.previous.push(this.lastInBucket[bucket] ?? NO_ENTRY);
    this.lastInBucket[bucket] = this.values.length;
    this.keys.push(key);
    this.values.push(value);
  }

  get(key: string): number[] {
    const found: number[] = [];
    let entry = this.lastInBucket[bucketOf(key)] ?? NO_ENTRY;
    for (; entry !== NO_ENTRY; entry = this.previous.get(entry)) {
      if (this.keys.get(entry) === key) found.push(this.values.get(entry));
    }
    return found.reverse();
  }
}
