import type { Point } from '@winery-guide/schemas';
import { boxAround, KM_A_DEGREE } from '../tiles/box';

const CELLS_A_REACH = 4;
const CELLS_A_ROW = 2 ** 20;

/** The ground within about some distance of any of some places, quick to ask about millions of points. */
export class Surroundings {
  private readonly km: number;
  private readonly cells = new Set<number>();

  constructor(places: readonly Point[], km: number) {
    this.km = km;
    for (const place of places) {
      const { south, west, north, east } = boxAround(place, km);
      for (let row = this.cellAt(south); row <= this.cellAt(north); row++)
        for (let column = this.cellAt(west); column <= this.cellAt(east); column++)
          this.cells.add(row * CELLS_A_ROW + column);
    }
  }

  has({ lat, lng }: Point): boolean {
    return this.cells.has(this.cellAt(lat) * CELLS_A_ROW + this.cellAt(lng));
  }

  private cellAt(degrees: number): number {
    return Math.floor((degrees * KM_A_DEGREE * CELLS_A_REACH) / this.km);
  }
}
