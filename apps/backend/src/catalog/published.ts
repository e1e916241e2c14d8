import { WinerySearch } from '@winery-guide/rules';
import type { Point, WinerySummary } from '@winery-guide/schemas';
import { Entry } from './entry';
import { byName, indexAfter } from './ordering';
import { PointIndex, type Hit } from './point-index';
import { HoursPool } from './shared-hours';

const PIN_FIELDS = ['name', 'town', 'lat', 'lng', 'hours'] as const;

/** The published wineries, by id, place, name and word. A change touches only its own winery. */
export class PublishedWineries {
  readonly points = new PointIndex<Entry>();
  /** Rises whenever the map's pins change. */
  pinsVersion = 0;
  private readonly entries = new Map<string, Entry>();
  private readonly words = new WinerySearch();
  private readonly hours = new HoursPool();
  /** Sorted when first asked for, and kept in order from then on. */
  private sorted: Entry[] | undefined;

  get(id: string): Entry | undefined {
    return this.entries.get(id);
  }

  ids(): string[] {
    return [...this.entries.keys()];
  }

  inNameOrder(): readonly Entry[] {
    return (this.sorted ??= [...this.entries.values()].sort(byName));
  }

  /** The ids of the wineries that match a search. */
  matching(query: string): ReadonlyMap<string, unknown> {
    return this.words.find(query);
  }

  closestTo(point: Point): Hit<Entry> | undefined {
    return this.points.nearest(point, 1, Infinity)[0];
  }

  /** For the geocoder, which prefers the places near wineries among those of one name. */
  readonly nearestWineryKm = (point: Point): number => this.closestTo(point)?.km ?? Infinity;

  set(summary: WinerySummary): void {
    const entry = new Entry(summary, this.hours.take(summary));
    const before = this.unlist(entry.id);
    if (PIN_FIELDS.some((field) => before?.[field] !== entry[field])) this.pinsVersion++;
    this.entries.set(entry.id, entry);
    this.points.set(entry);
    this.words.add(summary);
    this.sorted?.splice(indexAfter(this.sorted, entry), 0, entry);
  }

  delete(id: string): void {
    if (this.unlist(id)) this.pinsVersion++;
    this.entries.delete(id);
    this.points.delete(id);
  }

  private unlist(id: string): Entry | undefined {
    const entry = this.entries.get(id);
    if (!entry) return undefined;
    this.words.remove(entry.summary(Date.now()));
    this.hours.release(entry.hours);
    this.sorted?.splice(indexAfter(this.sorted, entry) - 1, 1);
    return entry;
  }
}
