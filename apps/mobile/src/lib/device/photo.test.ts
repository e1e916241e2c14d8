import { TINY_JPEG } from '@winery-guide/client/testing';
import Toast from 'react-native-toast-message';
import { photoLibrary } from '@/testing/photo-library';
import { pickPhoto } from './photo';

const ofKilobytes = (kilobytes) => Buffer.alloc(kilobytes * 1024).toString('base64');

test.each([
  [4032, 3024, 1280, 960],
  [3024, 4032, 960, 1280],
  [1280, 1280, 1280, 1280],
  [640, 480, 640, 480],
])('a photo of %i by %i is sent as %i by %i', async (width, height, sentWidth, sentHeight) => {
  photoLibrary.choice = { width, height };
  expect(await pickPhoto()).toMatchObject({ base64: TINY_JPEG });
  expect(photoLibrary.saved).toMatchObject([
    { width: sentWidth, height: sentHeight, format: 'jpeg', compress: 0.7 },
  ]);
});

test('the quality is lowered until the file is 700 KB or less, and no copy stays on the phone', async () => {
  photoLibrary.encode = (quality) => ofKilobytes(quality > 0.5 ? 701 : 700);
  expect((await pickPhoto()).base64).toBe(ofKilobytes(700));
  expect(photoLibrary.saved.map(({ compress }) => compress)).toEqual([0.7, 0.6, 0.5]);
  expect(photoLibrary.cacheFiles.size).toBe(0);
});

test('what is transparent in a PNG is made white before it becomes a JPEG', async () => {
  const [clear, faintRed, black] = [
    [0, 0, 0, 0],
    [255, 0, 0, 51],
    [0, 0, 0, 255],
  ];
  photoLibrary.choice = { width: 3, height: 1, rgba: [...clear, ...faintRed, ...black] };
  await pickPhoto();
  expect(photoLibrary.saved).toMatchObject([
    { format: 'jpeg', rgba: [255, 255, 255, 255, 255, 204, 204, 255, ...black] },
  ]);
  expect(photoLibrary.cacheFiles.size).toBe(0);
});

test('cancelling is silent, and a file that is no photo gets a notice', async () => {
  const notice = jest.spyOn(Toast, 'show');
  photoLibrary.choice = 'cancel';
  expect(await pickPhoto()).toBeUndefined();
  expect(notice).not.toHaveBeenCalled();

  photoLibrary.choice = 'broken';
  expect(await pickPhoto()).toBeUndefined();
  expect(notice.mock.calls[0][0].text1).toMatch(/could not be read as a photo/);
  expect(photoLibrary.cacheFiles.size).toBe(0);
});
