import { screen } from '@testing-library/react-native';
import { everyDay, publishTrail, publishWinery } from '@winery-guide/client/testing';
import { signInAdmin } from './stand-in';

/** A trail due north, with 15 minutes between stops, from names and their hours. A name with none lists none. */
export async function publishWestShore(hoursByName) {
  const { api } = await signInAdmin();
  const wineries = [];
  for (const [name, hours] of Object.entries(hoursByName)) {
    const rooms = hours ? [{ name: 'Tasting room', hours: everyDay(...hours), feeCents: 1000 }] : [];
    const profile = { name: `${name} Cellars`, description: `About ${name}`, tags: ['dog friendly'] };
    wineries.push(
      await publishWinery(api, { ...profile, lat: 42.5 + wineries.length / 10, lng: -77, rooms }),
    );
  }
  const trail = await publishTrail(api, wineries, { name: 'West Shore' });
  return { api, wineries, trail, path: `/trails/${trail.id}` };
}

/** A stop's row on a trail or a day. */
export const stop = (name) =>
  screen
    .getAllByRole('button', { name: `${name} Cellars` })
    .find(({ props }) => props.accessibilityState.expanded !== undefined);

export const pins = () => screen.getAllByTestId('google-marker').map(({ props }) => props.accessibilityLabel);
