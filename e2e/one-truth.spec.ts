import type { Locator, Page } from '@playwright/test';
import { everyDay, publishTrail, publishWinery, registerVisitor } from '@winery-guide/client/testing';
import { box, button, expect, link, readyForOffline, SATURDAY, test, text, visit } from './testing/fixtures';
import type { Guide } from './testing/server';

/** A reload a few milliseconds after an answer, which no person manages, would come before it is stored. */
const STORING_MS = 500;

interface Screen {
  path: string;
  /** The request by which this screen learns of wineries. */
  asks: RegExp;
  /** What the screen shows if it gives Heron Bend this label. */
  saying(label: string): Locator;
}

async function fillGuide(page: Page, guide: Guide) {
  const { api } = guide.admin;
  const rooms = [{ name: 'Barn', hours: everyDay('10:00', '16:00') }];
  const heron = await publishWinery(api, { name: 'Heron Bend', rooms });
  const other = await publishWinery(api, { name: 'Other Bend', lat: 42.45 });
  const trail = await publishTrail(api, [heron, other]);
  const visitor = await registerVisitor(guide.connect);
  for (const { id } of [heron, other]) await visitor.api.favorites.add(id);

  const inRow = (label: string) => link(page, /Heron Bend/).filter({ hasText: label });
  const anywhere = (label: string) => text(page, label).first();
  const onPin = (label: string) => button(page, `Heron Bend, ${label}`);
  const screens = {
    list: { path: '/', asks: /\/wineries\?.*withinKm/, saying: inRow },
    map: { path: '/map', asks: /\/pins/, saying: onPin },
    winery: { path: `/wineries/${heron.id}`, asks: /\/wineries\//, saying: anywhere },
    trail: { path: `/trails/${trail.id}`, asks: /\/trails\//, saying: anywhere },
    favourites: { path: '/account', asks: /\/favorites/, saying: inRow },
    search: { path: '/search', asks: /\/wineries\?.*q=/, saying: inRow },
  } satisfies Record<string, Screen>;
  return { heron, visitor, screens };
}

async function open(page: Page, { path }: Screen) {
  await page.goto(path);
  if (path === '/search') await box(page, 'Search wineries').fill('bend');
}

/** Opens a screen while the server answers its request and no other, then takes the network away. */
async function learnOnlyOn(page: Page, screen: Screen, sign: Locator) {
  await page.context().setOffline(false);
  await page.route('**/api/**', (route) =>
    screen.asks.test(route.request().url()) ? route.continue() : route.fulfill({ status: 500 }),
  );
  await open(page, screen);
  await expect(sign).toBeVisible();
  await page.unrouteAll();
  await page.context().setOffline(true);
  await page.waitForTimeout(STORING_MS);
}

test('whichever screen learns of a change, every other agrees with it offline', async ({ page, guide }) => {
  test.slow();
  const { heron, visitor, screens } = await fillGuide(page, guide);
  await page.clock.setFixedTime(SATURDAY('14:00'));
  await visit(page, '/', { as: visitor });
  await readyForOffline(page);
  for (const screen of Object.values(screens))
    await learnOnlyOn(page, screen, screen.saying('Open now · Closes at 4 PM'));

  for (const [index, [name, learner]] of Object.entries(screens).entries()) {
    const hours = everyDay('10:00', `${17 + index}:00`);
    await guide.admin.api.sections.update(heron.id, 'rooms', heron.rooms[0].id, { name: 'Barn', hours });
    const label = `Open now · Closes at ${5 + index} PM`;
    await learnOnlyOn(page, learner, learner.saying(label));
    for (const [otherName, other] of Object.entries(screens)) {
      if (other === learner) continue;
      await open(page, other);
      await expect(other.saying(label), `${otherName}, after ${name}`).toBeVisible();
    }
  }

  await guide.admin.api.wineries.changeStatus(heron.id, 'hide');
  const { winery, ...others } = screens;
  await learnOnlyOn(page, winery, text(page, 'Not found'));
  for (const [name, screen] of Object.entries(others)) {
    await open(page, screen);
    const named = (words: RegExp) => link(page, words).or(button(page, words));
    await expect(named(/Other Bend/).first()).toBeVisible();
    await expect(named(/Heron Bend/), name).toHaveCount(0);
  }
});

test('a browser tab that was left open does not write over what another has stored', async ({
  page,
  context,
  guide,
}) => {
  await publishWinery(guide.admin.api, { name: 'Heron Bend' });
  const far = await publishWinery(guide.admin.api, { name: 'Far West', lat: 38.3, lng: -122.29 });
  await visit(page);
  await expect(link(page, /Heron Bend/)).toBeVisible();
  await readyForOffline(page);

  const other = await context.newPage();
  await other.goto(`/wineries/${far.id}`);
  await expect(button(other, 'Directions')).toBeVisible();
  await other.waitForTimeout(STORING_MS);
  await other.close();

  await publishWinery(guide.admin.api, { name: 'New Bend' });
  // A headless browser's tabs are all in view, so it never says that one has come back.
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await button(page, 'Refresh').click();
  await expect(link(page, /New Bend/)).toBeVisible();
  await page.waitForTimeout(STORING_MS);
  await context.setOffline(true);
  await page.goto(`/wineries/${far.id}`);
  await expect(button(page, 'Directions')).toBeVisible();
});
