import type { ImageSource } from 'expo-image';
import { useMemo } from 'react';
import { api } from '@/stores/api';

/** With the user's sign-in. It stays one object, since a browser fetches a new one again. */
export function usePrivatePhoto(id: string): ImageSource {
  return useMemo(() => api().photos.source(id), [id]);
}

/** A public photo needs no sign-in, and is cached better without one. */
export function publicPhoto(id: string): string {
  return api().photos.source(id).uri;
}
