import { useEffect, useEffectEvent, useState, type MouseEvent, type ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { Pin, layerOf, type PinProps } from '../Pin';
import { wrapLongitude } from '../projection';
import type { GuideMapProps } from '../types';
import type { Engine } from './engine';

interface Props extends PinProps, Pick<GuideMapProps, 'onSelect' | 'onMarkerDrag'> {
  engine: Engine;
}

// Round, so that its corners take no taps from a neighbour.
const BUTTON = {
  display: 'block',
  padding: 0,
  border: 0,
  borderRadius: '50%',
  background: 'none',
  pointerEvents: 'auto',
} as const;

/** Where targets overlap, a press belongs to the nearest pin. A key's press has no position. */
function nearestPressed({ clientX, clientY, detail }: MouseEvent): string | undefined {
  if (detail === 0) return undefined;
  const reach = (button: Element): number => {
    const { x, y, width, height } = button.getBoundingClientRect();
    return Math.hypot(x + width / 2 - clientX, y + height / 2 - clientY);
  };
  const pressed = document
    .elementsFromPoint(clientX, clientY)
    .filter((element) => element.hasAttribute('data-marker'));
  return pressed.sort((a, b) => reach(a) - reach(b))[0]?.getAttribute('data-marker') ?? undefined;
}

export function MarkerButton({ engine, onSelect, onMarkerDrag, ...pin }: Props): ReactElement {
  const { id, lat, lng, label, kind, draggable = false } = pin.marker;
  const { map } = engine;
  const [anchor] = useState(() => engine.newMarker(document.createElement('div')).setLngLat({ lat, lng }));
  const layer = layerOf(pin);

  const dropped = useEffectEvent(() => {
    const place = anchor.getLngLat();
    onMarkerDrag?.(id, { lat: place.lat, lng: wrapLongitude(place.lng) });
  });
  useEffect(() => {
    const listener = anchor.addTo(map).on('dragend', () => dropped());
    return () => {
      listener.unsubscribe();
      anchor.remove();
    };
  }, [anchor, map]);
  useEffect(() => void anchor.setLngLat({ lat, lng }), [anchor, lat, lng]);
  useEffect(() => void anchor.setDraggable(draggable), [anchor, draggable]);
  useEffect(() => anchor.getElement().style.setProperty('z-index', String(layer)), [anchor, layer]);

  return createPortal(
    <button
      type="button"
      aria-label={label}
      aria-pressed={kind === 'cluster' || !onSelect ? undefined : pin.selected}
      style={{ ...BUTTON, cursor: draggable ? 'move' : 'pointer' }}
      data-marker={id}
      onClick={(click) => onSelect?.(nearestPressed(click) ?? id)}
      onFocus={() => map.getBounds().contains(anchor.getLngLat()) || map.panTo(anchor.getLngLat())}
    >
      <Pin {...pin} />
    </button>,
    anchor.getElement(),
  );
}
