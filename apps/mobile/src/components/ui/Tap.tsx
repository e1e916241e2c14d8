import { useId, type ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { keyProps } from '@/lib/device/keys';
import { isStrayTap } from '@/lib/double-tap';
import { TARGET } from '@/lib/theme';

export interface TapProps extends Omit<PressableProps, 'style' | 'role'> {
  role: NonNullable<PressableProps['role']>;
  style?: StyleProp<ViewStyle>;
}

/** Anything pressable: it must have a role, is large enough for a thumb, and dims when pressed. */
export function Tap({ style, onPress, ...props }: TapProps): ReactElement {
  // A button whose name has changed does something else.
  const control = `${useId()} ${props['aria-label']}`;
  return (
    <Pressable
      {...keyProps(props.role)}
      {...props}
      onPress={(event) => isStrayTap(control, event) || onPress?.(event)}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  dimmed: { opacity: 0.5 },
});
