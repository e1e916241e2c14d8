import { everyDay, publishWinery } from '@winery-guide/client/testing';
import { box, button, expect, inspect, link, test, text, visit } from './testing/fixtures';

const wine = (name: string) => ({ name, type: 'white' as const, abv: 12 });
const rooms = [{ name: 'Barn', hours: everyDay('00:00', '00:00'), feeCents: 1200 }];
const food = [{ name: 'Cheese board' }];

test.beforeEach(async ({ guide: { admin } }) => {
  await publishWinery(admin.api, { name: 'Alder Cellars', rooms, food, wines: [wine('Dry Riesling')] });
  await publishWinery(admin.api, {
    name: 'Birch Cellars',
    lat: 42.5,
    rooms,
    tags: ['local favourite'],
    wines: [wine('Rosé')],
  });
  await publishWinery(admin.api, {
    name: 'Distant Cellars',
    town: 'Napa',
    lat: 38.3,
    lng: -122.3,
    food,
    wines: [wine('Late Riesling')],
  });
});

test('search finds near and far wineries through typos, and goes on offline', async ({ page }) => {
  const rows = link(page, /Cellars/);
  const search = box(page, 'Search wineries');
  await visit(page);
  await expect(rows).toHaveCount(2);
  await page.getByRole('tab', { name: 'Search' }).click();
  await expect(button(page, 'local favourite')).toBeVisible();
  await expect(button(page, 'hidden gem')).toBeHidden();
  await inspect(page, 'search-start');
  await button(page, 'local favourite').click();
  await expect(rows).toHaveText([/Birch/]);
  await search.fill('zinfandel');
  await expect(text(page, 'No wineries match')).toBeVisible();
  await inspect(page, 'search-nothing');
  await search.fill('reisling');
  await expect(rows).toHaveText([/Alder.*Pours Dry Riesling/, /Distant.*Pours Late Riesling/]);
  await inspect(page, 'search-results');
  await page.getByRole('checkbox', { name: 'Open now' }).click();
  await expect(rows).toHaveText([/Alder/]);

  await page.context().setOffline(true);
  await search.fill('rose');
  await expect(rows).toHaveText([/Birch.*Pours Rosé/]);
  await expect(page.getByRole('main')).toContainText('Offline, last updated');
  await inspect(page, 'search-offline');
});

test('with no place, a filter searches the whole guide', async ({ page }) => {
  await visit(page, '/search', { at: null });
  await page.getByRole('checkbox', { name: 'Has food' }).click();
  await expect(link(page, /Cellars/)).toHaveCount(2);
  await link(page, /Distant/).click();
  await expect(text(page, 'Cheese board')).toBeVisible();
});
