import { describeDay, openingAt } from '@winery-guide/rules';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { Fact, Name } from '@/components/ui/Words';
import { OpeningLine } from '@/components/winery/OpeningLine';
import type { WineryPin } from '@/hooks/pins';
import { useNow, useReader } from '@/stores/clock';

interface Props {
  winery: WineryPin;
  onLeave?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A pin's winery with today's hours, leading to its screen. */
export function PinRow({ winery, onLeave, style }: Props): ReactElement {
  const now = useNow();
  const reader = useReader();
  const open = (): void => {
    onLeave?.();
    router.push(`/wineries/${winery.id}`);
  };
  return (
    <Tap role="link" onPress={open} style={[layout.inline, style]}>
      <View style={styles.text}>
        <Name>{winery.name}</Name>
        <OpeningLine winery={winery} />
        {openingAt(winery, now).state !== 'unknown' && (
          <Fact icon="calendar-today">{`Today: ${describeDay(winery, now, reader)}`}</Fact>
        )}
        {winery.town !== '' && <Fact icon="map-marker-outline">{winery.town}</Fact>}
      </View>
      <Glyph name="chevron-right" size={24} />
    </Tap>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 3 } });
