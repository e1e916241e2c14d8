import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { isStrayTap } from '@/lib/double-tap';
import { READABLE_WIDTH, space, useColors } from '@/lib/theme';
import { IconAction } from './Action';
import { Body, layout } from './Layout';
import { Overlay } from './Overlay';
import { Heading } from './Words';

interface Props {
  title: string;
  onClose(): void;
  /** Stays in view under the scrolling body. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal panel at the foot of a phone, or in the middle of a wide window. It is open while mounted. */
export function Sheet({ title, onClose, footer, children }: Props): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const floating = useWindowDimensions().width > READABLE_WIDTH;
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.scrim,
          floating && styles.middle,
          { backgroundColor: colors.backdrop, paddingTop: insets.top + space.xl },
        ]}
      >
        <Pressable
          aria-hidden
          accessibilityRole="none"
          tabIndex={-1}
          style={StyleSheet.absoluteFill}
          onPress={(event) => isStrayTap('backdrop', event) || onClose()}
        />
        <View
          style={[
            styles.panel,
            floating && styles.floating,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          ]}
        >
          <View style={styles.header}>
            <Heading style={layout.fill}>{title}</Heading>
            <IconAction icon="close" label="Close" onPress={onClose} />
          </View>
          <Body contentContainerStyle={styles.body}>{children}</Body>
          {footer && <View style={[styles.footer, { borderColor: colors.outlineVariant }]}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
  middle: { justifyContent: 'center' },
  panel: { width: '100%', flexShrink: 1, borderTopLeftRadius: space.xl, borderTopRightRadius: space.xl },
  floating: { width: 480, borderRadius: space.xl, marginBottom: space.xl },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: space.lg,
    paddingRight: space.sm,
    paddingTop: space.md,
  },
  body: { paddingTop: space.sm },
  footer: {
    padding: space.lg,
    paddingTop: space.md,
    gap: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
});
