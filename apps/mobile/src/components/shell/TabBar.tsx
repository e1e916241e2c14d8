import { Tabs } from 'expo-router/js-tabs';
import type { ComponentProps, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Glyph, type GlyphName } from '@/components/ui/Glyph';
import { useFreshUser } from '@/hooks/account';
import { useUnreadCount } from '@/hooks/threads';
import { typeface, useColors, type Colors } from '@/lib/theme';

const HEIGHT = 60;

type TabOptions = Exclude<
  ComponentProps<typeof Tabs.Screen>['options'],
  undefined | ((...args: never[]) => unknown)
>;

function tab(title: string, icon: GlyphName, colors: Colors): TabOptions {
  return {
    title,
    tabBarAccessibilityLabel: title,
    tabBarIcon: ({ focused }) => (
      <View style={[styles.pill, focused && { backgroundColor: colors.primaryContainer }]}>
        <Glyph name={icon} size={22} color={focused ? colors.onPrimaryContainer : undefined} />
      </View>
    ),
  };
}

function badge(unread: number, colors: Colors): TabOptions {
  if (unread === 0) return {};
  return {
    tabBarAccessibilityLabel: `Messages, ${unread} unread`,
    tabBarBadge: '',
    tabBarBadgeStyle: [styles.dot, { backgroundColor: colors.error }],
  };
}

export function TabBar(): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const signedIn = useFreshUser() !== null;
  const unread = useUnreadCount();
  return (
    <Tabs
      backBehavior="history"
      screenOptions={{
        headerShown: false,
        tabBarActiveTintColor: colors.primary,
        tabBarInactiveTintColor: colors.onSurfaceVariant,
        tabBarLabelPosition: 'below-icon',
        tabBarLabelStyle: styles.label,
        tabBarStyle: { height: HEIGHT + insets.bottom },
      }}
    >
      <Tabs.Screen name="(explore)" options={tab('Explore', 'compass-outline', colors)} />
      <Tabs.Screen name="(map)" options={tab('Map', 'map-outline', colors)} />
      <Tabs.Screen name="(trails)" options={tab('Trails', 'map-marker-path', colors)} />
      <Tabs.Screen name="(search)" options={tab('Search', 'magnify', colors)} />
      <Tabs.Screen
        name="(messages)"
        options={{
          ...tab('Messages', 'message-outline', colors),
          ...badge(unread, colors),
          href: signedIn ? undefined : null,
        }}
      />
    </Tabs>
  );
}

const styles = StyleSheet.create({
  pill: { width: 56, height: 28, borderRadius: 14, alignItems: 'center', justifyContent: 'center' },
  dot: { top: 0, minWidth: 10, height: 10, borderRadius: 5 },
  label: { fontFamily: typeface.strong, fontWeight: '400', fontSize: 12, lineHeight: 16, marginTop: 2 },
});
