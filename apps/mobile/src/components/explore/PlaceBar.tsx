import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Chip } from '@/components/ui/Chip';
import { Glyph } from '@/components/ui/Glyph';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { Muted } from '@/components/ui/Words';
import { space, useColors } from '@/lib/theme';
import { choosePlace, usePlace, type Origin } from '@/stores/place';

/** Says where distances are measured from, and leads to changing it. */
export function PlaceBar({ origin, onChange }: { origin: Origin; onChange(): void }): ReactElement {
  const colors = useColors();
  const { search, namesakes } = usePlace();
  const place =
    origin.label ?? (search === 'denied' || search === 'unavailable' ? 'your last location' : 'you');
  return (
    <View>
      <Tap role="button" onPress={onChange} style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
        <Glyph name={origin.label ? 'map-marker' : 'crosshairs-gps'} color={colors.primary} />
        <Text variant="bodyLarge" style={layout.fill}>{`Near ${place}`}</Text>
        <Text variant="labelLarge" style={{ color: colors.primary }}>
          Change
        </Text>
      </Tap>
      {namesakes.length > 0 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerStyle={layout.inline}>
          <Muted>Or</Muted>
          {namesakes.map((namesake) => (
            <Chip
              key={namesake.label}
              role="button"
              label={namesake.label}
              onPress={() => choosePlace(namesake)}
            />
          ))}
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: 24,
  },
});
