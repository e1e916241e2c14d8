import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useColors } from '@/lib/theme';
import { mapPalette } from '../palette';
import { Pin, layerOf } from '../Pin';
import type { GuideMapProps } from '../types';
import { useSpreadStops } from '../useSpreadStops';
import { PhoneLine } from './PhoneLine';
import { PhoneMarker, fromLatLng } from './PhoneMarker';

/** All that is ours on Google's map. */
export function Overlay({ zoom, ...props }: GuideMapProps & { zoom: number }): ReactElement {
  const { here, selectedId, onSelect, onMarkerDrag } = props;
  const { dark } = useTheme();
  const colors = useColors();
  const palette = mapPalette(dark);
  const { markers, lines, compact } = useSpreadStops(props, zoom);
  return (
    <>
      {lines.map((line, index) => (
        <PhoneLine key={index} line={line} />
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
    </>
  );
}

const styles = StyleSheet.create({
  here: { width: 18, height: 18, borderRadius: 9, borderWidth: 3 },
});
