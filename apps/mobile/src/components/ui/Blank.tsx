import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { space, useColors } from '@/lib/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Body, layout } from './Layout';
import { Heading, Muted } from './Words';

interface Props {
  icon: GlyphName;
  title: string;
  message?: string;
  /** The next step. */
  children?: ReactNode;
}

/** Stands where there is nothing to show, and says what to do next. */
export function Blank({ icon, title, message, children }: Props): ReactElement {
  const colors = useColors();
  return (
    <Body contentContainerStyle={styles.blank}>
      <View style={[styles.badge, { backgroundColor: colors.primaryContainer }]}>
        <Glyph name={icon} size={40} color={colors.onPrimaryContainer} />
      </View>
      <Heading style={layout.centered}>{title}</Heading>
      {message && (
        <Muted variant="bodyLarge" style={layout.centered}>
          {message}
        </Muted>
      )}
      {children && <View style={styles.steps}>{children}</View>}
    </Body>
  );
}

export function Waiting({ label = 'Loading' }: { label?: string }): ReactElement {
  return (
    <View style={[styles.blank, styles.waiting]}>
      <ActivityIndicator aria-label={label} size="large" color={useColors().primary} />
      <Muted aria-hidden>{label}…</Muted>
    </View>
  );
}

const styles = StyleSheet.create({
  blank: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xl,
    gap: space.md,
    maxWidth: 440,
  },
  waiting: { alignSelf: 'center' },
  badge: { width: 80, height: 80, borderRadius: 40, alignItems: 'center', justifyContent: 'center' },
  steps: { alignSelf: 'stretch', gap: space.sm, marginTop: space.sm },
});
