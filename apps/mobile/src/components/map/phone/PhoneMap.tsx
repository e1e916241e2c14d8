import { Fragment, useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, Polyline, type Region } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { useColors } from '@/lib/theme';
import { LINE_WIDTH, mapPalette } from '../palette';
import { Pin, layerOf } from '../Pin';
import { CLOSEST_ZOOM, WHOLE_COUNTRY, zoomShowing, type Size } from '../projection';
import { useSpreadStops } from '../useSpreadStops';
import type { GuideMapProps } from '../types';
import { useCamera } from '../useCamera';
import { googleStyle } from './google-style';
import { PhoneMarker, fromLatLng, toLatLng } from './PhoneMarker';

/** Google counts zoom from a world half as wide as ours. */
const GOOGLE_ZOOM = 1;
const FIRST_CAMERA = {
  center: toLatLng(WHOLE_COUNTRY.center),
  zoom: WHOLE_COUNTRY.zoom + GOOGLE_ZOOM,
  heading: 0,
  pitch: 0,
};

export function PhoneMap(props: GuideMapProps): ReactElement {
  const { label, here, selectedId, onSelect, onMarkerDrag, onViewChange, style } = props;
  const { dark } = useTheme();
  const colors = useColors();
  const palette = mapPalette(dark);
  const mapStyle = useMemo(() => googleStyle(palette), [palette]);
  const map = useRef<MapView>(null);
  const [size, setSize] = useState<Size>();
  const [ready, setReady] = useState(false);
  const [zoom, setZoom] = useState(CLOSEST_ZOOM);
  const { markers, lines, compact } = useSpreadStops(props, zoom);

  const releaseCamera = useCamera(props, ready ? size : undefined, (to, animated) => {
    const camera = {
      center: toLatLng(to.center),
      ...(to.zoom !== undefined && { zoom: to.zoom + GOOGLE_ZOOM }),
    };
    if (animated) map.current?.animateCamera(camera);
    else map.current?.setCamera(camera);
  });

  const settle = ({ latitude, longitude, latitudeDelta, longitudeDelta }: Region): void => {
    // Across the antimeridian the delta comes negative.
    const across = longitudeDelta < 0 ? longitudeDelta + 360 : longitudeDelta;
    if (!size?.width || across === 0) return;
    const bounds = {
      west: longitude - across / 2,
      south: latitude - latitudeDelta / 2,
      east: longitude + across / 2,
      north: latitude + latitudeDelta / 2,
    };
    const shown = zoomShowing(across, size.width);
    setZoom(shown);
    onViewChange?.({ bounds, zoom: shown });
  };

  const paths = useMemo(() => lines.map((line) => line.map(toLatLng)), [lines]);
  return (
    <View style={[styles.frame, style]} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      <MapView
        ref={map}
        accessibilityLabel={label}
        provider={PROVIDER_GOOGLE}
        style={StyleSheet.absoluteFill}
        customMapStyle={mapStyle}
        initialCamera={FIRST_CAMERA}
        maxZoomLevel={CLOSEST_ZOOM + GOOGLE_ZOOM}
        rotateEnabled={false}
        pitchEnabled={false}
        toolbarEnabled={false}
        moveOnMarkerPress={false}
        onMapReady={() => setReady(true)}
        onRegionChangeComplete={(region, { isGesture }) => {
          if (isGesture) releaseCamera();
          settle(region);
        }}
        onPress={({ nativeEvent }) => nativeEvent.action !== 'marker-press' && onSelect?.(null)}
      >
        {paths.map((path, index) => (
          <Fragment key={index}>
            <Polyline
              coordinates={path}
              strokeColor={colors.surface}
              strokeWidth={LINE_WIDTH.casing}
              zIndex={0}
            />
            <Polyline
              coordinates={path}
              strokeColor={colors.primary}
              strokeWidth={LINE_WIDTH.core}
              zIndex={1}
            />
          </Fragment>
        ))}
        {here && (
          <PhoneMarker at={here} look={palette.here} accessibilityLabel="Your position" tappable={false}>
            <View style={[styles.here, { backgroundColor: palette.here, borderColor: colors.surface }]} />
          </PhoneMarker>
        )}
        {markers.map((marker) => {
          const { id, tone, text, done, muted } = marker;
          const pin = { marker, compact, selected: id === selectedId };
          return (
            <PhoneMarker
              key={id}
              at={marker}
              look={[dark, tone, text, done, muted, marker.dot, compact, pin.selected].join()}
              accessibilityLabel={marker.label}
              zIndex={layerOf(pin)}
              draggable={marker.draggable}
              stopPropagation
              onPress={() => onSelect?.(id)}
              onDragEnd={({ nativeEvent }) => onMarkerDrag?.(id, fromLatLng(nativeEvent.coordinate))}
            >
              <Pin {...pin} />
            </PhoneMarker>
          );
        })}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  here: { width: 18, height: 18, borderRadius: 9, borderWidth: 3 },
});
