import type { Point } from '@winery-guide/schemas';

/** A road from one junction to the next. Two that end at the same point join there. */
export interface Street {
  /** An encoded polyline. */
  line: string;
  /** OpenStreetMap's `highway`, such as `primary`. */
  kind: string;
  /** Along the line and against it, with 0 where a visitor's car may not go. */
  kmh: [number, number];
  name?: string;
  otherNames?: string[];
  /** Route numbers, such as `NY 14;NY 54`. */
  ref?: string;
  /** Only for reaching a place along it. */
  noThroughTraffic?: true;
  /** A motorway, tunnel or bridge, onto which no door opens. */
  sealed?: true;
}

export interface House extends Point {
  number: string;
  /** Or the hamlet, where houses are numbered without a street. */
  street?: string;
  town?: string;
  postalCode?: string;
}

export interface NamedWinery extends Point {
  name: string;
  otherNames?: string[];
}

export interface Water {
  /** Encoded polylines: the outline, then its islands. */
  rings: string[];
  name?: string;
}

/** A short run of water's edge. The sea, and any bundled lake, lies to the right of its line. */
export interface Shore {
  line: string;
  /** A `river` runs down the middle of one. */
  kind: 'lake' | 'coast' | 'river';
}

/** Roads are in four layers, from motorways down to driveways, since the lesser matter only near a stop. */
export interface Layers {
  highways: Street;
  roads: Street;
  streets: Street;
  lanes: Street;
  /** The bundle's main roads again, in few enough pieces to search a continent. */
  overview: Street;
  houses: House;
  wineries: NamedWinery;
  water: Water;
  shores: Shore;
}
export type Layer = keyof Layers;

export const STREET_LAYERS = ['highways', 'roads', 'streets', 'lanes'] as const;
export type StreetLayer = (typeof STREET_LAYERS)[number];
