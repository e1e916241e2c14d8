import { screen } from '@testing-library/react-native';
import { publishWinery } from '@winery-guide/client/testing';
import { launch, press } from '@/testing/app';
import { signInAdmin } from '@/testing/stand-in';

test('a wine shows its details and leads to its winery, until it is hidden', async () => {
  const { api } = await signInAdmin();
  const wine = {
    name: 'Dry Riesling',
    vintage: 2024,
    type: 'white',
    abv: 11.5,
    characteristics: ['lime'],
    description: 'Grown on shale.',
  };
  const { id, wines } = await publishWinery(api, { wines: [wine] });
  const path = `/wineries/${id}/wines/${wines[0].id}`;
  await launch(path);
  for (const words of ['Dry Riesling', '2024 · White · 11.5% ABV', 'lime', 'Grown on shale.']) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
  await press(/Test Cellars/, 'link');
  expect(screen.getByRole('button', { name: 'Directions' })).toBeOnTheScreen();

  await api.sections.setHidden(id, 'wines', wines[0].id, true);
  await launch(path);
  expect(screen.getByText('This wine is not in the guide, or no longer is.')).toBeOnTheScreen();
});
