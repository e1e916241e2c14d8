import type { Page } from '@playwright/test';
import { WATKINS_GLEN, everyDay, publishTrail, publishWinery } from '@winery-guide/client/testing';
import { join } from 'node:path';
import { PNG } from 'pngjs';
import { button, expect, inspect, link, readyForOffline, test, text, visit } from './testing/fixtures';
import type { Guide } from './testing/server';

const YATES = join(import.meta.dirname, '../apps/backend/src/roads/testing/yates.osm.pbf');
const DARK = { water: 0x193748, road: 0x4a4446 };
const SATURDAY_AFTERNOON = new Date('2027-06-05T14:00:00-04:00');
const rooms = (open: string, close: string) => [{ name: 'Tasting room', hours: everyDay(open, close) }];
const heron = (page: Page) => button(page, /^Heron Bend, Open now/);

test.beforeEach(async ({ page, guide: { admin } }) => {
  await page.clock.install({ time: SATURDAY_AFTERNOON });
  await publishWinery(admin.api, {
    name: 'Heron Bend',
    lat: 42.48,
    lng: -76.86,
    rooms: rooms('10:00', '17:00'),
  });
  await publishWinery(admin.api, {
    name: 'Night Owl',
    lat: 42.45,
    lng: -76.95,
    rooms: rooms('18:00', '23:00'),
  });
});

