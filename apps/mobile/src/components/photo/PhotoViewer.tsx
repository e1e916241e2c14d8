import { Image, type ImageSource } from 'expo-image';
import { useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconAction } from '@/components/ui/Action';
import { Blank } from '@/components/ui/Blank';
import { layout } from '@/components/ui/Layout';
import { Overlay } from '@/components/ui/Overlay';
import { Muted } from '@/components/ui/Words';
import { space, useColors } from '@/lib/theme';

const ZOOM = 2.5;

export interface ViewedPhoto {
  source: ImageSource | string;
  label: string;
}

function Picture({ source, label, scale }: ViewedPhoto & { scale: number }): ReactElement {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const [failed, setFailed] = useState(false);
  const down = useRef<ScrollView>(null);
  const across = useRef<ScrollView>(null);
  if (failed) return <Blank icon="image-off-outline" title="Photo not loaded" />;
  return (
    <View style={layout.fill} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <ScrollView
        ref={down}
        onContentSizeChange={(_, height) =>
          down.current?.scrollTo({ y: (height - room.height) / 2, animated: false })
        }
      >
        <ScrollView
          ref={across}
          horizontal
          tabIndex={0}
          onContentSizeChange={(width) =>
            across.current?.scrollTo({ x: (width - room.width) / 2, animated: false })
          }
        >
          <Image
            accessible
            accessibilityLabel={label}
            source={source}
            // One that needs a sign-in must leave nothing on the device.
            cachePolicy={typeof source === 'string' ? 'disk' : 'none'}
            contentFit="contain"
            allowDownscaling={false}
            onError={() => setFailed(true)}
            style={{ width: room.width * scale, height: room.height * scale }}
          />
        </ScrollView>
      </ScrollView>
    </View>
  );
}

interface Props {
  photos: ViewedPhoto[];
  start?: number;
  onClose(): void;
}

/** Photos over the whole screen, one at a time. It is open while mounted. */
export function PhotoViewer({ photos, start = 0, onClose }: Props): ReactElement {
  const [index, setIndex] = useState(start);
  const [zoomed, setZoomed] = useState(false);
  const { top, bottom, left, right } = useSafeAreaInsets();
  const frame = {
    backgroundColor: useColors().background,
    paddingTop: top,
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
  };
  const photo = photos.at(index % photos.length)!;
  function turn(by: number): void {
    setIndex(index + by);
    setZoomed(false);
  }
  return (
    <Overlay title="Photo" onClose={onClose}>
      <View style={[layout.fill, frame]}>
        <View style={styles.bar}>
          <IconAction icon="close" label="Close" onPress={onClose} />
          <Muted numberOfLines={2} style={[layout.fill, layout.centered]}>
            {photo.label}
          </Muted>
          <IconAction
            icon={zoomed ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={zoomed ? 'Zoom out' : 'Zoom in'}
            onPress={() => setZoomed(!zoomed)}
          />
        </View>
        <Picture key={index} {...photo} scale={zoomed ? ZOOM : 1} />
        {photos.length > 1 && (
          <View style={styles.bar}>
            <IconAction icon="chevron-left" label="Previous photo" onPress={() => turn(-1)} />
            <IconAction icon="chevron-right" label="Next photo" onPress={() => turn(1)} />
          </View>
        )}
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-evenly', padding: space.xs },
});
