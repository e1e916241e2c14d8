import { setStringAsync } from 'expo-clipboard';
import { notify } from '../notices';
import { serverUrl } from './server-url';

export async function shareLink(title: string, path: string): Promise<void> {
  const url = serverUrl() + path;
  // Closing the share sheet rejects, and is no fault.
  if ('share' in navigator) return navigator.share({ title, text: title, url }).catch(() => undefined);
  notify((await setStringAsync(`${title}\n${url}`)) ? 'Link copied' : url);
}
