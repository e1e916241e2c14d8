import type { Point } from '@winery-guide/schemas';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Marker, type LatLng, type MapMarkerProps } from 'react-native-maps';

const CENTRE = { x: 0.5, y: 0.5 };
const REDRAW_MS = 600;

export const toLatLng = ({ lat, lng }: Point): LatLng => ({ latitude: lat, longitude: lng });
export const fromLatLng = ({ latitude, longitude }: LatLng): Point => ({ lat: latitude, lng: longitude });

interface Props extends Omit<MapMarkerProps, 'coordinate'> {
  at: Point;
  /** Changes whenever the marker's look does. */
  look: string;
}

/** Google shows a picture of the marker's view. Retaking it on every frame is slow, so that runs only after a change. */
export function PhoneMarker({ at, look, ...props }: Props): ReactElement {
  const [pictured, setPictured] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => setPictured(look), REDRAW_MS);
    return () => {
      clearTimeout(timer);
      setPictured(undefined);
    };
  }, [look]);
  // Android reads `zIndex` only when it makes a marker, so there a new one needs a new marker.
  const layer = Platform.OS === 'android' ? props.zIndex : undefined;
  return (
    <Marker
      key={layer}
      {...props}
      coordinate={toLatLng(at)}
      anchor={CENTRE}
      tracksViewChanges={pictured !== look}
    />
  );
}
