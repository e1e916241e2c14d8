import { screen } from '@testing-library/react-native';
import { publishWinery } from '@winery-guide/client/testing';
import { launch, pass, press, type } from '@/testing/app';
import { signInAdmin } from '@/testing/stand-in';

async function enterBirthDate(month, day, year) {
  type('Month', month);
  type('Day', day);
  type('Year', year);
  await press('Continue');
}

test('acceptance 1, age gate: someone of 19 is blocked with an explanation, for good', async () => {
  await launch('/', { fresh: true });
  await enterBirthDate('6', '5', '2008');
  await press('Yes, that’s right');
  expect(screen.getByText('You must be 21 or older')).toBeOnTheScreen();
  expect(screen.getByText(/only for people aged 21 and over/)).toBeOnTheScreen();

  await launch('/trails', { fresh: true });
  expect(screen.getByText('You must be 21 or older')).toBeOnTheScreen();
  expect(screen.queryByText('Trails')).toBeNull();
});

test('the date is read back, and a slip can be mended', async () => {
  await launch('/', { fresh: true });
  await enterBirthDate('6', '5', '2016');
  expect(screen.getByText('Were you born on June 5, 2016?')).toBeOnTheScreen();
  await press('Change it');
  await enterBirthDate('6', '5', '2006');
  await press('Yes, that’s right');
  expect(await screen.findByText('No wineries nearby yet')).toBeOnTheScreen();
});

test('a date that cannot be is refused by name', async () => {
  await launch('/', { fresh: true });
  await enterBirthDate('2', '30', '1990');
  expect(screen.getByText('Enter a real date')).toBeOnTheScreen();
  await enterBirthDate('2', '3', '90');
  expect(screen.getByText('Enter the year with four digits')).toBeOnTheScreen();
});

test('a shared link opens after the gate', async () => {
  const winery = await publishWinery((await signInAdmin()).api, { name: 'Linked Cellars' });
  await launch(`/wineries/${winery.id}`, { fresh: true });
  expect(screen.queryByText('Linked Cellars')).toBeNull();
  await enterBirthDate('1', '2', '1980');
  await press('Yes, that’s right');
  await pass();
  expect(await screen.findByText('Linked Cellars')).toBeOnTheScreen();
});
