import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

export function hapticTick(): void {
  if (Platform.OS !== 'web') void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);
}
