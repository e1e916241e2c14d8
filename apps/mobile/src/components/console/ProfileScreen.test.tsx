import { screen } from '@testing-library/react-native';
import { TINY_JPEG } from '@winery-guide/client/testing';
import { launch, pass, press } from '@/testing/app';
import { fill, openConsole } from '@/testing/console';
import { device } from '@/testing/device';
import { guide } from '@/testing/stand-in';

// This build has no maps key, so all of this works with no map.
const HAMMONDSPORT = { lat: 42.41, lng: -77.22, label: 'Hammondsport', precision: 'town' } as const;
const BY_TOWN = { town: 'Hammondsport', lat: null, lng: null };
beforeEach(() => guide.addPlace('Hammondsport', HAMMONDSPORT));

test('acceptance 3, publish a winery: staff create it by address, and a visitor sees it in Explore', async () => {
  const { staff } = await openConsole({}, '');
  await launch('/manage', { as: staff });
  await press('New winery');
  await fill({ Name: 'Heron Bend', 'Street address': '1 Lake Road', Town: 'Hammondsport' });
  await press('Save as draft');
  await press('Publish');
  expect((await guide.connect().wineries.pins()).items).toMatchObject([
    { name: 'Heron Bend', lat: 42.41, lng: -77.22 },
  ]);
  await launch('/account', { as: staff });
  await press('Sign out');
  await launch('/');
  expect(await screen.findByText('Heron Bend')).toBeOnTheScreen();
});

test('a town with namesakes is asked about, and one tap says which', async () => {
  guide.addPlace('Geneva', { lat: 46.2, lng: 6.15, label: 'Geneva, Switzerland', precision: 'town' });
  guide.addPlace('Geneva', { lat: 42.87, lng: -76.98, label: 'Geneva, NY', precision: 'town' });
  const { admin, staff } = await openConsole({}, '');
  await launch('/manage/new', { as: staff });
  await fill({ Name: 'Heron Bend', Town: 'Geneva' });
  await press('Save as draft');
  expect(screen.getByText(/^Is that Geneva, Switzerland or Geneva, NY\?/)).toBeOnTheScreen();
  await press('Geneva, NY');
  await press('Save as draft');
  const { items } = await admin.wineries.managed({ q: 'Heron Bend' });
  expect(await admin.wineries.get(items[0].id)).toMatchObject({ lat: 42.87, approximate: true });
});

test('other edits leave the pin approximate, and the photos as they are', async () => {
  const { admin, staff, winery, stored } = await openConsole(BY_TOWN, '');
  const photoIds = [(await admin.photos.upload(TINY_JPEG)).id];
  await admin.wineries.update(winery.id, { name: winery.name, ...BY_TOWN, photoIds });
  await launch(`/manage/${winery.id}/profile`, { as: staff });
  expect(screen.getByText(/^Approximate: .* Place it below/)).toBeOnTheScreen();
  await fill({ Website: 'heronbend.example', Tags: 'hidden gem,, dogs ' });
  await press('Save');
  expect(await stored()).toMatchObject({
    website: 'https://heronbend.example',
    tags: ['hidden gem', 'dogs'],
    approximate: true,
    photoIds,
  });
});

test('pasted coordinates place the pin, and say how far it moved', async () => {
  const { stored } = await openConsole(BY_TOWN, '/profile');
  await fill({ Coordinates: 'by the lake' });
  await press('Save');
  expect(screen.getByText(/Enter latitude, then longitude/)).toBeOnTheScreen();
  await fill({ Coordinates: '42.45000° N, 77.22000° W' });
  expect(screen.getByText(/Placed by you, 2.8 mi from where it was/)).toBeOnTheScreen();
  await press('Save');
  expect(await stored()).toMatchObject({ lat: 42.45, lng: -77.22, approximate: false });
});

test('a pin pasted without its minus sign is questioned, and mended with a tap', async () => {
  const { stored } = await openConsole(BY_TOWN, '/profile');
  await fill({ Coordinates: '42.45, 77.22' });
  await press('Save');
  expect(screen.getByText(/^Move the pin 6,3\d\d mi\?/)).toBeOnTheScreen();
  await press('Check it');
  expect((await stored()).lng).toBe(-77.22);
  await press('Use 42.45000, -77.22000');
  await press('Save');
  expect(await stored()).toMatchObject({ lat: 42.45, lng: -77.22, approximate: false });
});

test('a position that is good to only 5 km is not taken for the door', async () => {
  await openConsole(BY_TOWN, '/profile');
  device.accuracyMetres = 5000;
  await press('Use my position');
  expect(screen.getByText(/only to within 3.1 mi, so the pin was not moved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Coordinates')).toHaveDisplayValue('');
});

test('the device’s position places the pin, or says why it cannot', async () => {
  const { stored } = await openConsole(BY_TOWN, '/profile');
  device.position = 'silent';
  await press('Use my position');
  await pass(8000);
  expect(screen.getByText('Your location could not be found.')).toBeOnTheScreen();
  device.position = { lat: 42.412345, lng: -77.2 };
  await press('Use my position');
  await press('Save');
  expect(await stored()).toMatchObject({ lat: expect.closeTo(42.412345, 4), lng: -77.2, approximate: false });
});

test('deleting a winery asks first, and leads back to the list', async () => {
  const { stored } = await openConsole({}, '');
  await press('Delete winery');
  await press('Delete');
  await expect(stored()).rejects.toMatchObject({ status: 404 });
  expect(await screen.findByText('Add your first winery')).toBeOnTheScreen();
});
