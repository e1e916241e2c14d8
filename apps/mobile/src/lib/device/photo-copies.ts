import { File, Paths } from 'expo-file-system';

/** Deletes a working copy of a photo from the app's cache, where it would outlast signing out. */
export function discardCopy(uri: string): void {
  if (!uri.startsWith(Paths.cache.uri)) return;
  const copy = new File(uri);
  if (copy.exists) copy.delete();
}
