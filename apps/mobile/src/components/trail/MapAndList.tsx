import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, useWindowDimensions } from 'react-native';
import { GuideMap, mapAvailable } from '@/components/map/GuideMap';
import { MapButtons } from '@/components/map/MapButtons';
import type { GuideMapProps } from '@/components/map/types';
import { Action } from '@/components/ui/Action';
import { layout } from '@/components/ui/Layout';
import { WIDE_WINDOW, space } from '@/lib/theme';

const LIST_WIDTH = 440;

export interface MapRoom {
  /** The share of a phone's height that the map takes until it is enlarged. */
  share?: number;
  /** With less height than this for its text size, a phone needs all of it for the list. */
  leastHeight?: number;
}

interface Props extends MapRoom {
  map: GuideMapProps;
  children: ReactNode;
}

/** A map above its list on a phone, and beside it in a wide window. With no map, the list stands alone. */
export function MapAndList({ map, share = 0.36, leastHeight = 480, children }: Props): ReactElement {
  const { width, height, fontScale } = useWindowDimensions();
  const [enlarged, setEnlarged] = useState(false);
  if (!mapAvailable) return <View style={[layout.fill, layout.readable]}>{children}</View>;

  const beside = width >= WIDE_WINDOW || width > height;
  const folded = !beside && !enlarged && height / fontScale < leastHeight;
  const mapShare = enlarged ? 0.68 : folded ? 0 : share;
  return (
    <View style={[layout.fill, beside && styles.beside]}>
      {folded && <Action label="Show the map" icon="map-outline" onPress={() => setEnlarged(true)} />}
      <View style={folded ? styles.folded : { flex: beside ? 1 : mapShare }}>
        <GuideMap {...map} style={layout.fill} />
        {!beside && (
          <MapButtons
            style={styles.resize}
            buttons={[
              {
                icon: enlarged ? 'arrow-collapse-vertical' : 'arrow-expand-vertical',
                label: enlarged ? 'Make the map smaller' : 'Make the map larger',
                onPress: () => setEnlarged(!enlarged),
              },
            ]}
          />
        )}
      </View>
      <View style={beside ? { width: Math.min(LIST_WIDTH, width * 0.6) } : { flex: 1 - mapShare }}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  beside: { flexDirection: 'row-reverse' },
  folded: { display: 'none' },
  resize: { top: space.sm, left: space.sm },
});
