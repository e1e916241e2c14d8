import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useColors } from '@/lib/theme';

/** A step's buttons, in view under its list. */
export function StepFooter({ back, children }: { back: ReactNode; children: ReactNode }): ReactElement {
  return (
    <View style={[styles.footer, { borderColor: useColors().outlineVariant }]}>
      {back}
      <View style={styles.main}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  main: { flexGrow: 1, flexShrink: 1 },
});
