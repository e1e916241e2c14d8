import type { ComponentProps, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space, typeface, useColors } from '@/lib/theme';
import { Glyph, type GlyphName } from './Glyph';

type TextProps = ComponentProps<typeof Text>;

export function Muted({ style, ...props }: TextProps): ReactElement {
  return <Text variant="bodyMedium" {...props} style={[{ color: useColors().onSurfaceVariant }, style]} />;
}

/** The name of a winery, trail or wine in a row or card. */
export function Name({ style, ...props }: TextProps): ReactElement {
  return <Text {...props} style={[styles.name, style]} />;
}

export function Heading(props: TextProps): ReactElement {
  return <Text role="heading" aria-level={2} variant="titleLarge" {...props} />;
}

/** A line of detail after a small icon. */
export function Fact({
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
      <View style={styles.factIcon}>
        <Glyph name={icon} size={16} color={color} />
      </View>
      <Muted style={[styles.factText, color ? { color } : null]}>{children}</Muted>
    </View>
  );
}

export function Tag({ children }: { children: string }): ReactElement {
  const colors = useColors();
  return (
    <Text
      variant="labelMedium"
      style={[styles.tag, { backgroundColor: colors.primaryContainer, color: colors.onPrimaryContainer }]}
    >
      {children}
    </Text>
  );
}

export function Problem({ children }: { children: string | undefined }): ReactElement | null {
  const { error } = useColors();
  return children ? (
    <Text role="alert" variant="bodyMedium" style={{ color: error }}>
      {children}
    </Text>
  ) : null;
}

const styles = StyleSheet.create({
  name: { fontFamily: typeface.title, fontSize: 18, lineHeight: 24, flexShrink: 1 },
  fact: { flexDirection: 'row', gap: 6, flexShrink: 1 },
  factIcon: { paddingTop: 2 },
  factText: { flexShrink: 1 },
  tag: { paddingHorizontal: space.sm, paddingVertical: 2, borderRadius: 6, overflow: 'hidden' },
});
