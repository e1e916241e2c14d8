import { toPixel, toPoint, type Pixel } from './projection';
import type { MapLine, MapMarker } from './types';

/** The distance between the centres of stops that touch, at full size and at the size for a crowd. */
export const STOP_PITCH = { full: 32, compact: 24 };
/** However crowded, a pin stays this close to its place. */
export const FURTHEST_NUDGE = 30;
/** A stop pushed this far makes them all compact. */
const CROWDED_NUDGE = 11;
/** Pushing more stops than this so far would lose the trail's shape. */
const MOST_DISPLACED = 6;
const ROUNDS = 40;

export interface Arrangement {
  markers: readonly MapMarker[];
  lines: readonly MapLine[];
  compact: boolean;
}

function nudgeApart(places: readonly Pixel[], pitch: number): Pixel[] {
  const pins = places.map((place) => ({ ...place }));
  for (let round = 0, moved = true; moved && round < ROUNDS; round++) {
    moved = false;
    pins.forEach((pin, index) => {
      for (const other of pins.slice(index + 1)) {
        const gap = Math.hypot(other.x - pin.x, other.y - pin.y);
        if (gap > pitch - 0.5) continue;
        const angle = gap > 0 ? Math.atan2(other.y - pin.y, other.x - pin.x) : index;
        const [x, y] = [(Math.cos(angle) * (pitch - gap)) / 2, (Math.sin(angle) * (pitch - gap)) / 2];
        Object.assign(pin, { x: pin.x - x, y: pin.y - y });
        Object.assign(other, { x: other.x + x, y: other.y + y });
        moved = true;
      }
      const place = places[index]!;
      const share = Math.min(1, FURTHEST_NUDGE / Math.hypot(pin.x - place.x, pin.y - place.y));
      Object.assign(pin, { x: place.x + (pin.x - place.x) * share, y: place.y + (pin.y - place.y) * share });
    });
  }
  return pins;
}

/** The stops whose numbers have no room, when the two ends and then the earlier stops keep theirs. */
function crowdedOut(stops: readonly MapMarker[], places: readonly Pixel[]): Set<MapMarker> {
  const numbered: Pixel[] = [];
  const dots = new Set<MapMarker>();
  for (const index of new Set([0, stops.length - 1, ...stops.keys()])) {
    const { x, y } = places[index]!;
    if (numbered.some((other) => Math.hypot(other.x - x, other.y - y) < STOP_PITCH.full))
      dots.add(stops[index]!);
    else numbered.push({ x, y });
  }
  return dots;
}

/** Moves stops that would cover each other just far enough to show every number. The lines follow them. */
export function spreadStops(
  markers: readonly MapMarker[],
  lines: readonly MapLine[],
  zoom: number,
): Arrangement {
  const stops = markers.filter(({ kind, draggable }) => kind === 'stop' && !draggable);
  const places = stops.map((stop) => toPixel(stop, zoom));
  const shift = (pin: Pixel, index: number): number =>
    Math.hypot(pin.x - places[index]!.x, pin.y - places[index]!.y);

  const roomy = nudgeApart(places, STOP_PITCH.full);
  const compact = roomy.some((pin, index) => shift(pin, index) > CROWDED_NUDGE);
  const pins = compact ? nudgeApart(places, STOP_PITCH.compact) : roomy;
  if (pins.filter((pin, index) => shift(pin, index) > CROWDED_NUDGE).length > MOST_DISPLACED) {
    const dots = crowdedOut(stops, places);
    return { compact, lines, markers: markers.map((marker) => ({ ...marker, dot: dots.has(marker) })) };
  }
  const drawnAt = new Map(
    stops.flatMap((stop, index) =>
      shift(pins[index]!, index) > 0.01 ? [[stop, toPoint(pins[index]!, zoom)]] : [],
    ),
  );

  const unvisited = [...drawnAt.keys()];
  return {
    compact,
    markers: markers.map((marker) => ({ ...marker, ...drawnAt.get(marker) })),
    lines: lines.map((line) =>
      line.map((point) => {
        const index = unvisited.findIndex(({ lat, lng }) => lat === point.lat && lng === point.lng);
        return index < 0 ? point : drawnAt.get(unvisited.splice(index, 1)[0]!)!;
      }),
    ),
  };
}
