import { Share } from 'react-native';
import { serverUrl } from './server-url';

export async function shareLink(title: string, path: string): Promise<void> {
  await Share.share({ title, message: `${title}\n${serverUrl()}${path}` });
}
