import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { keyProps } from '@/lib/device/keys';
import { TARGET } from '@/lib/theme';

export interface TapProps extends Omit<PressableProps, 'style' | 'role'> {
  role: NonNullable<PressableProps['role']>;
  style?: StyleProp<ViewStyle>;
}

/** Anything pressable: it must have a role, is large enough for a thumb, and dims when pressed. */
export function Tap({ style, ...props }: TapProps): ReactElement {
  return (
    <Pressable
      {...keyProps(props.role)}
      {...props}
      style={({ pressed }) => [styles.target, style, (pressed || props.disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TARGET, minWidth: TARGET },
  dimmed: { opacity: 0.5 },
});
