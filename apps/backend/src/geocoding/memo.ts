/** A map that starts afresh when it is full. */
export class Memo<T> extends Map<string, T> {
  private readonly most: number;

  constructor(most: number) {
    super();
    this.most = most;
  }

  override set(key: string, value: T): this {
    if (this.size >= this.most) this.clear();
    return super.set(key, value);
  }

  recall(key: string, compute: () => T): T {
    let value = this.get(key);
    if (value === undefined) this.set(key, (value = compute()));
    return value;
  }
}
