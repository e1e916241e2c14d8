import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { runClock, stopClock } from '@/stores/clock';
import { isOnline, useConnectivity } from '@/stores/connectivity';
import { usePlace } from '@/stores/place';
import { usePlans } from '@/stores/plans';
import { resumeSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { api } from '@/stores/api';
import { queryClient } from '@/lib/query-client';

const PROBE_EVERY_MS = 5000;

export async function loadDeviceState(): Promise<void> {
  await Promise.all([
    resumeSession(),
    ...[useSettings, usePlace, usePlans].map((store) => store.persist.rehydrate()),
  ]);
}

function watchConnectivity(): () => void {
  let probing = false;
  const probe = async (): Promise<void> => {
    const { connected, reachable } = useConnectivity.getState();
    if (probing || !connected || reachable || !focusManager.isFocused()) return;
    probing = true;
    // The outcome reaches the connectivity store as any call's does.
    await api()
      .wineries.list({ limit: 1 })
      .catch(() => undefined);
    probing = false;
  };

  // NetInfo's own probe would call an outside host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopNetInfo = NetInfo.addEventListener(({ isConnected }) => {
    useConnectivity.setState({ connected: isConnected !== false });
    void probe();
  });
  const stopRecovery = useConnectivity.subscribe((now, before) => {
    if (!isOnline(now) || isOnline(before)) return;
    void queryClient.refetchQueries({ type: 'active', stale: true }, { cancelRefetch: false });
  });
  const timer = setInterval(probe, PROBE_EVERY_MS);
  return () => {
    stopNetInfo();
    stopRecovery();
    clearInterval(timer);
  };
}

/** Follows the clock, the network and returns to the app. Gives back the way to stop. */
export function watchDevice(): () => void {
  runClock();
  const stopConnectivity = watchConnectivity();
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') runClock();
  });
  return () => {
    stopClock();
    stopConnectivity();
    appState?.remove();
  };
}
