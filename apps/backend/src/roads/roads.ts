import { courseOf, driveTables, NO_DRIVE, stopAt, type DriveStop, type Pinned } from '@winery-guide/rules';
import type { Course, Drives } from '@winery-guide/schemas';
import { LRUCache } from 'lru-cache';
import type { Database } from '../database/tables';
import { regionStamp } from './region/stored';
import { RegionThread } from './thread';
import type { Router } from './worker';

/** About 8 MB. */
const PAIRS_KEPT = 80_000;
/** A course's leg, with its line and key, takes as much room as this many of a table's pairs. */
const PAIRS_A_LEG = 2;

/** The drives between wineries, on the stored regions' streets or else the bundle's main roads. */
export class Roads {
  private readonly db: Database;
  private readonly thread: RegionThread<Router>;
  private readonly kept = new LRUCache<string, Promise<unknown>>({ maxSize: PAIRS_KEPT });

  constructor(db: Database) {
    this.db = db;
    this.thread = new RegionThread(db, new URL('./roads-worker.js', import.meta.url));
  }

  /** For any stops that a caller names. It is not kept, since one of them may be where the caller is. */
  table(stops: readonly DriveStop[], withLines: boolean): Promise<Drives> {
    return this.onCurrentRoads((stamp) => {
      this.thread.refuseIfBusy(stops.length ** 2);
      return this.findTable(stops, withLines, stamp);
    });
  }

  /** A trail's table, with lines. */
  between(wineries: readonly Pinned[]): Promise<Drives> {
    const stops = wineries.map(stopAt);
    return this.keep('table', stops, stops.length ** 2, (stamp) => this.findTable(stops, true, stamp));
  }

  along(wineries: readonly Pinned[]): Promise<Course> {
    const stops = wineries.map(stopAt);
    const points = stops.map(({ point }) => point!);
    return this.keep('course', stops, stops.length * PAIRS_A_LEG, async (stamp) =>
      courseOf(await this.thread.run(stops.length, (router) => router.course(points, stamp !== ''))),
    );
  }

  close(): Promise<void> {
    return this.thread.close();
  }

  private async findTable(stops: readonly DriveStop[], withLines: boolean, stamp: string): Promise<Drives> {
    const seen = [...stops.keys()].filter((index) => stops[index]!.point);
    const pairs = seen.flatMap((from) => seen.map((to): [number, number] => [from, to]));
    const question = { stops: stops.map(({ point }) => point), pairs, withLines };
    const { drives, lines } = await this.thread.run(pairs.length, (router) =>
      router.table(question, stamp !== ''),
    );
    const rows = stops.map(() => stops.map(() => NO_DRIVE));
    pairs.forEach(([from, to], index) => (rows[from]![to] = drives[index]!));
    return { ...driveTables(stops, rows), lines };
  }

  /** The key holds the pins and the regions, so that a change to either finds nothing kept. */
  private keep<T>(
    kind: string,
    stops: DriveStop[],
    pairs: number,
    find: (stamp: string) => Promise<T>,
  ): Promise<T> {
    return this.onCurrentRoads((stamp) => {
      const key = JSON.stringify([kind, stamp, stops]);
      let finding = this.kept.get(key) as Promise<T> | undefined;
      if (!finding) {
        this.kept.set(key, (finding = find(stamp)), { size: pairs + 1 });
        finding.catch(() => this.kept.delete(key));
      }
      return finding;
    });
  }

  /** Starts again if a region was replaced meanwhile, which may have taken roads from under the search. */
  private async onCurrentRoads<T>(find: (stamp: string) => Promise<T>): Promise<T> {
    const stamp = await regionStamp(this.db);
    const found = await find(stamp);
    return stamp === '' || stamp === (await regionStamp(this.db)) ? found : this.onCurrentRoads(find);
  }
}
