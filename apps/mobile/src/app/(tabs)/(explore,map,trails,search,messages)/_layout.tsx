import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

// Each tab has a stack of its own, and the winery screens in this folder open inside any of them.
export const unstable_settings = {
  explore: { anchor: 'index' },
  map: { anchor: 'map' },
  trails: { anchor: 'trails/index' },
  search: { anchor: 'search' },
  messages: { anchor: 'messages' },
};

export default function TabStack(): ReactElement {
  return <Stack screenOptions={{ headerShown: false }} />;
}
