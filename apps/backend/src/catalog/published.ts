import { WinerySearch } from '@winery-guide/rules';
import type { Point, WinerySummary } from '@winery-guide/schemas';
import { Entry } from './entry';
import { byName, indexAfter } from './ordering';
import { PointIndex, type Hit } from './point-index';

/** The published wineries, by id, place, name and word. */
export class PublishedWineries {
  /** Rises at every change. */
  version = 0;
  private readonly entries = new Map<string, Entry>();
  private readonly words = new WinerySearch();
  /** A tree cannot change, so the first search after a change builds it afresh. */
  private tree: PointIndex<Entry> | undefined;
  /** Sorted when first asked for, and kept in order from then on. */
  private sorted: Entry[] | undefined;

  get points(): PointIndex<Entry> {
    return (this.tree ??= new PointIndex(this.all()));
  }

  get(id: string): Entry | undefined {
    return this.entries.get(id);
  }

  all(): Entry[] {
    return [...this.entries.values()];
  }

  inNameOrder(): readonly Entry[] {
    return (this.sorted ??= this.all().sort(byName));
  }

  /** The rank of each winery, by id, that matches a search. */
  matching(query: string): ReadonlyMap<string, number> {
    return this.words.find(query);
  }

  closestTo(point: Point): Hit<Entry> | undefined {
    return this.points.nearest(point, 1, Infinity)[0];
  }

  /** For the geocoder, which prefers the places near wineries among those of one name. */
  readonly nearestWineryKm = (point: Point): number => this.closestTo(point)?.km ?? Infinity;

  set(winery: WinerySummary): void {
    const entry = new Entry(winery);
    this.delete(entry.id);
    this.entries.set(entry.id, entry);
    this.words.add(winery);
    this.sorted?.splice(indexAfter(this.sorted, entry), 0, entry);
    this.changed();
  }

  delete(id: string): void {
    const entry = this.entries.get(id);
    if (!entry) return;
    this.entries.delete(id);
    this.words.remove(entry.winery);
    this.sorted?.splice(indexAfter(this.sorted, entry) - 1, 1);
    this.changed();
  }

  private changed(): void {
    this.version++;
    this.tree = undefined;
  }
}