test('a pin opens a card with today’s hours, which leads to the winery', async ({ page }) => {
  const complaints: string[] = [];
  page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
  const tiles = page.waitForResponse('**/basemap.pmtiles');
  await visit(page, '/map');
  expect((await tiles).status()).toBe(206);

  await expect(button(page, /^Night Owl, Opens at 6\sPM$/)).toBeInViewport();
  expect(await heron(page).boundingBox()).toMatchObject({ width: 44, height: 44 });
  await heron(page).click();
  await expect(heron(page)).toHaveAttribute('aria-pressed', 'true');
  await expect(link(page, /Heron Bend/)).toContainText(/Today: 10\sAM – 5\sPM/);
  await expect(text(page, /GeoNames/)).toBeVisible();
  await inspect(page, 'map');

  await page.locator('canvas').click({ position: { x: 20, y: 20 } });
  await expect(link(page, /Heron Bend/)).toBeHidden();
  await heron(page).press('Enter');
  await link(page, /Heron Bend/).click();
  await expect(page).toHaveURL(/\/wineries\//);
  await page.goBack();
  await expect(heron(page)).toBeInViewport();
  expect(complaints).toEqual([]);
});

test('a cluster zooms in, and wineries at one spot open as a list', async ({ page, guide: { admin } }) => {
  await publishWinery(admin.api, { name: 'Far West', lat: 38.3, lng: -122.29 });
  for (const name of ['Upstairs', 'Downstairs'])
    await publishWinery(admin.api, { name, lat: 42.465, lng: -76.78 });
  await visit(page, '/map', { at: null });
  await expect(button(page, /^Far West/)).toBeInViewport();
  await button(page, '4 wineries').click();
  await expect(button(page, '4 wineries')).toBeHidden();
  await button(page, 'Zoom in').click();
  await button(page, '2 wineries').click();
  await expect(link(page, /stairs/)).toHaveCount(2);
  await inspect(page, 'map-one-spot');
});

test('MapLibre stays unloaded until a map is shown', async ({ browser, guide }) => {
  const page = await browser.newPage({ baseURL: guide.url, serviceWorkers: 'block' });
  const scripts: string[] = [];
  page.on('request', (request) => /engine-|maplibre/.test(request.url()) && scripts.push(request.url()));
  await visit(page, '/', { at: WATKINS_GLEN });
  await expect(text(page, 'Heron Bend')).toBeVisible();
  expect(scripts).toEqual([]);
  await page.getByLabel('Map', { exact: true }).click();
  await expect(button(page, /^Heron Bend/)).toBeVisible();
  expect(scripts).not.toEqual([]);
  await page.close();
});

test('offline, pins are drawn without the basemap, which returns with the network', async ({
  page,
  context,
}) => {
  await visit(page, '/');
  await expect(text(page, 'Heron Bend')).toBeVisible();
  await readyForOffline(page);
  await context.setOffline(true);
  await page.goto('/map');
  await heron(page).click();
  await expect(text(page, /^Offline, last updated/)).toBeVisible();

  const tiles = page.waitForResponse((reply) => reply.url().endsWith('.pmtiles') && reply.ok());
  await context.setOffline(false);
  await tiles;
});

test.describe('the ground under an opened trail', () => {
  const SENECA_WEST_SHORE = [
    { name: 'Shale Point', lat: 42.53, lng: -76.925 },
    { name: 'Long Pier', lat: 42.684, lng: -76.956 },
  ];
  const trailMap = (page: Page) => page.getByRole('region', { name: /^Map of/ });

  /** The share of the map that is painted in a colour. */
  async function shareOf(page: Page, colour: number) {
    const { data } = PNG.sync.read(
      await trailMap(page).screenshot({ style: 'button, [role=button] { opacity: 0 }' }),
    );
    let count = 0;
    for (let at = 0; at < data.length; at += 4) if (data.readUIntBE(at, 3) === colour) count++;
    return count / (data.length / 4);
  }

  /** The names of the stored tiles, after adding an old one of some size. */
  const storedTiles = (page: Page, oldBytes = 0) =>
    page.evaluate(async (bytes) => {
      const resultOf = (request) =>
        new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
      const opening = indexedDB.open('map-ground');
      opening.onupgradeneeded = () => opening.result.createObjectStore('tiles');
      await resultOf(opening);
      const tiles = opening.result.transaction('tiles', 'readwrite').objectStore('tiles');
      if (bytes) tiles.put({ data: new Blob([new Uint8Array(bytes)]), keptAt: 0 }, 'old');
      const names = resultOf(tiles.getAllKeys());
      await new Promise((resolve) => (tiles.transaction.oncomplete = resolve));
      return names;
    }, oldBytes);

  async function openThenGoOffline(page: Page, guide: Guide, extract?: string) {
    const stops = [];
    for (const stop of SENECA_WEST_SHORE) stops.push(await publishWinery(guide.admin.api, stop));
    const trail = await publishTrail(guide.admin.api, stops);
    if (extract) await guide.run(['region', extract]);
    // In the dark, nothing but a road has a road's colour.
    await page.emulateMedia({ colorScheme: 'dark', reducedMotion: 'reduce' });
    let lastRequest = Date.now();
    page.on('requestfinished', () => (lastRequest = Date.now()));
    await visit(page, `/trails/${trail.id}`);
    await expect(button(page, /^Stop 2/)).toBeVisible();
    await readyForOffline(page);
    await expect.poll(() => Date.now() - lastRequest, { timeout: 60_000 }).toBeGreaterThan(4000);

    await (await page.context().newCDPSession(page)).send('Network.clearBrowserCache');
    await page.context().setOffline(true);
    await page.reload();
    await expect.poll(() => shareOf(page, DARK.water)).toBeGreaterThan(0.03);
    await text(page, 'Note for Long Pier').click();
    await expect.poll(() => shareOf(page, DARK.water)).toBeGreaterThan(0.2);
  }

  test('is there offline, with no region, in place of older ground when storage is full', async ({
    page,
    guide,
  }) => {
    await page.goto('/api/health');
    expect(await storedTiles(page, 39_990_000)).toEqual(['old']);
    await openThenGoOffline(page, guide);
    expect(await storedTiles(page)).not.toContain('old');
    expect(await shareOf(page, DARK.road)).toBeGreaterThan(0.003);
    await expect(text(page, /OpenStreetMap/)).toBeHidden();
  });

  test('has a region’s streets offline, closer in than it was ever seen', async ({ page, guide }) => {
    await openThenGoOffline(page, guide, YATES);
    // The basemap has no road in the village of Dresden.
    for (let step = 0; step < 4; step++) await button(page, 'Zoom in').click();
    await expect.poll(() => shareOf(page, DARK.road)).toBeGreaterThan(0.06);
    await expect(trailMap(page).getByRole('link', { name: '© OpenStreetMap contributors' })).toBeVisible();
    await inspect(page, 'map-streets-offline');
  });
});

test('without WebGL, the tab says so and leads to Explore', async ({ page }) => {
  await page.addInitScript(() => {
    const { getContext } = HTMLCanvasElement.prototype;
    HTMLCanvasElement.prototype.getContext = function (kind, ...rest) {
      return kind.startsWith('webgl') ? null : getContext.call(this, kind, ...rest);
    };
  });
  await visit(page, '/map');
  await expect(text(page, 'The map is not available')).toBeVisible();
  await button(page, 'Go to Explore').click();
  await expect(link(page, /Heron Bend/)).toBeVisible();
});

test.describe('with no stored copy of the app', () => {
  test.use({ serviceWorkers: 'block' });

  test('a map whose code could not be fetched appears when the network returns', async ({
    page,
    context,
  }) => {
    await visit(page, '/');
    await expect(text(page, 'Heron Bend')).toBeVisible();
    await context.setOffline(true);
    await page.getByLabel('Map', { exact: true }).click();
    await expect(text(page, 'The map is not available')).toBeVisible();
    await context.setOffline(false);
    await expect(heron(page)).toBeVisible();
  });
});
