import type { ReactElement, ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps, type ViewProps } from 'react-native';
import { reused } from '@/lib/reused-style';
import { CARD_SHADOW, RADIUS, READABLE_WIDTH, space, useColors } from '@/lib/theme';
import { Glyph } from './Glyph';
import { Tap } from './Tap';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  readable: { width: '100%', maxWidth: READABLE_WIDTH, alignSelf: 'center' },
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  wrap: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.sm,
    rowGap: space.xs,
  },
  spread: { flexDirection: 'row', alignItems: 'baseline', justifyContent: 'space-between', gap: space.md },
  apart: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: space.md,
  },
  stack: { gap: space.md },
  tight: { gap: space.xs },
  padded: { padding: space.lg, gap: space.lg },
  centered: { textAlign: 'center' },
});

/** A screen's scrolling body, padded and at a readable width. */
export function Body({
  contentContainerStyle,
  ...props
}: ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[layout.readable, layout.padded, contentContainerStyle]}
      {...props}
    />
  );
}

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.card, { backgroundColor: useColors().surface }, style]} />;
}

interface RowProps {
  children: ReactNode;
  /** With this, the row leads somewhere. */
  onPress?(): void;
  leading?: ReactNode;
  /** Takes the place of the chevron. */
  trailing?: ReactNode;
}

/** A full-width list row with a divider. */
export function Row({ children, onPress, leading, trailing }: RowProps): ReactElement {
  const colors = useColors();
  const style = [styles.row, reused({ backgroundColor: colors.surface, borderColor: colors.outlineVariant })];
  const content = (
    <>
      {leading}
      <View style={styles.rowText}>{children}</View>
      {trailing === undefined ? onPress && <Glyph name="chevron-right" /> : trailing}
    </>
  );
  return onPress ? (
    <Tap role="link" onPress={onPress} style={style}>
      {content}
    </Tap>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS, padding: space.lg, gap: space.sm, boxShadow: CARD_SHADOW },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  rowText: { flex: 1, gap: 3 },
});
