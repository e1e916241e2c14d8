import type { OpeningTone } from '@winery-guide/rules';
import type { Point } from '@winery-guide/schemas';
import type { ReactNode, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { MapViewport } from './projection';

export interface MapMarker extends Point {
  id: string;
  /** The accessible name. */
  label: string;
  kind: 'winery' | 'stop' | 'cluster';
  tone?: OpeningTone;
  /** A stop's number or a cluster's count. */
  text?: string;
  /** Written beside the pin in a browser, where there is room. */
  caption?: string;
  /** A stop that has been ticked off. */
  done?: boolean;
  /** A stop that is hidden or left out of the plan. */
  muted?: boolean;
  /** Set by the map on a stop that has no room for its number at this zoom. */
  dot?: boolean;
  draggable?: boolean;
}

export type MapLine = readonly Point[];

export interface GuideMapHandle {
  /** Without a zoom, the map keeps the one it has. */
  moveTo(point: Point, zoom?: number): void;
  fitTo(points: readonly Point[]): void;
}

export interface GuideMapProps {
  /** The map's accessible name. */
  label: string;
  markers: readonly MapMarker[];
  /** A route is several lines where it has legs with no known drive. */
  lines?: readonly MapLine[];
  /** The visitor's own position. */
  here?: Point;
  /** Drawn larger and on top. */
  selectedId?: string | null;
  /** The view fits these at first, and again whenever their coordinates change. */
  fit?: readonly Point[];
  /** Null when the map itself is pressed. */
  onSelect?(id: string | null): void;
  onMarkerDrag?(id: string, point: Point): void;
  onViewChange?(view: MapViewport): void;
  /** Shown in the map's place by a browser that cannot draw it, instead of the usual notice. */
  fallback?: ReactNode;
  style?: StyleProp<ViewStyle>;
  ref?: Ref<GuideMapHandle>;
}
