import type { Winery } from '@winery-guide/schemas';
import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View, useWindowDimensions } from 'react-native';
import { PhotoViewer } from '@/components/photo/PhotoViewer';
import { Tap } from '@/components/ui/Tap';
import { publicPhoto } from '@/hooks/photos';
import { READABLE_WIDTH, space } from '@/lib/theme';
import { VineyardDrawing } from './VineyardDrawing';

/** A winery's photos, side by side. The drawing behind them stands in while there are none, or no signal. */
export function WineryPhotos({ winery }: { winery: Pick<Winery, 'name' | 'photoIds'> }): ReactElement {
  const { name, photoIds } = winery;
  const photos = photoIds.map((id, index) => ({
    source: publicPhoto(id),
    label: `${name}, photo ${index + 1} of ${photoIds.length}`,
  }));
  const [enlarged, setEnlarged] = useState<number>();
  const width = Math.min(useWindowDimensions().width, READABLE_WIDTH) - 2 * space.lg;
  // With several, the next one peeks in.
  const photoWidth = photoIds.length > 1 ? width - 2 * space.xl : width;
  return (
    <View style={styles.frame}>
      <VineyardDrawing seed={name} />
      {photoIds.length > 0 && (
        <ScrollView
          horizontal
          snapToInterval={photoWidth}
          decelerationRate="fast"
          showsHorizontalScrollIndicator={false}
          style={StyleSheet.absoluteFill}
        >
          {photos.map(({ source, label }, index) => (
            <Tap
              key={source}
              role="button"
              aria-label={`Enlarge: ${label}`}
              style={{ width: photoWidth }}
              onPress={() => setEnlarged(index)}
            >
              <Image
                source={source}
                accessibilityLabel={label}
                transition={150}
                style={StyleSheet.absoluteFill}
              />
            </Tap>
          ))}
        </ScrollView>
      )}
      {enlarged !== undefined && photos.length > 0 && (
        <PhotoViewer photos={photos} start={enlarged} onClose={() => setEnlarged(undefined)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { aspectRatio: 2, borderRadius: space.lg, overflow: 'hidden' } });
