import { MINUTE_MS } from '@winery-guide/rules';
import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';
import { AppState } from 'react-native';
import { followDevice } from '@/stores/place';

function keepFollowing(): () => void {
  const follow = (): void => {
    if (AppState.currentState !== 'background') followDevice();
  };
  follow();
  const timer = setInterval(follow, 2 * MINUTE_MS);
  const returns = AppState.addEventListener('change', follow);
  return () => {
    clearInterval(timer);
    returns?.remove();
  };
}

/** Takes a position when the screen comes into view, on returning to the app, and every two minutes between. */
export function useFollowedDevice(enabled = true): void {
  useFocusEffect(useCallback(() => (enabled ? keepFollowing() : undefined), [enabled]));
}
