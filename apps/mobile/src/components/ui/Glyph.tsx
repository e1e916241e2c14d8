import { memo, type ReactElement } from 'react';
import { StyleSheet, Text, type ColorValue, type TextStyle } from 'react-native';
import { reused } from '@/lib/reused-style';
import { typeface, useColors } from '@/lib/theme';
import codes from '../../../assets/glyphs.json';

/** `npm run glyphs -- NAME` adds another of the Material Design Icons. */
export type GlyphName = keyof typeof codes;

interface Props {
  name: GlyphName;
  size?: number;
  color?: ColorValue;
  style?: TextStyle;
}

/** An icon beside words that say the same, so screen readers skip it. */
export const Glyph = memo(function Glyph({ name, size = 20, color, style }: Props): ReactElement {
  const colors = useColors();
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, reused({ fontSize: size, color: color ?? colors.onSurfaceVariant }), style]}
    >
      {String.fromCodePoint(codes[name])}
    </Text>
  );
});

const styles = StyleSheet.create({
  glyph: { fontFamily: typeface.glyphs, fontWeight: 'normal', userSelect: 'none' },
});
