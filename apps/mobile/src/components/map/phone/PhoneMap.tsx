import { useMemo, useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { PROVIDER_GOOGLE, type Region } from 'react-native-maps';
import { useTheme } from 'react-native-paper';
import { mapPalette } from '../palette';
import { CLOSEST_ZOOM, WHOLE_COUNTRY, zoomShowing, type Size } from '../projection';
import type { GuideMapProps } from '../types';
import { useCamera } from '../useCamera';
import { googleStyle } from './google-style';
import { Overlay } from './Overlay';
import { toLatLng } from './PhoneMarker';

/** Google counts zoom from a world half as wide as ours. */
const GOOGLE_ZOOM = 1;
const FIRST_CAMERA = {
  center: toLatLng(WHOLE_COUNTRY.center),
  zoom: WHOLE_COUNTRY.zoom + GOOGLE_ZOOM,
  heading: 0,
  pitch: 0,
};

export function PhoneMap(props: GuideMapProps): ReactElement {
  const { label, onSelect, onViewChange, style } = props;
  const palette = mapPalette(useTheme().dark);
  const mapStyle = useMemo(() => googleStyle(palette), [palette]);
  const map = useRef<MapView>(null);
  const [size, setSize] = useState<Size>();
  const [ready, setReady] = useState(false);
  const [zoom, setZoom] = useState(CLOSEST_ZOOM);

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
        {/* Until it is ready, iOS files a map's children by index, and loses one when another is put before it. */}
        {ready && <Overlay {...props} zoom={zoom} />}
      </MapView>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
