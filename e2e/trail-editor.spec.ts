import type { Page } from '@playwright/test';
import { everyDay, inviteStaff, publishTrail, publishWinery } from '@winery-guide/client/testing';
import { box, button, expect, inspect, link, test, text, visit } from './testing/fixtures';
import type { Guide } from './testing/server';

/** Fictional wineries up the west shore of Keuka Lake. */
async function publishWineries({ admin }: Guide, opens = ['10:00', '10:00', '12:30']) {
  const wineries = [];
  for (const [index, open] of opens.entries()) {
    wineries.push(
      await publishWinery(admin.api, {
        name: ['Alder Cellars', 'Birch Cellars', 'Cedar Cellars'][index] ?? `Cellar ${index + 1}`,
        town: 'Pulteney',
        lat: 42.42 + index * 0.03,
        lng: -77.21 + Math.sin(index / 2) * 0.04,
        rooms: [{ name: 'Tasting room', hours: everyDay(open, '17:00'), feeCents: 1000 }],
        wines: [{ name: `House Riesling ${index + 1}`, type: 'white', abv: 12 }],
      }),
    );
  }
  return wineries;
}

const pin = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`^Stop ${name}`) });
const candidate = (page: Page, name: string) => page.getByRole('dialog').getByRole('button', { name });
const storedStops = async ({ admin }: Guide) =>
  (await admin.api.trails.list()).items[0].stops.map(
    ({ winery, offeringNote }) => `${winery.name}: ${offeringNote}`,
  );

test('an administrator builds a trail, reorders it by button and by dragging, and publishes it', async ({
  page,
  guide,
}) => {
  await publishWineries(guide);
  await visit(page, '/admin/trails', { as: guide.admin });
  await button(page, 'New trail').click();
  await box(page, 'Name').fill('West Shore');
  await button(page, 'Add stops').click();
  await box(page, 'Find a winery').fill('cedar');
  await candidate(page, 'Cedar').click();
  await box(page, 'Find a winery').fill('');
  await expect(candidate(page, 'Birch')).toContainText('from the last stop');
  await inspect(page, 'trail-add-stops');
  await candidate(page, 'Birch').click();
  await candidate(page, 'Alder').click();
  await button(page, 'Done').click();

  await button(page, /^\d Alder Cellars/).click();
  await box(page, 'Offering note for Alder Cellars').fill('Start with the Riesling.');
  await button(page, 'Move Alder Cellars up').click();
  await expect(pin(page, '2, Alder')).toBeVisible();
  await inspect(page, 'trail-editor');
  await button(page, /^\d Alder Cellars/).click();

  const handle = page.getByTestId('Drag Cedar Cellars');
  await page.getByTestId('Drag Birch Cellars').hover();
  await handle.hover();
  const start = await handle.boundingBox();
  await page.mouse.down();
  for (let step = 1; step <= 16; step++) {
    await page.mouse.move(start.x + 20, start.y + 26 + step * 10);
    await page.waitForTimeout(40);
  }
  await page.mouse.up();
  await expect(pin(page, '3, Cedar')).toBeVisible();

  await button(page, 'Back').click();
  await button(page, 'Keep editing').click();
  await page.getByRole('radio', { name: 'Published' }).click();
  await button(page, 'Save').click();
  await expect(link(page, 'West Shore')).toContainText('Published · 3 stops');
  await inspect(page, 'admin-trails');
  expect(await storedStops(guide)).toEqual([
    'Alder Cellars: Start with the Riesling.',
    'Birch Cellars: ',
    'Cedar Cellars: ',
  ]);
});

test('a hidden stop is left out, kept through an edit, and returns in its place; a deleted one goes', async ({
  page,
  guide,
}) => {
  const { api } = guide.admin;
  const [alder, birch, cedar] = await publishWineries(guide);
  const { id } = await publishTrail(api, [alder, birch, cedar]);
  await api.wineries.changeStatus(birch.id, 'hide');
  await visit(page, `/trails/${id}`, { as: guide.admin });
  await expect(pin(page, '2, Cedar')).toBeVisible();
  await expect(text(page, 'Birch Cellars')).toHaveCount(0);

  await button(page, 'Edit trail').click();
  await expect(text(page, /Hidden, so visitors do not see this stop/)).toBeVisible();
  await box(page, 'Name').fill('Renamed');
  await button(page, 'Save').click();
  await expect(page.getByRole('heading', { name: 'Renamed' })).toBeVisible();

  await api.wineries.changeStatus(birch.id, 'unhide');
  await api.wineries.remove(alder.id);
  await page.reload();
  await expect(pin(page, '1, Birch')).toBeVisible();
  await expect(text(page, 'Note for Birch Cellars')).toBeVisible();
  await expect(pin(page, '2, Cedar')).toBeVisible();
});

test("staff edit their own stop's note, and an open editor's save keeps it", async ({
  page,
  browser,
  guide,
}) => {
  const wineries = await publishWineries(guide);
  const { id } = await publishTrail(guide.admin.api, wineries, { name: 'West Shore' });
  await visit(page, `/admin/trails/${id}`, { as: guide.admin });
  await box(page, 'Description').fill('A quiet road.');

  const staffPage = await (await browser.newContext({ baseURL: guide.url })).newPage();
  await visit(staffPage, `/manage/${wineries[1].id}/trails`, {
    as: await inviteStaff(guide.connect, guide.admin.api, [wineries[1].id]),
  });
  await box(staffPage, 'West Shore').fill('Ask for the library wines.');
  await inspect(staffPage, 'trail-notes');
  await button(staffPage, 'Save').click();
  await expect.poll(() => storedStops(guide)).toContain('Birch Cellars: Ask for the library wines.');
  await staffPage.context().close();

  const theirs = await guide.admin.api.trails.get(id);
  await guide.admin.api.trails.update(id, { ...theirs, description: 'A busy road.' });
  await button(page, 'Save').click();
  await expect(text(page, /Someone else changed this/)).toBeVisible();
  await expect(box(page, 'Description')).toHaveValue('A quiet road.');
  await button(page, 'Save mine over theirs').click();
  await expect(button(page, 'Delete trail')).toBeHidden();
  await page.goto(`/admin/trails/${id}`);
  await expect(box(page, 'Description')).toHaveValue('A quiet road.');
  await expect(text(page, 'Ask for the library wines.')).toBeVisible();
  await button(page, 'Delete trail').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No trails yet')).toBeVisible();
});

test('a double tap adds one stop, and the editor shows drives and offers the shortest order', async ({
  page,
  guide,
}) => {
  const [alder, birch, cedar] = await publishWineries(guide, Array(6).fill('10:00'));
  const { id } = await publishTrail(guide.admin.api, [], { name: 'West Shore' });
  await visit(page, '/admin/trails', { as: guide.admin });
  await expect(link(page, 'West Shore')).toContainText('Visitors cannot see this trail');
  await guide.admin.api.trails.update(id, {
    name: 'West Shore',
    stops: [birch, alder, cedar].map((winery) => ({ wineryId: winery.id })),
  });
  await link(page, 'West Shore').click();

  await button(page, 'Add stops').click();
  await candidate(page, 'Cellar 4').dblclick();
  await expect(text(page, '4 stops, ending at Cellar 4')).toBeVisible();
  await button(page, 'Done').click();
  await expect(button(page, /^4 Cellar 4/)).toContainText(/\d+ min.* from stop 3/);

  await button(page, 'Shortest order').click();
  await inspect(page, 'trail-shortest-order');
  await button(page, 'Reorder').click();
  await expect(pin(page, '(2|3), Birch')).toBeVisible();
  await inspect(page, 'trail-editor-drives');
});
