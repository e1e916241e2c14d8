import UPNG from '@pdf-lib/upng';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat, type ImageRef } from 'expo-image-manipulator';
import { discardCopy } from './photo-copies';

/** False if no pixel needed it. */
function whiten(rgba: Uint8ClampedArray): boolean {
  let changed = false;
  for (let alpha = 3; alpha < rgba.length; alpha += 4) {
    if (rgba[alpha] === 255) continue;
    const opacity = rgba[alpha]! / 255;
    for (let colour = alpha - 3; colour < alpha; colour++)
      rgba[colour] = 255 - (255 - rgba[colour]!) * opacity;
    rgba[alpha] = 255;
    changed = true;
  }
  return changed;
}

/**
 * Lays a picture on white, since what is transparent would turn black in a JPEG. The manipulator fills a
 * background only in a browser, so on a phone the pixels pass through a PNG file.
 */
export async function onWhite(image: ImageRef): Promise<ImageRef> {
  const { uri } = await image.saveAsync({ format: SaveFormat.PNG });
  try {
    const file = new File(uri);
    const png = UPNG.decode(await file.arrayBuffer());
    const pixels = UPNG.toRGBA8(png)[0]!;
    if (!whiten(new Uint8ClampedArray(pixels))) return image;
    file.write(new Uint8Array(UPNG.encode([pixels], png.width, png.height, 0)));
    return await ImageManipulator.manipulate(uri).renderAsync();
  } finally {
    discardCopy(uri);
  }
}
