import AsyncStorage from '@react-native-async-storage/async-storage';
import { device } from './device';

/** All that the app has stored on the phone, as one text. */
export async function storedText() {
  return JSON.stringify([await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()), [...device.keychain]]);
}
