import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconAction } from '@/components/ui/Action';
import type { GlyphName } from '@/components/ui/Glyph';
import { TARGET, useColors } from '@/lib/theme';

interface Props {
  buttons: { icon: GlyphName; label: string; onPress(): void }[];
  /** Its place over the map. */
  style: StyleProp<ViewStyle>;
}

export const FLOATING_SHADOW = '0 2px 8px rgba(20, 6, 10, 0.22)';

export function MapButtons({ buttons, style }: Props): ReactElement {
  const colors = useColors();
  return (
    <View
      style={[styles.column, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }, style]}
    >
      {buttons.map((button) => (
        <IconAction key={button.label} {...button} color={colors.onSurfaceVariant} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  column: {
    position: 'absolute',
    borderRadius: TARGET / 2,
    borderWidth: StyleSheet.hairlineWidth,
    boxShadow: FLOATING_SHADOW,
  },
});
