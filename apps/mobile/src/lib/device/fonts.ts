import { loadAsync } from 'expo-font';

/** Resolves when text can be drawn, since a phone draws it only once. */
export function addFonts(files: Record<string, number | string>): Promise<void> {
  return loadAsync(files);
}
