import type { Winery } from '@winery-guide/schemas';
import { Image } from 'expo-image';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { api } from '@/stores/api';
import { READABLE_WIDTH, space } from '@/lib/theme';
import { VineyardDrawing } from './VineyardDrawing';

/** A winery's photos, side by side. The drawing behind them stands in while there are none, or no signal. */
export function WineryPhotos({ winery }: { winery: Pick<Winery, 'name' | 'photoIds'> }): ReactElement {
  const { name, photoIds } = winery;
  const width = Math.min(useWindowDimensions().width, READABLE_WIDTH) - 2 * space.lg;
  // With several, the next one peeks in.
  const photoWidth = photoIds.length > 1 ? width - 2 * space.xl : width;
  return (
    <View style={styles.frame}>
      <VineyardDrawing seed={name} />
      {photoIds.length > 0 && (
        <ScrollView
          horizontal
          tabIndex={0}
          snapToInterval={photoWidth}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          style={StyleSheet.absoluteFill}
        >
          {photoIds.map((id, index) => (
            <Image
              key={id}
              // Public photos need no sign-in, and are cached better without one.
              source={api().photos.source(id).uri}
              accessibilityLabel={`${name}, photo ${index + 1} of ${photoIds.length}`}
              transition={150}
              style={{ width: photoWidth }}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: 2, borderRadius: space.lg, overflow: 'hidden' } });
