import { screen } from '@testing-library/react-native';
import { publishWinery, TINY_JPEG } from '@winery-guide/client/testing';
import { launch, press } from '@/testing/app';
import { signInAdmin } from '@/testing/stand-in';

test('a winery’s photo opens enlarged, and leads to the others', async () => {
  const { api } = await signInAdmin();
  const { id } = await publishWinery(api);
  for (let count = 0; count < 3; count++)
    await api.wineries.placePhoto(id, (await api.photos.upload(TINY_JPEG)).id);
  await launch(`/wineries/${id}`);
  await press('Enlarge: Test Cellars, photo 2 of 3');
  for (const number of [1, 3]) {
    await press('Previous photo');
    expect(screen.getByText(`Test Cellars, photo ${number} of 3`)).toBeOnTheScreen();
  }
  await press('Close');
  expect(screen.queryByText(/photo 3 of 3/)).toBeNull();
});
