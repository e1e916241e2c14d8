import { publishWinery } from '@winery-guide/client/testing';
import { box, button, expect, inspect, link, test, text, visit } from './testing/fixtures';

test('a visitor picks a main town, then a wine region from its first letters', async ({ page, guide }) => {
  await publishWinery(guide.admin.api, { name: 'Glen Cellars' });
  await publishWinery(guide.admin.api, {
    name: 'Bench Estate',
    town: 'Rutherford',
    lat: 38.46,
    lng: -122.42,
  });
  await visit(page, '/', { at: null });
  await expect(button(page, 'Rutherford, CA, 1 winery')).toBeVisible();
  await inspect(page, 'main-towns');
  await button(page, 'Watkins Glen, NY, 1 winery').click();
  await expect(link(page, 'Glen Cellars')).toBeVisible();

  await button(page, /^Near Watkins Glen/).click();
  await box(page, 'Town or postal code').fill('nap');
  await expect(button(page, /^Napa Valley, CA, Wine region/)).toBeVisible();
  await inspect(page, 'place-suggestions');
  await button(page, /^Napa Valley, CA, Wine region/).click();
  await expect(link(page, 'Bench Estate')).toBeVisible();
});

test('a new winery in Geneva is asked which one', async ({ page, guide }) => {
  await visit(page, '/manage/new', { as: guide.admin });
  await box(page, 'Name').fill('Heron Bend');
  await box(page, 'Town').fill('Geneva');
  await button(page, 'Save as draft').click();
  await expect(button(page, 'Geneva, NY')).toBeVisible();
  await inspect(page, 'which-town');
  await button(page, 'Geneva, NY').click();
  await button(page, 'Save as draft').click();
  await expect(text(page, /The pin is approximate/)).toBeVisible();
  const { items } = await guide.admin.api.wineries.managed();
  expect((await guide.admin.api.wineries.get(items[0].id)).timezone).toBe('America/New_York');
});
