import type { Point } from '@winery-guide/schemas';
import Supercluster from 'supercluster';
import { CLOSEST_ZOOM, type MapViewport } from './projection';

/** Between whole zooms this shrinks to 34 points, which is still wider than a pin. */
const CLUSTER_RADIUS = 48;
/** Pins still together at this zoom, within about 40 m, count as one spot. */
const ONE_SPOT_ZOOM = CLOSEST_ZOOM - 1;
/** The share of the view's size that is filled beyond each edge, so that a short pan finds pins there. */
const MARGIN = 0.25;

export interface Cluster extends Point {
  clusterId: number;
  count: number;
}

export interface PinIndex<Pin> {
  inView(view: MapViewport): { pins: Pin[]; clusters: Cluster[] };
  /** The zoom at which a cluster comes apart, or its pins when it never does. */
  open(clusterId: number): { zoom: number } | { pins: Pin[] };
}

export function indexPins<Pin extends Point>(pins: readonly Pin[]): PinIndex<Pin> {
  const tree = new Supercluster<{ pin: Pin }>({ radius: CLUSTER_RADIUS, maxZoom: CLOSEST_ZOOM }).load(
    pins.map((pin) => ({
      type: 'Feature',
      properties: { pin },
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  );

  return {
    inView({ bounds: { west, south, east, north }, zoom }) {
      const across = (east - west) * MARGIN;
      const down = (north - south) * MARGIN;
      const level = Math.round(zoom);
      const found = tree.getClusters([west - across, south - down, east + across, north + down], level);
      const view: ReturnType<PinIndex<Pin>['inView']> = { pins: [], clusters: [] };
      for (const { properties, geometry } of found) {
        const [lng = 0, lat = 0] = geometry.coordinates;
        if ('cluster_id' in properties) {
          view.clusters.push({ clusterId: properties.cluster_id, count: properties.point_count, lat, lng });
        } else view.pins.push(properties.pin);
      }
      return view;
    },

    open(clusterId) {
      const zoom = tree.getClusterExpansionZoom(clusterId);
      if (zoom <= ONE_SPOT_ZOOM) return { zoom };
      return { pins: tree.getLeaves(clusterId, Infinity).map(({ properties }) => properties.pin) };
    },
  };
}
