export interface RegionRow {
  id: string;
  /** The extract's file name. */
  name: string;
  /** An encoded polyline of points on its streets, by which a later extract of the same ground is known. */
  samples: string;
}

export interface RegionTileRow {
  id: string;
  regionId: string;
  layer: string;
  south: number;
  west: number;
  north: number;
  east: number;
  count: number;
  data: Uint8Array;
}

export interface RegionTables {
  regions: RegionRow;
  regionTiles: RegionTileRow;
}
