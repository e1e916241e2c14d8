import { Image } from 'expo-image';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Fact } from '@/components/ui/Words';
import { api } from '@/stores/api';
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
  // A browser fetches again whenever the source is a new object.
  const source = useMemo(() => api().photos.source(id), [id]);
  // A photo that failed is tried again when the signal comes or goes.
  const attempt = `${id} ${useOnline()}`;
  const [failedAttempt, setFailedAttempt] = useState<string>();
  if (failedAttempt !== undefined && failedAttempt !== attempt) setFailedAttempt(undefined);
  return (
    <View style={[styles.frame, { backgroundColor: useColors().surfaceVariant }, style]}>
      {failedAttempt ? (
        <Fact icon="image-off-outline">Photo not loaded</Fact>
      ) : (
        <Image
          source={source}
          cachePolicy="none"
          contentFit={fit}
          accessible
          accessibilityLabel={label}
          onError={() => setFailedAttempt(attempt)}
          style={StyleSheet.absoluteFill}
        />
      )}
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
