import { WATKINS_GLEN, everyDay, publishWinery } from '@winery-guide/client/testing';
import { writeFile } from 'node:fs/promises';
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

const room = (open: string, close: string) => ({
  name: 'Tasting room',
  hours: everyDay(open, close),
  feeCents: 1500,
});
const north = (km: number) => ({ lat: WATKINS_GLEN.lat + km / 111.2, lng: WATKINS_GLEN.lng });

test('acceptance 1, age gate: someone of 19 is blocked with an explanation', async ({ page }) => {
  await page.goto('/');
  await expect(box(page, 'Month')).toBeVisible();
  await inspect(page, 'age-gate');
  await passAgeGate(page, ['1', '1', String(new Date().getFullYear() - 19)]);
  await expect(text(page, /only for people aged 21 and over/)).toBeVisible();
  await page.goto('/trails');
  await expect(text(page, 'You must be 21 or older')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await inspect(page, 'age-blocked');
});

test('acceptance 2, empty start: "No wineries nearby yet", then the nearest town with one', async ({
  page,
  guide,
}) => {
  await visit(page);
  await expect(text(page, 'No wineries nearby yet')).toBeVisible();

  await publishWinery(guide.admin.api, {
    name: 'Far Cellars',
    town: 'Napa',
    lat: 38.3,
    lng: -122.29,
    rooms: [room('10:00', '17:00')],
  });
  await page.clock.setFixedTime(SATURDAY('14:00'));
  await page.reload();
  await expect(button(page, /^Try Napa/)).toBeVisible();
  await inspect(page, 'nothing-nearby');
  await button(page, /^Try Napa/).click();
  await expect(link(page, 'Far Cellars')).toContainText('Open now · Closes at 5 PM PDT');
});

test('acceptance 4, overnight hours: 18:00–02:00 is "Open now" at 01:00, and closes on the minute', async ({
  page,
  guide,
}) => {
  await publishWinery(guide.admin.api, { name: 'Night Cellars', rooms: [room('18:00', '02:00')] });
  await page.clock.install({ time: SATURDAY('01:00') });
  await visit(page);
  await expect(link(page, 'Night Cellars')).toContainText('Open now');
  await page.clock.fastForward('01:00:00');
  await expect(link(page, 'Night Cellars')).toContainText('Opens at 6 PM');
});

test('with location denied it asks for a place, and remembers it', async ({ page, guide }) => {
  await publishWinery(guide.admin.api, { name: 'Glen Cellars', rooms: [room('10:00', '17:00')] });
  await visit(page, '/', { at: null });
  await box(page, 'Town or postal code').fill('Xyzzyville');
  await button(page, 'Find wineries').click();
  await expect(text(page, 'Place not found')).toBeVisible();
  await inspect(page, 'ask-place');

  await box(page, 'Town or postal code').fill('geneva');
  await button(page, 'Find wineries').click();
  await expect(link(page, 'Glen Cellars')).toBeVisible();
  await inspect(page, 'explore-namesakes');
  await page.reload();
  await button(page, /^Near Geneva, (NY|New York)/).click();
  await inspect(page, 'change-place');
});

/** Winery 0 to Winery 699, from south to north. All keep daytime hours but Winery 650. */
async function importLongList(guide: Guide) {
  const rows = Array.from({ length: 700 }, (_, index) => {
    const { lat, lng } = north(index / 10);
    return `Winery ${index},${lat},${lng},${index === 650 ? 'Mo-Su 18:00-23:00' : 'Mo-Su 10:00-17:00'}`;
  });
  await writeFile(`${guide.folder}/list.csv`, ['name,lat,lng,hours', ...rows].join('\n'));
  await guide.run(['import', `${guide.folder}/list.csv`, '--publish']);
  await expect.poll(async () => (await guide.admin.api.wineries.list()).items.length).toBe(50);
}

test('a long list follows the keyboard, keeps its place behind other screens, and has an end', async ({
  page,
  guide,
}) => {
  await importLongList(guide);
  await page.clock.setFixedTime(SATURDAY('14:00'));
  await visit(page, '/', { at: north(-1) });
  await expect(text(page, '699 open now · 1 closed')).toBeVisible();
  const row = (number: number) => link(page, new RegExp(`^Winery ${number} `));
  await row(0).focus();
  for (let number = 1; number <= 30; number++) {
    await expect(row(number)).toBeAttached();
    await page.keyboard.press('Tab');
    await expect(row(number)).toBeFocused();
  }

  const left = await row(30).boundingBox();
  await page.keyboard.press('Enter');
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Trails' }).click();
  await page.getByRole('tab', { name: 'Explore' }).click();
  await expect.poll(() => row(30).boundingBox()).toEqual(left);

  await row(30).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 100_000);
    await expect(row(699)).toBeInViewport({ ratio: 0.9, timeout: 500 });
  }).toPass();
  await page.getByRole('checkbox', { name: 'Open now' }).press('Space');
  await expect(row(0)).toBeInViewport();
});

