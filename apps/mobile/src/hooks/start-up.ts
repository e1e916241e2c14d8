import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';
import { runClock, stopClock } from '@/stores/clock';
import { isOnline, useConnectivity } from '@/stores/connectivity';
import { useDays } from '@/stores/days';
import { useHolidays } from '@/stores/holidays';
import { restoreWineries } from '@/stores/known-wineries';
import { usePlace } from '@/stores/place';
import { resumeSession } from '@/stores/session';
import { useSettings } from '@/stores/settings';
import { api } from '@/stores/api';
import { queryClient } from '@/lib/query-client';
import { carryCacheOver } from './carried-cache';
import { carryOverPlans } from './carried-plans';
import { followHolidays } from './holidays';

const PROBE_EVERY_MS = 5000;

/** Throws for a build with a missing or unsafe server address, which puts the reason on screen. */
export function checkServerAddress(): void {
  api();
}

export async function loadDeviceState(): Promise<void> {
  const [restored] = await Promise.all([
    restoreWineries(),
    ...[useSettings, usePlace, useDays, useHolidays].map((store) => store.persist.rehydrate()),
  ]);
  // An unreadable cache must not keep the person from their session.
  if (!restored) await carryCacheOver().catch(() => undefined);
  await Promise.allSettled([resumeSession(), carryOverPlans()]);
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
  const stopHolidays = followHolidays();
  const appState = AppState.addEventListener('change', (state) => {
    focusManager.setFocused(state === 'active');
    if (state !== 'active') return;
    runClock();
    // Another tab may have stored newer facts, which this one would otherwise write over.
    if (Platform.OS === 'web') void restoreWineries();
  });
  return () => {
    stopClock();
    stopConnectivity();
    stopHolidays();
    appState?.remove();
  };
}
