import type { ReactElement } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { useTheme } from 'react-native-paper';
import { IconAction } from '@/components/ui/Action';
import type { GlyphName } from '@/components/ui/Glyph';
import { TARGET } from '@/lib/theme';

interface Props {
  buttons: { icon: GlyphName; label: string; onPress(): void }[];
  /** Its place over the map. */
  style: StyleProp<ViewStyle>;
}

/** The surface of what floats over the map. In the dark a shadow is not enough to lift it. */
export function useFloating(): ViewStyle {
  const { dark, colors } = useTheme();
  return {
    backgroundColor: dark ? colors.surfaceVariant : colors.surface,
    boxShadow: '0 2px 8px rgba(20, 6, 10, 0.24)',
  };
}

export function MapButtons({ buttons, style }: Props): ReactElement {
  return (
    <View style={[styles.column, useFloating(), style]}>
      {buttons.map((button) => (
        <IconAction key={button.label} {...button} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ column: { position: 'absolute', borderRadius: TARGET / 2 } });
