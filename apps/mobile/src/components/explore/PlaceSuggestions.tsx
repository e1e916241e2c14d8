import { formatDistance } from '@winery-guide/rules';
import { LIMITS, type PlaceKind, type PlaceSuggestion } from '@winery-guide/schemas';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { Muted } from '@/components/ui/Words';
import { space, useColors } from '@/lib/theme';
import { counted, dotted } from '@/lib/wording';
import { useReader } from '@/stores/clock';

const KINDS: Record<PlaceKind, { icon: GlyphName; words?: string }> = {
  town: { icon: 'map-marker-outline' },
  postalCode: { icon: 'map-marker-outline' },
  wineRegion: { icon: 'fruit-grapes-outline', words: 'Wine region' },
  county: { icon: 'map-outline' },
  state: { icon: 'map-outline' },
  lake: { icon: 'waves' },
};

interface Props {
  places: PlaceSuggestion[];
  onChoose(place: PlaceSuggestion): void;
}

export function PlaceSuggestions({ places, onChoose }: Props): ReactElement {
  const colors = useColors();
  const reach = formatDistance(LIMITS.nearbyKm, useReader());
  return (
    <View>
      {places.map((place) => {
        const { label, kind, wineries, nearby, lat, lng } = place;
        const count = wineries || nearby ? counted(wineries || nearby!, 'winery', 'wineries') : 'No wineries';
        const detail = dotted(KINDS[kind].words, wineries ? count : `${count} within ${reach}`);
        return (
          <Tap
            key={`${label} ${kind} ${lat},${lng}`}
            role="button"
            aria-label={`${label}, ${detail}`}
            style={[styles.row, { borderColor: colors.outlineVariant }]}
            onPress={() => onChoose(place)}
          >
            <Glyph name={KINDS[kind].icon} color={wineries ? colors.primary : undefined} />
            <View style={layout.fill}>
              <Text variant="titleMedium">{label}</Text>
              <Muted>{detail}</Muted>
            </View>
          </Tap>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.xs,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
});
