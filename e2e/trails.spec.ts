import type { Page } from '@playwright/test';
import { everyDay, inviteStaff, publishTrail, publishWinery } from '@winery-guide/client/testing';
import {
  box,
  button,
  expect,
  inspect,
  link,
  passAgeGate,
  readyForOffline,
  SATURDAY,
  test,
  text,
  visit,
} from './testing/fixtures';
import type { Guide } from './testing/server';

const FRIDAY_NIGHT = new Date('2027-06-04T21:00:00-04:00');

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
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name: `Visited ${name}` });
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

test('a visitor plans Saturday on Friday night, loses the network and finishes the trail', async ({
  page,
  context,
  guide,
}) => {
  await publishTrail(guide.admin.api, await publishWineries(guide), { name: 'West Shore' });
  await page.clock.setFixedTime(FRIDAY_NIGHT);
  await visit(page, '/trails');
  await expect(link(page, 'West Shore')).toContainText('0 of 3 open now');
  await inspect(page, 'trails');
  await link(page, 'West Shore').click();
  await expect(pin(page, '3, Cedar')).toBeVisible();
  await inspect(page, 'trail');

  await button(page, 'Plan the day').click();
  const sheet = page.getByRole('dialog');
  await expect(sheet.getByRole('checkbox', { name: /Cedar/ })).toContainText('Opens later, at 12:30 PM');
  await inspect(page, 'trail-plan');
  await sheet.getByRole('button', { name: 'Start at 10:45 AM to fit all 3' }).click();
  await button(page, 'Done').click();
  await expect(text(page, '3 of 3 stops open for your whole visit')).toBeVisible();
  await expect(text(page, '$30')).toBeVisible();
  await inspect(page, 'trail-planned');
  await readyForOffline(page);

  await context.setOffline(true);
  await page.clock.setFixedTime(SATURDAY('11:20'));
  await page.reload();
  await expect(text(page, 'Offline, last updated Jun 4, 9 PM')).toBeVisible();
  await tick(page, 'Alder Cellars').click();
  await page.reload();
  await expect(button(page, /^Next: Birch Cellars/)).toContainText('Open now · Closes at 5 PM');
  await page.evaluate(() => void (window.open = (url) => void (document.body.dataset.opened = String(url))));
  await button(page, 'Go to Birch Cellars').click();
  await expect(page.locator('body')).toHaveAttribute('data-opened', /destination=42\.45\d*,-77\.19/);
  await inspect(page, 'trail-on-the-road');

  await pin(page, '3, Cedar').click();
  await button(page, 'Winery page of Cedar Cellars').click();
  await expect(text(page, 'House Riesling 3')).toBeVisible();
  await button(page, 'Back').click();
  await tick(page, 'Birch Cellars').click();
  await tick(page, 'Cedar Cellars').click();
  await expect(text(page, /That’s your day done/)).toBeVisible();
});

test('on a 35-stop trail a pin brings its row into view, and a row moves the map', async ({
  page,
  guide,
}) => {
  const trail = await publishTrail(guide.admin.api, await publishWineries(guide, Array(35).fill('10:00')));
  await visit(page, `/trails/${trail.id}`);
  await expect(pin(page, '30,')).toBeAttached();
  await inspect(page, 'trail-35');
  await pin(page, '30,').press('Enter');
  await expect(text(page, 'Note for Cellar 30')).toBeInViewport();

  await text(page, 'Note for Cellar 31').click();
  const map = await page.getByRole('region', { name: /^Map of/ }).boundingBox();
  const offCentre = async () => {
    const { x, y, width, height } = await pin(page, '31,').boundingBox();
    return Math.hypot(x + width / 2 - map.x - map.width / 2, y + height / 2 - map.y - map.height / 2);
  };
  await expect.poll(offCentre).toBeLessThan(3);
  await page.setViewportSize({ width: 1280, height: 800 });
  await inspect(page, 'trail-wide');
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

test("staff edit their own stop's note, which makes an open editor's save stale", async ({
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

  await button(page, 'Save').click();
  await expect(text(page, /Someone else changed this/)).toBeVisible();
  await expect(box(page, 'Description')).toHaveValue('A quiet road.');
  await button(page, 'Discard mine and load theirs').click();
  await expect(text(page, 'Ask for the library wines.')).toBeVisible();
  await button(page, 'Delete trail').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'No trails yet')).toBeVisible();
});

test('a shared trail opens after the age gate', async ({ page, guide }) => {
  const { id } = await publishTrail(guide.admin.api, await publishWineries(guide, ['10:00']), {
    name: 'One Stop',
  });
  await page.goto(`/trails/${id}`);
  await passAgeGate(page);
  await expect(pin(page, '1, Alder')).toBeInViewport();
  await inspect(page, 'trail-one-stop');
  await button(page, 'Back').click();
  await expect(link(page, 'One Stop')).toBeVisible();
});
