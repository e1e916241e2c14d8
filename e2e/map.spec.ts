import type { Page } from '@playwright/test';
import { WATKINS_GLEN, everyDay, publishWinery } from '@winery-guide/client/testing';
import { button, expect, inspect, link, readyForOffline, test, text, visit } from './testing/fixtures';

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
