import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Fraunces_600SemiBold } from '@expo-google-fonts/fraunces/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { AgeGate } from '@/components/age/AgeGate';
import { layout } from '@/components/ui/Layout';
import { api } from '@/lib/api';
import { page } from '@/lib/device/page';
import { queryClient } from '@/lib/query-client';
import { loadDeviceState, watchDevice } from '@/lib/start-up';
import { useSettings } from '@/stores/settings';
import { NoticeHost } from './NoticeHost';
import { QuestionHost } from './QuestionHost';
import { Themed } from './Themed';

void SplashScreen.preventAutoHideAsync();

export function AppRoot(): ReactElement | null {
  // A build with a missing or unsafe server address stops here, with the reason on screen.
  api();
  const [fontsLoaded, fontError] = useFonts({
    Figtree_400Regular,
    Figtree_600SemiBold,
    Fraunces_600SemiBold,
    // Otherwise each icon is first drawn empty, and every row laid out twice.
    ...MaterialCommunityIcons.font,
  });
  const [stateLoaded, setStateLoaded] = useState(false);
  const adult = useSettings((settings) => settings.age === 'adult');
  // A browser swaps fonts in as they arrive; a phone draws text once.
  const ready = stateLoaded && (Platform.OS === 'web' || fontsLoaded || fontError !== null);

  useEffect(() => {
    void loadDeviceState().finally(() => setStateLoaded(true));
    page.keepForOffline();
    return watchDevice();
  }, []);

  useEffect(() => {
    if (ready) void SplashScreen.hideAsync();
  }, [ready]);

  if (!ready) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <Themed>
        <View style={layout.fill}>
          {/* The gate stands in for the screens, so a shared link keeps its address until it is passed. */}
          {adult ? <Stack screenOptions={{ headerShown: false }} /> : <AgeGate />}
          <QuestionHost />
          <NoticeHost />
        </View>
      </Themed>
    </QueryClientProvider>
  );
}
