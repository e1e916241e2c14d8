import type { Page } from '@playwright/test';
import { everyDay, publishTrail, publishWinery } from '@winery-guide/client/testing';
import { readFile } from 'node:fs/promises';
import {
  SATURDAY,
  box,
  button,
  expect,
  inspect,
  link,
  passAgeGate,
  readyForOffline,
  test,
  text,
  visit,
} from './testing/fixtures';
import type { Guide } from './testing/server';

const FRIDAY_NIGHT = new Date('2027-06-04T21:00:00-04:00');

/** A fictional trail up Seneca Lake's west shore, half of it with no hours, and a winery across the water. */
async function publishGuide({ admin: { api } }: Guide) {
  const room = (more = {}) => [
    { name: 'Tasting room', hours: everyDay('10:00', '17:00', more), feeCents: 1000 },
  ];
  const wineries = [];
  for (const [index, name] of [
    'Alder',
    'Birch',
    'Cedar',
    'Dogwood',
    'Elm',
    'Fir',
    'Gum',
    'Hazel',
    'Ivy',
    'Juniper',
  ].entries()) {
    wineries.push(
      await publishWinery(api, {
        name: `${name} Cellars`,
        town: 'Dundee',
        lat: 42.43 + index * 0.02,
        lng: -76.92 - index * 0.004,
        rooms: [1, 2, 4, 5, 9].includes(index) ? room() : [],
        wines: [{ name: `${name} Riesling`, type: 'white', abv: 12 }],
      }),
    );
  }
  await publishTrail(api, wineries, { name: 'West Shore' });
  await publishWinery(api, {
    name: 'Yew Estate',
    town: 'Hector',
    lat: 42.5,
    lng: -76.865,
    rooms: room({ byAppointment: true }),
  });
  return wineries;
}

const stop = (page: Page, name: string) =>
  page.getByRole('button', { name }).and(page.locator('[aria-expanded]'));
const tick = (page: Page, name: string) => page.getByRole('checkbox', { name: `Visited ${name}` });

async function lookAt(page: Page, time: string) {
  await page.clock.setFixedTime(SATURDAY(time));
  await page.reload();
}

test('a couple plan a day, send it to the other phone, and finish it offline, late and out of order', async ({
  page,
  browser,
  guide,
}) => {
  test.slow();
  await publishGuide(guide);
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.clock.setFixedTime(FRIDAY_NIGHT);
  await visit(page, '/trails');
  await link(page, 'West Shore').click();

  await test.step('two taps give four open stops', async () => {
    await button(page, 'Plan the day').click();
    await expect(page.getByRole('checkbox', { checked: true })).toContainText([
      'Birch',
      'Cedar',
      'Elm',
      'Fir',
    ]);
    await inspect(page, 'day-proposal');
    await button(page, 'Save my day').click();
    await expect(stop(page, 'Birch')).toContainText(/10 AM – 10:45 AM.*Open then.*Note for Birch/);
  });

  await test.step('a winery across the lake is booked, with lunch before it', async () => {
    await button(page, 'Add stops').click();
    await box(page, 'Find a winery').fill('yew');
    await page.getByRole('checkbox', { name: 'Yew Estate' }).click();
    await button(page, 'Add 1 stop').click();
    await expect(stop(page, 'Yew')).toContainText('Needs an appointment');
    await stop(page, 'Yew').click();
    await button(page, 'Booking and stay').click();
    await page.getByRole('radio', { name: '2 PM', exact: true }).click();
    await inspect(page, 'day-booking');
    await button(page, 'Save').click();
    await button(page, 'Add break').click();
    await stop(page, 'Lunch break').click();
    await button(page, 'Less time for the break').click();
    await stop(page, 'Lunch break').click();
    await button(page, 'Reorder to fit').click();
    await expect(stop(page, 'Yew')).toContainText(/2 PM – 2:45 PM.*Booked at 2 PM/);
    await expect(stop(page, 'Lunch break')).toContainText(/Leave by 1:\d\d PM/);
    await expect(text(page, '4 open for your whole visit · 1 booked')).toBeVisible();
    await inspect(page, 'day-planned');
  });

  const download = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  const entry = (await readFile(await (await download).path(), 'utf8')).replace(/\r\n\s/g, '');
  expect(entry).toMatch(/DTSTART:20270605T140000Z[^]*2 PM · Yew Estate/);

  await button(page, 'Share').click();
  await expect(text(page, 'Link copied')).toBeVisible();
  const [, url] = (await page.evaluate(() => navigator.clipboard.readText())).split('\n');
  expect(url).toMatch(/\/day\?date=2027-06-05&start=10:00&stay=45&stops=[\w,-]+@14:00/);
  const rows = (device: Page) => device.getByRole('button', { name: /(AM|PM) – / });
  const planned = await rows(page).allTextContents();

  const phone = await (await browser.newContext()).newPage();
  await test.step('the link opens the same day on a new phone', async () => {
    await phone.clock.setFixedTime(FRIDAY_NIGHT);
    await phone.goto(url);
    await passAgeGate(phone);
    await expect.poll(async () => (await rows(phone).allTextContents()).sort()).toEqual(planned.sort());
    await readyForOffline(phone);
    await phone.waitForLoadState('networkidle');
  });

  const [first, second, third, , fifth] = planned.flatMap(
    (row) => /[A-Z][a-z]+ (Cellars|Estate)/.exec(row)?.[0] ?? [],
  );
  await phone.context().setOffline(true);

  await test.step('they begin late at the second stop, and skip one to keep the booking', async () => {
    await lookAt(phone, '12:15');
    await expect(text(phone, /^Offline/)).toBeVisible();
    await tick(phone, second).click();
    await expect(text(phone, /late for your 2 PM booking at Yew Estate/)).toBeVisible();
    await inspect(phone, 'day-late');
    await button(phone, `Skip ${third}`).click();
    await expect(stop(phone, 'Lunch break')).toContainText('Now – 1 PM');
    await expect(stop(phone, 'Yew')).toContainText('Booked at 2 PM');
  });

  await test.step('the booking runs long, so the rest no longer fits', async () => {
    await lookAt(phone, '15:20');
    await tick(phone, 'Yew Estate').click();
    await expect(text(phone, `${first} closes at 5 PM, during your visit.`)).toBeVisible();
    await button(phone, /^Skip \w+ Cellars$/).click();
    await inspect(phone, 'day-on-the-road');
    await lookAt(phone, '17:05');
    await expect(button(phone, /^Go to/)).toHaveCount(0);
    await tick(phone, fifth).click();
    await expect(text(phone, /That’s your day done/)).toBeVisible();
    await stop(phone, first).click();
    await button(phone, 'Winery').click();
    await expect(text(phone, first.replace('Cellars', 'Riesling'))).toBeVisible();
  });
  await phone.context().close();
});

test('a link opened in a second tab is the same day, and neither tab loses the other’s ticks', async ({
  page,
  context,
  guide,
}) => {
  const [, birch, cedar] = await publishGuide(guide);
  const path = `/day?date=2027-06-05&start=10:00&stay=45&stops=${birch.id},${cedar.id}`;
  await context.clock.setFixedTime(SATURDAY('10:45'));
  await visit(page, path);
  await expect(tick(page, 'Birch')).toBeVisible();
  const other = await context.newPage();
  await other.goto(path);
  await tick(other, 'Birch').click();
  await expect(tick(page, 'Birch')).toBeChecked();
  await tick(page, 'Cedar').click();
  await button(other, 'Back').click();
  await expect(link(other, 'Today · 2 stops')).toContainText('2 visited');
  await inspect(other, 'trails');
});
