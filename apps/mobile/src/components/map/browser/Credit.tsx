import type { Map as LibreMap } from 'maplibre-gl';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space } from '@/lib/theme';
import type { MapPalette } from '../palette';

/** Names the ground's sources, and OpenStreetMap from the moment that a region's tile is first drawn. */
export function Credit({ map, palette }: { map: LibreMap; palette: MapPalette }): ReactElement {
  const [hasStreets, setHasStreets] = useState(false);
  useEffect(() => {
    const listener = map.on(
      'sourcedata',
      ({ sourceId, tile }) => sourceId === 'region' && tile && setHasStreets(true),
    );
    return () => listener.unsubscribe();
  }, [map]);
  return (
    <View style={[styles.credit, { backgroundColor: palette.land }]}>
      <Text style={[styles.words, { color: palette.minorName }]}>
        {hasStreets && (
          <>
            <a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer" style={LINK}>
              © OpenStreetMap contributors
            </a>
            {' · '}
          </>
        )}
        Natural Earth · GeoNames (CC BY)
      </Text>
    </View>
  );
}

const LINK = { color: 'inherit', pointerEvents: 'auto' } as const;

const styles = StyleSheet.create({
  credit: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    paddingHorizontal: space.sm,
    borderTopLeftRadius: 6,
    pointerEvents: 'none',
  },
  words: { fontSize: 10, lineHeight: 16 },
});
