import type { Page } from '@playwright/test';
import { WATKINS_GLEN, type Person } from '@winery-guide/client/testing';

/** A time of day, HH:mm, on a summer Saturday in the Finger Lakes. */
export const SATURDAY = (time: string) => new Date(`2027-06-05T${time}:00-04:00`);

interface Visit {
  /** Signed in as this person. */
  as?: Person;
  /** The device's position; null leaves location denied. */
  at?: { lat: number; lng: number } | null;
}

/** Opens the app at a path as someone who has passed the age gate before. */
export async function visit(page: Page, path = '/', { as, at = WATKINS_GLEN }: Visit = {}) {
  if (at) {
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation({ latitude: at.lat, longitude: at.lng });
  }
  const stored = (state: object) => JSON.stringify({ state, version: 1 });
  const entries = {
    settings: stored({ age: 'adult' }),
    ...(as && { session: stored({ user: as.user }), 'session-token': as.token }),
  };
  await page.goto('/api/health');
  await page.evaluate((values) => Object.assign(localStorage, values) && undefined, entries);
  await page.goto(path);
}

/** Waits until the browser holds the app itself, as it does a moment after a first visit. */
export async function readyForOffline(page: Page) {
  await page.waitForFunction(() => navigator.serviceWorker.controller !== null);
}

// Screens behind the one in front stay in the page, so these look only at what can be seen.
export const text = (page: Page, words: string | RegExp) => page.getByText(words).filter({ visible: true });
export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const link = (page: Page, name: string | RegExp) => page.getByRole('link', { name });
export const box = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

export async function passAgeGate(page: Page, [month, day, year] = ['6', '15', '1985']) {
  await box(page, 'Month').fill(month);
  await box(page, 'Day').fill(day);
  await box(page, 'Year').fill(year);
  await button(page, 'Continue').click();
  await button(page, 'Yes, that’s right').click();
}
