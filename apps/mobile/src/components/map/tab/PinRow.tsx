import { describeDay, localDate, openingAt } from '@winery-guide/rules';
import type { WinerySummary } from '@winery-guide/schemas';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { nameDay } from '@/components/form/WhenPicker';
import { Glyph } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { Fact, Name } from '@/components/ui/Words';
import { OpeningLine } from '@/components/winery/OpeningLine';
import { chosenInstant } from '@/hooks/narrowed';
import { useChoices } from '@/stores/choices';
import { useNow, useReader } from '@/stores/clock';

interface Props {
  winery: WinerySummary;
  onLeave?(): void;
  style?: StyleProp<ViewStyle>;
}

/** A pin's winery with its hours today, or on the chosen day, leading to its screen. */
export function PinRow({ winery, onLeave, style }: Props): ReactElement {
  const now = useNow();
  const reader = useReader();
  const chosen = chosenInstant(winery, useChoices().when);
  const at = chosen ?? now;
  const day = nameDay(localDate(winery.timezone, at), localDate(winery.timezone, now), reader);
  const open = (): void => {
    onLeave?.();
    router.push(`/wineries/${winery.id}`);
  };
  return (
    <Tap role="link" onPress={open} style={[layout.inline, style]}>
      <View style={styles.text}>
        <Name>{winery.name}</Name>
        <OpeningLine winery={winery} at={chosen} />
        {openingAt(winery, at).state !== 'unknown' && (
          <Fact icon="calendar-today">{`${day}: ${describeDay(winery, at, reader)}`}</Fact>
        )}
        {winery.town !== '' && <Fact icon="map-marker-outline">{winery.town}</Fact>}
      </View>
      <Glyph name="chevron-right" size={24} />
    </Tap>
  );
}

const styles = StyleSheet.create({ text: { flex: 1, gap: 3 } });
