import type { Point } from '@winery-guide/schemas';

const CELLS_A_DEGREE = 100;
const SAMPLES = 500;

const cellOf = ({ lat, lng }: Point): number =>
  Math.round(lat * CELLS_A_DEGREE) * 360 * CELLS_A_DEGREE + Math.round(lng * CELLS_A_DEGREE);

/** Where an extract has streets, to about a kilometre. */
export class Footprint {
  private readonly cells = new Map<number, Point>();

  add({ lat, lng }: Point): void {
    const centre = {
      lat: Math.round(lat * CELLS_A_DEGREE) / CELLS_A_DEGREE,
      lng: Math.round(lng * CELLS_A_DEGREE) / CELLS_A_DEGREE,
    };
    this.cells.set(cellOf(centre), centre);
  }

  has(point: Point): boolean {
    return this.cells.has(cellOf(point));
  }

  touches({ lat, lng }: Point): boolean {
    const steps = [-1 / CELLS_A_DEGREE, 0, 1 / CELLS_A_DEGREE];
    return steps.some((north) => steps.some((east) => this.has({ lat: lat + north, lng: lng + east })));
  }

  samples(): Point[] {
    const stride = Math.ceil(this.cells.size / SAMPLES);
    return [...this.cells.values()].filter((_, index) => index % stride === 0);
  }
}
