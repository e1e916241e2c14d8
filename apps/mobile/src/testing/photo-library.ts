import UPNG from '@pdf-lib/upng';
import { TINY_JPEG } from '@winery-guide/client/testing';
import type { ImageResult, SaveOptions } from 'expo-image-manipulator';
import type { ImagePickerResult } from 'expo-image-picker';

const CACHE = 'file:///cache/';

interface Size {
  width: number;
  height: number;
}

interface Picture extends Size {
  /** Only a PNG has its pixels. */
  rgba?: number[];
}

const initial = () => ({
  /** What the user picks: a picture of this size, a file that is none, or nothing. */
  choice: { width: 4032, height: 3024 } as Picture | 'broken' | 'cancel',
  /** The JPEG that a quality gives. */
  encode: (() => TINY_JPEG) as (quality: number) => string,
  saved: [] as (Picture & SaveOptions)[],
  cacheFiles: new Map<string, ArrayBuffer | undefined>(),
});

/** The phone's photos, and what the app made of them. */
export const photoLibrary = initial();

export function resetPhotoLibrary() {
  Object.assign(photoLibrary, initial());
}

function newCacheFile(bytes?: ArrayBuffer) {
  const uri = `${CACHE}${Math.random()}`;
  photoLibrary.cacheFiles.set(uri, bytes);
  return uri;
}

export const pickerModule = {
  async launchImageLibraryAsync(): Promise<ImagePickerResult> {
    if (photoLibrary.choice === 'cancel') return { canceled: true, assets: null };
    const mimeType = (photoLibrary.choice as Picture).rgba ? 'image/png' : 'image/jpeg';
    // The picker's types allow a size of 0, where the system gives none.
    return { canceled: false, assets: [{ uri: newCacheFile(), mimeType, width: 0, height: 0 }] };
  },
};

function pictureAt(uri: string) {
  const bytes = photoLibrary.cacheFiles.get(uri);
  if (!bytes) return photoLibrary.choice;
  const png = UPNG.decode(bytes);
  return { width: png.width, height: png.height, rgba: [...new Uint8Array(UPNG.toRGBA8(png)[0]!)] };
}

/** As on a phone, a context has no `extent`. */
function manipulate(uri: string) {
  let size = pictureAt(uri);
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
          const { width, height, rgba = [] } = rendered;
          if (options.format === 'png') {
            const png = UPNG.encode([new Uint8Array(rgba).buffer], width, height, 0);
            return { width, height, uri: newCacheFile(png) };
          }
          photoLibrary.saved.push({ ...rendered, ...options });
          const base64 = options.base64 ? photoLibrary.encode(options.compress ?? 1) : undefined;
          return { ...rendered, uri: newCacheFile(), base64 };
        },
      };
    },
  };
  return context;
}

export const manipulatorModule = {
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
  ImageManipulator: { manipulate },
};

export const fileSystemModule = {
  Paths: { cache: { uri: CACHE } },
  File: function (uri: string) {
    const files = photoLibrary.cacheFiles;
    return {
      exists: files.has(uri),
      arrayBuffer: async () => files.get(uri),
      write: (bytes: Uint8Array<ArrayBuffer>) => files.set(uri, bytes.buffer),
      delete: () => files.delete(uri),
    };
  },
};
