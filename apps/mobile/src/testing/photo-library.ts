import { TINY_JPEG } from '@winery-guide/client/testing';
import type { ImageResult, SaveOptions } from 'expo-image-manipulator';
import type { ImagePickerResult } from 'expo-image-picker';

const CACHE = 'file:///cache/';

interface Size {
  width: number;
  height: number;
}

const initial = () => ({
  /** What the user picks: a picture of this size, a file that is none, or nothing. */
  choice: { width: 4032, height: 3024 } as Size | 'broken' | 'cancel',
  /** The JPEG that a quality gives. */
  encode: (() => TINY_JPEG) as (quality: number) => string,
  saved: [] as (Size & SaveOptions)[],
  cacheFiles: new Set<string>(),
});

/** The phone's photos, and what the app made of them. */
export const photoLibrary = initial();

export function resetPhotoLibrary() {
  Object.assign(photoLibrary, initial());
}

function newCacheFile() {
  const uri = `${CACHE}${Math.random()}.jpg`;
  photoLibrary.cacheFiles.add(uri);
  return uri;
}

export const pickerModule = {
  async launchImageLibraryAsync(): Promise<ImagePickerResult> {
    if (photoLibrary.choice === 'cancel') return { canceled: true, assets: null };
    // The picker's types allow a size of 0, where the system gives none.
    return { canceled: false, assets: [{ uri: newCacheFile(), width: 0, height: 0 }] };
  },
};

function manipulate() {
  let size = photoLibrary.choice;
  const context = {
    resize(wanted: Partial<Size>) {
      const { width, height } = size as Size;
      const scale = wanted.width ? wanted.width / width : wanted.height! / height;
      size = { width: Math.round(width * scale), height: Math.round(height * scale) };
      return context;
    },
    async renderAsync() {
      const rendered = size;
      if (typeof rendered === 'string') throw new Error('Could not load the image');
      return {
        ...rendered,
        async saveAsync(options: SaveOptions): Promise<ImageResult> {
          photoLibrary.saved.push({ ...rendered, ...options });
          const base64 = options.base64 ? photoLibrary.encode(options.compress ?? 1) : undefined;
          return { ...rendered, uri: newCacheFile(), base64 };
        },
      };
    },
  };
  return context;
}

export const manipulatorModule = { SaveFormat: { JPEG: 'jpeg' }, ImageManipulator: { manipulate } };

export const fileSystemModule = {
  Paths: { cache: { uri: CACHE } },
  File: function (uri: string) {
    return { exists: photoLibrary.cacheFiles.has(uri), delete: () => photoLibrary.cacheFiles.delete(uri) };
  },
};
