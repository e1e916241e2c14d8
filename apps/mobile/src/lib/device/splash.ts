import { SplashScreen } from 'expo-router';

export function hideSplash(): void {
  void SplashScreen.hideAsync();
}
