import Flatbush from 'flatbush';
import type { Box } from './box';

/** Finds, among one or more things, those whose boxes touch another. */
export class BoxIndex<T> {
  readonly items: readonly T[];
  private readonly tree: Flatbush;

  constructor(items: readonly T[], boxAt: (item: T, index: number) => Box) {
    this.items = items;
    this.tree = new Flatbush(items.length);
    for (const { west, south, east, north } of items.map(boxAt)) this.tree.add(west, south, east, north);
    this.tree.finish();
  }

  within({ west, south, east, north }: Box): T[] {
    return this.tree.search(west, south, east, north).map((index) => this.items[index]!);
  }
}
