import type { Winery } from '@winery-guide/schemas';
import * as Linking from 'expo-linking';
import { Platform } from 'react-native';
import { notify } from '../notices';

export type Destination = Pick<
  Winery,
  'name' | 'lat' | 'lng' | 'approximate' | 'address' | 'town' | 'postalCode'
>;

function directionsUrl({ name, lat, lng, approximate, address, town, postalCode }: Destination): string {
  // An approximate pin can be miles from the door, so the maps app gets the address instead.
  const target = approximate
    ? encodeURIComponent([address || name, town, postalCode].filter(Boolean).join(', '))
    : `${lat},${lng}`;
  return Platform.select({
    ios: `https://maps.apple.com/?daddr=${target}`,
    android: `geo:0,0?q=${target}`,
    default: `https://www.google.com/maps/dir/?api=1&destination=${target}`,
  });
}

export function openDirections(destination: Destination): void {
  openOutside(directionsUrl(destination), 'No maps app could be opened.');
}

export function openOutside(url: string, failure: string): void {
  // A browser would otherwise leave the guide for the page.
  if (Platform.OS === 'web' && url.startsWith('http')) window.open(url, '_blank', 'noopener,noreferrer');
  else Linking.openURL(url).catch(() => notify(failure));
}
