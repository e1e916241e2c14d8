import { screen } from '@testing-library/react-native';
import { publishTrail, publishWinery } from '@winery-guide/client/testing';
import { launch, press, type } from '@/testing/app';
import { signInAdmin } from '@/testing/stand-in';

// Reanimated's Jest mock cannot run the sortable list, so dragging is tested in Chromium.
jest.mock('react-native-sortables', () => {
  const { View } = require('react-native');
  const Grid = ({ data, renderItem }) =>
    data.map((item, index) => <View key={item.id}>{renderItem({ item, index })}</View>);
  return { Grid, Handle: View };
});

test('stops are added, moved, noted and removed, a hidden one too, with no map', async () => {
  const admin = await signInAdmin();
  const wineries = [];
  for (const name of ['Alder', 'Birch', 'Cedar']) wineries.push(await publishWinery(admin.api, { name }));
  const { id } = await publishTrail(admin.api, wineries.slice(0, 2));
  await admin.api.wineries.changeStatus(wineries[1].id, 'hide');
  await launch(`/admin/trails/${id}`, { as: admin });
  expect(screen.getByText(/Hidden, so visitors do not see this stop/)).toBeOnTheScreen();

  await press(/Birch/);
  await press('Remove Birch');
  await press('Add stops');
  await press(/^Cedar/);
  await press('Done');
  await press(/Cedar/);
  type('Offering note for Cedar', 'x'.repeat(501));
  await press('Move Cedar up');
  await press('Save');
  expect(screen.getByText('At most 500 characters')).toBeOnTheScreen();

  type('Offering note for Cedar', 'Start here.');
  await press('Save');
  const { stops } = await admin.api.trails.get(id);
  expect(stops.map(({ winery, offeringNote }) => [winery.name, offeringNote])).toEqual([
    ['Cedar', 'Start here.'],
    ['Alder', 'Note for Alder'],
  ]);
});
