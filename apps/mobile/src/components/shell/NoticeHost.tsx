import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { layout } from '@/components/ui/Layout';
import { Tap } from '@/components/ui/Tap';
import { useAnnouncement } from '@/lib/device/announce';
import type { NoticeAction } from '@/lib/notices';
import { CARD_SHADOW, RADIUS, space, useColors } from '@/lib/theme';

const ABOVE_TAB_BAR = 84;

function Notice({
  text1,
  props,
  isVisible,
}: ToastConfigParams<{ action?: NoticeAction }>): ReactElement | null {
  const colors = useColors();
  const { action } = props;
  useAnnouncement(isVisible ? text1 : undefined);
  if (!isVisible) return null;
  return (
    <View role="alert" style={[styles.notice, { backgroundColor: colors.inverseSurface }]}>
      <Text variant="bodyMedium" style={[layout.fill, styles.text, { color: colors.inverseOnSurface }]}>
        {text1}
      </Text>
      {action && (
        <Tap role="button" onPress={action.onPress} style={styles.action}>
          <Text variant="labelLarge" style={{ color: colors.inversePrimary }}>
            {action.label}
          </Text>
        </Tap>
      )}
    </View>
  );
}

const kinds = {
  notice: (params: ToastConfigParams<{ action?: NoticeAction }>) => <Notice {...params} />,
  // The library draws this kind, empty and off screen, until the first notice.
  success: () => null,
};

export function NoticeHost(): ReactElement {
  return <Toast config={kinds} position="bottom" bottomOffset={useSafeAreaInsets().bottom + ABOVE_TAB_BAR} />;
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    width: '92%',
    maxWidth: 480,
    paddingHorizontal: space.lg,
    borderRadius: RADIUS,
    boxShadow: CARD_SHADOW,
  },
  text: { paddingVertical: space.md },
  action: { justifyContent: 'center' },
});
