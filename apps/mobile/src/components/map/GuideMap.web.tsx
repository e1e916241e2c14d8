import { useEffect, useState, type ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Glyph } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Muted } from '@/components/ui/Words';
import { space } from '@/lib/theme';
import { useOnline } from '@/stores/connectivity';
import type { Engine } from './browser/engine';
import { Drawing } from './browser/Drawing';
import { mapPalette } from './palette';
import type { Size } from './projection';
import type { GuideMapProps } from './types';
import { useCamera } from './useCamera';

export const mapAvailable: boolean = true;

export function GuideMap(props: GuideMapProps): ReactElement {
  const { land, minorName } = mapPalette(useTheme().dark);
  const online = useOnline();
  const [container, setContainer] = useState<HTMLDivElement | null>(null);
  const [engine, setEngine] = useState<Engine | 'failed'>();
  const [size, setSize] = useState<Size>();
  const running = engine === 'failed' ? undefined : engine;
  const releaseCamera = useCamera(props, running && size, (to, animated) => running?.move(to, animated));

  // A start that failed for want of a network is tried again when it returns.
  const [retries, setRetries] = useState({ online, count: 0 });
  if (retries.online !== online)
    setRetries({ online, count: retries.count + Number(online && engine === 'failed') });

  useEffect(() => {
    if (!container) return undefined;
    const stop = new AbortController();
    import('./browser/engine')
      .then(({ startEngine }) => startEngine(container, releaseCamera, stop.signal))
      .then(setEngine, () => stop.signal.aborted || setEngine('failed'));
    return () => stop.abort();
  }, [container, releaseCamera, retries.count]);

  return (
    <View
      role="region"
      aria-label={props.label}
      style={[styles.frame, { backgroundColor: land }, props.style]}
      onLayout={({ nativeEvent: { layout: box } }) => box.width > 0 && setSize(box)}
    >
      <div ref={setContainer} style={CONTAINER} hidden={engine === 'failed'} />
      {!engine && <ActivityIndicator aria-label="Loading the map" color={minorName} style={layout.fill} />}
      {running && <Drawing {...props} engine={running} releaseCamera={releaseCamera} />}
      {engine === 'failed' &&
        (props.fallback ?? (
          <View style={styles.notice}>
            <Glyph name="map-outline" size={28} />
            <Muted style={layout.centered}>The map cannot be shown here.</Muted>
          </View>
        ))}
    </View>
  );
}

const CONTAINER = { position: 'absolute', inset: 0, overflow: 'hidden', isolation: 'isolate' } as const;

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
  notice: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
});
