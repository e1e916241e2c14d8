import { ImageManipulator, type ImageRef } from 'expo-image-manipulator';

export function onWhite(image: ImageRef): Promise<ImageRef> {
  const { width, height } = image;
  return ImageManipulator.manipulate(image).extent({ width, height, backgroundColor: 'white' }).renderAsync();
}
