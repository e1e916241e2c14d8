import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Text } from 'react-native-paper';
import { TARGET, space, useColors, type Colors } from '@/lib/theme';
import { Glyph, type GlyphName } from './Glyph';
import { Tap } from './Tap';

type Emphasis = 'filled' | 'tonal' | 'plain' | 'danger';

interface Props {
  label: string;
  onPress(): void;
  /** A fuller name for screen readers, where the label leans on what is around it. */
  spokenAs?: string;
  icon?: GlyphName;
  emphasis?: Emphasis;
  disabled?: boolean;
  busy?: boolean;
  style?: StyleProp<ViewStyle>;
}

function paint(emphasis: Emphasis, colors: Colors): [background: string, ink: string] {
  if (emphasis === 'filled') return [colors.primary, colors.onPrimary];
  if (emphasis === 'tonal') return [colors.primaryContainer, colors.onPrimaryContainer];
  return ['transparent', emphasis === 'danger' ? colors.error : colors.primary];
}

/** A button. Paper's is 40 points tall and cuts its label to one line, which large text needs more than. */
export function Action({
  label,
  onPress,
  spokenAs,
  icon,
  emphasis = 'plain',
  disabled,
  busy,
  style,
}: Props): ReactElement {
  const [backgroundColor, color] = paint(emphasis, useColors());
  return (
    <Tap
      role="button"
      aria-label={spokenAs ?? label}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={onPress}
      style={[styles.button, { backgroundColor }, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size={18} color={color} />
      ) : (
        icon && <Glyph name={icon} size={18} color={color} />
      )}
      <Text variant="labelLarge" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Tap>
  );
}

interface IconActionProps extends Pick<Props, 'label' | 'onPress' | 'disabled' | 'style'> {
  icon: GlyphName;
  color?: string;
}

export function IconAction({ icon, label, color, style, ...props }: IconActionProps): ReactElement {
  const colors = useColors();
  return (
    <Tap role="button" aria-label={label} style={[styles.icon, style]} {...props}>
      <Glyph name={icon} size={24} color={color ?? colors.onSurface} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: TARGET / 2,
  },
  label: { flexShrink: 1, textAlign: 'center', fontSize: 15 },
  icon: { alignItems: 'center', justifyContent: 'center', borderRadius: TARGET / 2 },
});
