import { bareServerUrl } from '@winery-guide/rules';

/** A phone build names its server. The browser build is served by it. */
export function serverUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error('This build has no server address. Set EXPO_PUBLIC_API_URL and build it again.');
  return bareServerUrl(url);
}