test('a long list that loads behind a shared link draws only its first rows', async ({ page, guide }) => {
  await importLongList(guide);
  const { id } = (await guide.admin.api.wineries.list()).items[0];
  await page.clock.setFixedTime(SATURDAY('14:00'));
  await visit(page, `/wineries/${id}`, { at: north(-1) });
  await button(page, 'Back').click();
  await expect(text(page, '699 open now')).toBeVisible();
  // Now that the place is known, the list loads at once.
  await page.goto(`/wineries/${id}`);
  await expect(page.getByText('699 open now')).toBeAttached();
  expect(await page.locator('[role=link]').count()).toBeLessThan(20);
  await button(page, 'Back').click();
  await expect(link(page, /^Winery 4 /)).toBeInViewport();
});

test('the filters cover wineries beyond the first page, and only a rounded position is sent', async ({
  page,
  guide,
}) => {
  await importLongList(guide);
  const sent: string[] = [];
  page.on(
    'request',
    (request) => request.url().includes('lat=') && sent.push(new URL(request.url()).searchParams.get('lat')),
  );
  await page.clock.setFixedTime(SATURDAY('20:00'));
  await visit(page, '/', { at: { lat: 42.38449, lng: -76.87 } });
  await expect(text(page, '1 open now · 699 closed')).toBeVisible();
  await expect(page.getByRole('link').first()).toContainText('Winery 5');
  expect(new Set(sent)).toEqual(new Set(['42.38']));

  await page.getByRole('checkbox', { name: 'Open now' }).click();
  await expect(page.getByRole('link')).toHaveText([/Winery 650/]);
  await button(page, 'Open at…').click();
  await inspect(page, 'open-at');
  await button(page, 'Another date').click();
  await inspect(page, 'open-at-calendar');
  await button(page, 'Show what is open then').click();
  await expect(text(page, '699 open then · 1 closed')).toBeVisible();
  await expect(page.getByRole('link').first()).toContainText('Open then · Closes at 5 PM');
  await inspect(page, 'explore');
});

test('acceptance 10, offline list: reopened with no network it shows the list, with right labels, and recovers', async ({
  page,
  context,
  guide,
}) => {
  await publishWinery(guide.admin.api, { name: 'Glen Cellars', rooms: [room('10:00', '17:00')] });
  await page.clock.setFixedTime(SATURDAY('14:00'));
  await visit(page);
  await expect(link(page, 'Glen Cellars')).toContainText('Open now');
  await readyForOffline(page);

  await context.setOffline(true);
  await page.clock.setFixedTime(SATURDAY('18:00'));
  await page.reload();
  await expect(text(page, 'Offline, last updated 2 PM')).toBeVisible();
  await expect(link(page, 'Glen Cellars')).toContainText('Opens at 10 AM tomorrow');
  await inspect(page, 'explore-offline');
  await link(page, 'Glen Cellars').click();
  await expect(text(page, 'Saturday (today)')).toBeVisible();
  await button(page, 'Back').click();

  await publishWinery(guide.admin.api, { name: 'New Cellars', ...north(2) });
  await context.setOffline(false);
  await expect(link(page, 'New Cellars')).toBeVisible();
  await expect(text(page, /^Offline/)).toHaveCount(0);
});

test('on a network that hangs, the list shows at once and the banner follows', async ({ page, guide }) => {
  await publishWinery(guide.admin.api, { name: 'Glen Cellars' });
  await visit(page);
  await expect(link(page, 'Glen Cellars')).toBeVisible();
  await readyForOffline(page);

  process.kill(guide.pid, 'SIGSTOP');
  await page.reload();
  await expect(link(page, 'Glen Cellars')).toBeVisible();
  await expect(text(page, /^Offline, last updated/)).toBeVisible();
  process.kill(guide.pid, 'SIGCONT');
  await expect(text(page, /^Offline/)).toHaveCount(0);
});
