import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { space, useColors } from '@/lib/theme';

/** Holds a route's main actions under its list. They wrap where there is no room. */
export function FootBar(props: ViewProps): ReactElement {
  const { surface, outlineVariant } = useColors();
  return <View {...props} style={[footBar.bar, { backgroundColor: surface, borderColor: outlineVariant }]} />;
}

export const footBar = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  action: { flexGrow: 1 },
});
