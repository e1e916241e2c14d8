import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/lib/theme';
import { Action } from './Action';

const HEIGHT = 56;

/** The space to leave under a list, so that its last row scrolls clear of the button. */
export const ADD_BUTTON_CLEARANCE = HEIGHT + 2 * space.lg;

interface Props {
  label: string;
  onPress(): void;
  disabled?: boolean;
  busy?: boolean;
}

/** Floats over the foot of a list. It goes after the list, inside the same Screen. */
export function AddButton(props: Props): ReactElement {
  return <Action {...props} icon="plus" emphasis="filled" style={styles.floating} />;
}

const styles = StyleSheet.create({
  floating: {
    position: 'absolute',
    right: space.lg,
    bottom: space.lg,
    maxWidth: '90%',
    minHeight: HEIGHT,
    paddingRight: space.xl,
    borderRadius: HEIGHT / 2,
    boxShadow: '0 2px 8px rgba(0, 0, 0, 0.25)',
  },
});
