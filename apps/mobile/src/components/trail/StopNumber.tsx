import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { useColors } from '@/lib/theme';

export const DISC = 28;

/** A stop's number, drawn as its pin is. */
export function StopNumber({ order, faded }: { order: number | string; faded?: boolean }): ReactElement {
  const colors = useColors();
  const paint = faded
    ? { backgroundColor: colors.surface, borderColor: colors.outline }
    : { backgroundColor: colors.primary, borderColor: colors.primary };
  return (
    <View style={[styles.disc, paint]}>
      <Text
        variant="labelLarge"
        allowFontScaling={false}
        style={{ color: faded ? colors.onSurfaceVariant : colors.onPrimary }}
      >
        {order}
      </Text>
    </View>
  );
}

/** Stands in a number's place, for what has no pin. */
export function StopSign({ icon }: { icon: GlyphName }): ReactElement {
  const { primaryContainer, onPrimaryContainer } = useColors();
  return (
    <View style={[styles.disc, { backgroundColor: primaryContainer, borderColor: primaryContainer }]}>
      <Glyph name={icon} size={16} color={onPrimaryContainer} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    width: DISC,
    height: DISC,
    borderRadius: DISC / 2,
    borderWidth: 1.5,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
