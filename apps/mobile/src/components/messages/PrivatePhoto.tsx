import { Image } from 'expo-image';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { PhotoViewer } from '@/components/photo/PhotoViewer';
import { Tap } from '@/components/ui/Tap';
import { Fact } from '@/components/ui/Words';
import { usePrivatePhoto } from '@/hooks/photos';
import { RADIUS, space, useColors } from '@/lib/theme';
import { useOnline } from '@/stores/connectivity';

interface Props {
  id: string;
  label: string;
  fit?: 'cover' | 'contain';
  /** Gives the frame its size. */
  style: StyleProp<ViewStyle>;
}

/** A photo that needs the user's sign-in. It is never cached, so nothing of it stays on the device. */
export function PrivatePhoto({ id, label, fit = 'cover', style }: Props): ReactElement {
  const source = usePrivatePhoto(id);
  const [enlarged, setEnlarged] = useState(false);
  // A photo that failed is tried again when the signal comes or goes.
  const attempt = `${id} ${useOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  if (failedAttempt !== undefined && failedAttempt !== attempt) setFailedAttempt(undefined);
  return (
    <View style={[styles.frame, { backgroundColor: useColors().surfaceVariant }, style]}>
      {failedAttempt ? (
        <Fact icon="image-off-outline">Photo not loaded</Fact>
      ) : (
        <Tap
          role="button"
          aria-label={`Enlarge: ${label}`}
          style={StyleSheet.absoluteFill}
          onPress={() => setEnlarged(true)}
        >
          <Image
            source={source}
            cachePolicy="none"
            contentFit={fit}
            accessibilityLabel={label}
            onError={() => setFailedAttempt(attempt)}
            style={StyleSheet.absoluteFill}
          />
        </Tap>
      )}
      {enlarged && <PhotoViewer photos={[{ source, label }]} onClose={() => setEnlarged(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
});
