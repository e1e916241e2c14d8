import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { space, useColors } from '@/lib/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Tap } from './Tap';

interface Props {
  label: string;
  onPress(): void;
  /** A checkbox is a filter, a radio is one choice of several, and a button opens something. */
  role?: 'checkbox' | 'radio' | 'button';
  selected?: boolean;
  icon?: GlyphName;
  disabled?: boolean;
}

export function Chip({ label, role = 'checkbox', selected = false, icon, ...props }: Props): ReactElement {
  const colors = useColors();
  const color = selected ? colors.onPrimary : colors.onSurface;
  const glyph = selected && role === 'checkbox' ? 'check' : icon;
  const fill = selected
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
  return (
    <Tap
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      style={styles.target}
      {...props}
    >
      <View style={[styles.chip, fill]}>
        {glyph && <Glyph name={glyph} size={16} color={color} />}
        <Text variant="labelLarge" style={[styles.label, { color }]}>
          {label}
        </Text>
      </View>
    </Tap>
  );
}

export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.row}>{children}</View>;
}

const styles = StyleSheet.create({
  target: { justifyContent: 'center', maxWidth: '100%' },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: 36,
    paddingHorizontal: space.md,
    borderRadius: 18,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
