import { memo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, Text, View, type TextProps } from 'react-native';
import { useAnnouncement } from '@/lib/device/announce';
import { reused } from '@/lib/reused-style';
import { fonts, space, useColors } from '@/lib/theme';
import { Glyph, type GlyphName } from './Glyph';

// Rows are made of these, so they skip Paper's Text, whose styles are converted at every render.
type Props = TextProps & { variant?: `${keyof typeof fonts}` };

export function Muted({ variant = 'bodyMedium', style, ...props }: Props): ReactElement {
  return <Text {...props} style={[fonts[variant], reused({ color: useColors().onSurfaceVariant }), style]} />;
}

/** The name of a winery, trail or wine in a row or card. */
export function Name({ style, ...props }: TextProps): ReactElement {
  return (
    <Text
      {...props}
      style={[fonts.titleLarge, styles.name, reused({ color: useColors().onSurface }), style]}
    />
  );
}

export function Heading({ variant = 'titleLarge', style, ...props }: Props): ReactElement {
  const color = useColors().onSurface;
  return <Text role="heading" aria-level={2} {...props} style={[fonts[variant], { color }, style]} />;
}

/** A line of detail after a small icon. */
export const Fact = memo(function Fact({
  icon,
  color,
  children,
}: {
  icon: GlyphName;
  color?: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.fact}>
      <Glyph name={icon} size={16} color={color} style={styles.factIcon} />
      <Muted style={[styles.factText, color ? reused({ color }) : null]}>{children}</Muted>
    </View>
  );
});

export const Tag = memo(function Tag({ children }: { children: string }): ReactElement {
  const colors = useColors();
  return (
    <Text
      style={[
        fonts.labelMedium,
        styles.tag,
        reused({ backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer }),
      ]}
    >
      {children}
    </Text>
  );
});

export function Problem({ children }: { children: string | undefined }): ReactElement | null {
  const { error } = useColors();
  useAnnouncement(children);
  return children ? (
    <Text role="alert" style={[fonts.bodyMedium, { color: error }]}>
      {children}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  name: { fontSize: 18, lineHeight: 24, flexShrink: 1 },
  fact: { flexDirection: 'row', gap: 6, flexShrink: 1 },
  factIcon: { paddingTop: 2 },
  factText: { flexShrink: 1, minWidth: 0 },
  tag: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: 6, overflow: 'hidden' },
});
