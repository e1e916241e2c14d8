import { LIMITS, photoInputSchema } from '@winery-guide/schemas';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { launchImageLibraryAsync, type ImagePickerAsset } from 'expo-image-picker';
import { notify } from '../notices';
import { onWhite } from './on-white';
import { discardCopy } from './photo-copies';

const QUALITIES = [0.7, 0.6, 0.5, 0.4, 0.3, 0.2, 0.1];
/** What cameras write. Anything else may have transparent parts. */
const OPAQUE = /^image\/(jpeg|heic|heif)$/;

export interface PickedPhoto {
  /** A JPEG that the server will take. */
  base64: string;
  /** The same picture, for an image view. */
  uri: string;
}

async function fitted(uri: string): Promise<ImageRef> {
  const context = ImageManipulator.manipulate(uri);
  // Measured after decoding, since the picker may give no size, or the size before rotation.
  const whole = await context.renderAsync();
  const edge = LIMITS.photoEdgePixels;
  if (Math.max(whole.width, whole.height) <= edge) return whole;
  return context.resize(whole.width >= whole.height ? { width: edge } : { height: edge }).renderAsync();
}

async function compressed(image: ImageRef): Promise<string> {
  for (const compress of QUALITIES) {
    const { uri, base64 } = await image.saveAsync({ format: SaveFormat.JPEG, compress, base64: true });
    discardCopy(uri);
    const { data: upload } = photoInputSchema.safeParse({ data: base64 });
    if (upload) return upload.data;
  }
  throw new Error('The photo is too large at every quality.');
}

/** Lets the user choose a photo. Gives nothing when they cancel, or after saying that it cannot be used. */
export async function pickPhoto(): Promise<PickedPhoto | undefined> {
  let original: ImagePickerAsset | undefined;
  try {
    original = (await launchImageLibraryAsync({ mediaTypes: ['images'] })).assets?.[0];
    if (!original) return undefined;
    const image = await fitted(original.uri);
    const base64 = await compressed(OPAQUE.test(original.mimeType ?? '') ? image : await onWhite(image));
    return { base64, uri: `data:image/jpeg;base64,${base64}` };
  } catch {
    notify('That file could not be read as a photo. Choose another.');
    return undefined;
  } finally {
    if (original) discardCopy(original.uri);
  }
}
