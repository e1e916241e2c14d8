// The only module that imports MapLibre. It is loaded on demand, so others import just its types.
import { Map as LibreMap, Marker, addProtocol, setWorkerUrl } from 'maplibre-gl';
import { CLOSEST_ZOOM, WHOLE_COUNTRY } from '../projection';
import type { MoveCamera } from '../useCamera';
import { tileAt } from './sources';
import { keepTiles, loadTile } from './tiles';

const GLIDE_MS = 500;

setWorkerUrl('/maplibre-gl-worker.mjs');
addProtocol('ground', async ({ url }, { signal }) => ({ data: await loadTile(tileAt(url), signal) }));

export interface Engine {
  map: LibreMap;
  keepTiles: typeof keepTiles;
  move: MoveCamera;
  newMarker(element: HTMLElement): Marker;
  /** Asks again for the ground if any of it failed to load. */
  mendTiles(): void;
}

/** Rejects where there is no WebGL. The map lasts until the signal aborts. */
export async function startEngine(
  container: HTMLElement,
  onGesture: () => void,
  signal: AbortSignal,
): Promise<Engine> {
  signal.throwIfAborted();
  const map = new LibreMap({
    container,
    ...WHOLE_COUNTRY,
    style: { version: 8, sources: {}, layers: [] },
    maxZoom: CLOSEST_ZOOM,
    attributionControl: false,
    dragRotate: false,
    touchPitch: false,
    maxPitch: 0,
    locale: { 'Map.Title': 'Move with the arrow keys, zoom with plus and minus' },
  });
  signal.addEventListener('abort', () => map.remove());
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  // All that this map needs of MapLibre's style sheet.
  Object.assign(map.getCanvasContainer().style, { touchAction: 'none', cursor: 'grab', userSelect: 'none' });
  Object.assign(map.getCanvas().style, { position: 'absolute', outlineOffset: '-2px' });
  map.getCanvas().setAttribute('role', 'application');
  map.on('movestart', ({ originalEvent }) => originalEvent && onGesture());

  let tilesFailed = false;
  map.on('error', (event) => {
    if (!('sourceId' in event)) return console.error(event.error);
    tilesFailed = true;
  });
  await map.once('style.load');

  return {
    map,
    keepTiles,
    move(to, animated) {
      map.resize();
      map.easeTo({ center: to.center, zoom: to.zoom ?? map.getZoom(), duration: animated ? GLIDE_MS : 0 });
    },
    newMarker(element) {
      Object.assign(element.style, { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' });
      return new Marker({ element });
    },
    mendTiles() {
      if (!tilesFailed) return;
      tilesFailed = false;
      // `refreshTiles` does not load a failed vector tile again; taking its source away and back does.
      const style = map.getStyle();
      map.setStyle({ ...style, sources: {}, layers: [] }).setStyle(style);
    },
  };
}
