import { courseOf, distanceKm, driveTables, stopAt, type Drive, type Pinned } from '@winery-guide/rules';
import type { Course, Drives, Point } from '@winery-guide/schemas';
import type { Database } from '../database/tables';

function estimate(from: Point, to: Point): Drive {
  const km = distanceKm(from, to);
  return { kind: 'estimate', minutes: km * 1.6, km: km * 1.3 };
}

/** Finds the drives between wineries. */
export class Roads {
  readonly db: Database;

  constructor(db: Database) {
    this.db = db;
  }

  async between(wineries: readonly Pinned[]): Promise<Drives> {
    const rows = wineries.map((from) => wineries.map((to) => estimate(from, to)));
    return {
      ...driveTables(wineries.map(stopAt), rows),
      lines: { stretches: [], trees: wineries.map(() => []) },
    };
  }

  async along(wineries: readonly Pinned[]): Promise<Course> {
    return courseOf(
      wineries
        .slice(1)
        .map((to, index) => ({ drive: estimate(wineries[index]!, to), line: [wineries[index]!, to] })),
    );
  }

  async close(): Promise<void> {}
}
