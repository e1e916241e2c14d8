import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { useDays } from '@/stores/days';
import { launch, press, setNetwork } from '@/testing/app';
// As release 0.1.0 stored them. On a trail of four, Alder was ticked a week ago. Today's plan takes the
// others backwards from 1:30 PM, with an hour at Cedar, and Dogwood was ticked at 2 PM.
import stored from '@/testing/plans-0.1.0.json';
import { stop } from '@/testing/trail';

async function upgrade(entries = Object.entries(stored)) {
  await AsyncStorage.multiSet(entries);
  await setNetwork(false);
  await launch('/trails');
}

test('a plan opens as a day with no network, in its order, with its stays, notes and tick', async () => {
  await upgrade();
  await press(/Today · 3 stops/, 'link');
  expect(stop('Dogwood')).toHaveTextContent(/^1Left at 2 PM/);
  expect(stop('Cedar')).toHaveTextContent(/^2.*Note for Cedar Cellars/);
  expect(stop('Birch')).toHaveTextContent(/^3/);
  expect(useDays.getState().days.find(({ date }) => date === '2027-06-05')).toMatchObject({
    start: '13:30',
    steps: [{}, { minutes: 60 }, {}],
  });
});

test('a tick of another date becomes a past day, once', async () => {
  await upgrade();
  await launch('/trails');
  await press('1 past day');
  await press(/Sat, May 29 · 1 stop/, 'link');
  expect(stop('Alder')).toHaveTextContent(/Left at 3:10 PM/);
});

test('a plan whose trail is no longer on the device keeps its stops', async () => {
  await upgrade([['plans', stored.plans]]);
  expect(screen.getByRole('link', { name: /Today · 3 stops/ })).toBeOnTheScreen();
});
