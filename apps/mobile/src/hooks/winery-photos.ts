import type { Winery } from '@winery-guide/schemas';
import { api } from '@/stores/api';

export async function addPhoto(wineryId: string, base64: string): Promise<Winery> {
  const { id } = await api().photos.upload(base64);
  return api().wineries.placePhoto(wineryId, id);
}

export const showPhotoFirst = (wineryId: string, id: string): Promise<Winery> =>
  api().wineries.placePhoto(wineryId, id, { first: true });

export const deletePhoto = (wineryId: string, id: string): Promise<void> =>
  api().wineries.removePhoto(wineryId, id);

export const setPhotoHidden = (id: string, hidden: boolean): Promise<void> =>
  api().photos.setHidden(id, hidden);
