import type { MapMouseEvent } from 'maplibre-gl';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { space, useColors } from '@/lib/theme';
import { useOnline } from '@/stores/connectivity';
import { MapButtons } from '../MapButtons';
import { mapPalette } from '../palette';
import type { GuideMapProps } from '../types';
import { useSpreadStops } from '../useSpreadStops';
import { Credit } from './Credit';
import type { Engine } from './engine';
import { MarkerButton } from './MarkerButton';
import { mapStyle } from './overlay';
import { useKeptGround, useTileIndex } from './useGround';

/** Crowded stops are laid out again this many times in each level of zoom. */
const STEPS_A_ZOOM = 8;

interface Props extends GuideMapProps {
  engine: Engine;
  releaseCamera(): void;
}

export function Drawing({ engine, releaseCamera, ...props }: Props): ReactElement {
  const { here, selectedId, onSelect, onMarkerDrag, onViewChange } = props;
  const { map } = engine;
  const colors = useColors();
  const palette = mapPalette(useTheme().dark);
  const online = useOnline();
  const [zoom, setZoom] = useState(() => map.getZoom());
  const { markers, lines, compact } = useSpreadStops(props, zoom);
  const index = useTileIndex(online);
  useKeptGround(engine, index, props, online);

  const report = useEffectEvent(() => {
    const [west, south, east, north] = map.getBounds().toArray().flat() as [number, number, number, number];
    onViewChange?.({ bounds: { west, south, east, north }, zoom: map.getZoom() });
  });
  const press = useEffectEvent(({ originalEvent }: MapMouseEvent) => {
    if (originalEvent.target === map.getCanvas()) onSelect?.(null);
  });
  useEffect(() => {
    const listeners = [
      map.on('zoom', () => setZoom(Math.floor(map.getZoom() * STEPS_A_ZOOM) / STEPS_A_ZOOM)),
      map.on('moveend', () => report()),
      map.on('click', (event) => press(event)),
    ];
    report();
    return () => listeners.forEach((listener) => listener.unsubscribe());
  }, [map]);

  useEffect(() => {
    map.setStyle(mapStyle(index, { markers, lines, here }, palette, colors), { validate: false });
  }, [index, map, markers, lines, here, palette, colors]);

  useEffect(() => {
    if (online) engine.mendTiles();
  }, [engine, online]);

  const zoomBy = (levels: number): void => {
    releaseCamera();
    map.zoomTo(map.getZoom() + levels, { duration: 250 });
  };
  return (
    <>
      {markers.map((marker) => (
        <MarkerButton
          key={marker.id}
          {...{ engine, marker, compact, onSelect, onMarkerDrag }}
          selected={marker.id === selectedId}
        />
      ))}
      <MapButtons
        style={styles.zoom}
        buttons={[
          { icon: 'plus', label: 'Zoom in', onPress: () => zoomBy(1) },
          { icon: 'minus', label: 'Zoom out', onPress: () => zoomBy(-1) },
        ]}
      />
      <Credit map={map} palette={palette} />
    </>
  );
}

const styles = StyleSheet.create({
  zoom: { top: space.sm, right: space.sm },
});
