import { UNNAMED_GUIDE } from '@winery-guide/schemas';
import { router, useFocusEffect, useSegments } from 'expo-router';
import { useCallback, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useGuide } from '@/hooks/guide';
import { page } from '@/lib/device/page';
import { goBack } from '@/lib/navigation';
import { space, useColors } from '@/lib/theme';
import { IconAction } from './Action';
import { layout } from './Layout';
import { Muted } from './Words';

interface Props {
  title: string;
  /** A tab's first screen: Account is in its header, and there is no way back. */
  tab?: boolean;
  /** For a screen whose body shows the title itself. */
  bareHeader?: boolean;
  /** Lets the body use all of a wide window. */
  wide?: boolean;
  actions?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, tab, bareHeader, wide, actions, children }: Props): ReactElement {
  const { name } = useGuide();
  useFocusEffect(useCallback(() => page.setTitle(title, name), [title, name]));
  const aboveTabBar = useSegments()[0] === '(tabs)';
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const frame = {
    backgroundColor: colors.background,
    paddingTop: insets.top,
    paddingLeft: insets.left,
    paddingRight: insets.right,
    paddingBottom: aboveTabBar ? 0 : insets.bottom,
  };
  return (
    <KeyboardAvoidingView behavior="padding" style={layout.fill}>
      <View style={[layout.fill, frame]}>
        <View style={[styles.header, !wide && layout.readable]}>
          {!tab && <IconAction icon="arrow-left" label="Back" onPress={goBack} />}
          <View style={[styles.title, tab && styles.tabTitle]}>
            {tab && name !== UNNAMED_GUIDE.name && (
              <Muted variant="labelMedium" numberOfLines={1} maxFontSizeMultiplier={1.4}>
                {name}
              </Muted>
            )}
            {!bareHeader && (
              <Text
                role="heading"
                variant={tab ? 'headlineMedium' : 'titleLarge'}
                numberOfLines={2}
                maxFontSizeMultiplier={1.4}
              >
                {title}
              </Text>
            )}
          </View>
          {actions}
          {tab && (
            <IconAction
              icon="account-circle-outline"
              label="Account"
              onPress={() => router.push('/account')}
            />
          )}
        </View>
        <View role="main" style={[layout.fill, !wide && layout.readable]}>
          {children}
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', minHeight: 56, paddingHorizontal: space.xs },
  title: { flex: 1, padding: space.xs },
  tabTitle: { paddingLeft: space.md, paddingVertical: space.sm },
});
