import { fireEvent, screen, within } from '@testing-library/react-native';
import { TINY_JPEG } from '@winery-guide/client/testing';
import { pass, press } from '@/testing/app';
import { openConsole } from '@/testing/console';

jest.mock('@/lib/device/photo', () => ({
  pickPhoto: async () => ({ base64: require('@winery-guide/client/testing').TINY_JPEG }),
}));

test('photos are added, reordered and deleted, and undo nobody’s edit of the profile', async () => {
  const { admin, winery, stored } = await openConsole({}, '/photos');
  const theirs = (await admin.photos.upload(TINY_JPEG)).id;
  await admin.wineries.update(winery.id, {
    name: 'Renamed',
    phone: '555 0100',
    tags: ['dogs'],
    photoIds: [theirs],
  });
  await press('Add photo');
  const [, mine] = (await stored()).photoIds;
  await press('Show first: photo 2');
  expect((await stored()).photoIds).toEqual([mine, theirs]);
  await press('Delete photo 1');
  fireEvent.press(within(screen.getByLabelText('Delete photo 1?')).getByText('Delete'));
  await pass();
  await pass();
  expect(await stored()).toMatchObject({
    name: 'Renamed',
    phone: '555 0100',
    tags: ['dogs'],
    photoIds: [theirs],
  });
});
