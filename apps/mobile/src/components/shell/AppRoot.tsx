import { QueryClientProvider } from '@tanstack/react-query';
import { SplashScreen, Stack } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { PoliciesFirst } from '@/components/account/policies/PoliciesFirst';
import { AgeGate } from '@/components/age/AgeGate';
import { layout } from '@/components/ui/Layout';
import { page } from '@/lib/device/page';
import { loadFonts } from '@/lib/fonts';
import { queryClient } from '@/lib/query-client';
import { checkServerAddress, loadDeviceState, watchDevice } from '@/hooks/start-up';
import { useSettings } from '@/stores/settings';
import { NoticeHost } from './NoticeHost';
import { QuestionHost } from './QuestionHost';
import { Themed } from './Themed';

void SplashScreen.preventAutoHideAsync();

export function AppRoot(): ReactElement | null {
  checkServerAddress();
  const [ready, setReady] = useState(false);
  const adult = useSettings((settings) => settings.age === 'adult');

  useEffect(() => {
    void Promise.allSettled([loadDeviceState(), loadFonts()]).then(() => setReady(true));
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
          {adult ? (
            <Stack screenOptions={{ headerShown: false }} />
          ) : (
            <PoliciesFirst>
              <AgeGate />
            </PoliciesFirst>
          )}
          <QuestionHost />
          <NoticeHost />
        </View>
      </Themed>
    </QueryClientProvider>
  );
}
