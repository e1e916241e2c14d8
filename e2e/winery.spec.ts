import { everyDay, publishWinery, registerVisitor, type WineryPlan } from '@winery-guide/client/testing';
import { readFile } from 'node:fs/promises';
import { button, expect, inspect, link, readyForOffline, test, text, visit } from './testing/fixtures';

const dayFromToday = (days: number) =>
  new Date(Date.now() + days * 86_400_000).toLocaleDateString('en-CA', { timeZone: 'America/New_York' });

const HERON: WineryPlan = {
  name: 'Slate Heron Cellars',
  address: '12 Lake Road',
  phone: '607-555-0100',
  website: 'example.com',
  rooms: [{ name: 'The barn', hours: everyDay('10:00', '17:00'), feeCents: 1500 }],
  wines: [
    {
      name: 'Dry Riesling',
      vintage: 2024,
      type: 'white',
      abv: 11.5,
      characteristics: ['lime', 'wet stone'],
      description: 'Grown on shale above the lake.',
    },
  ],
  events: [
    {
      title: 'Supper; wine, and song',
      startsAt: '2099-06-12T18:00:00-07:00',
      endsAt: '2099-06-12T21:30:00-07:00',
      timezone: 'America/Los_Angeles',
      priceNote: '$45 a seat',
      description: 'Five courses.\rEND:VEVENT',
    },
  ],
};

test('a wine and an event open from their winery, and the event downloads as a calendar file', async ({
  page,
  guide,
}) => {
  const { id } = await publishWinery(guide.admin.api, HERON);
  await visit(page, `/wineries/${id}`);
  await link(page, /Dry Riesling/).click();
  await expect(text(page, 'Grown on shale above the lake.')).toBeVisible();
  await inspect(page, 'wine');
  await link(page, /Slate Heron Cellars/).click();
  await link(page, /Supper/).click();
  await expect(button(page, 'Add to calendar')).toBeVisible();
  await inspect(page, 'event');

  const downloading = page.waitForEvent('download');
  await button(page, 'Add to calendar').click();
  const download = await downloading;
  expect(download.suggestedFilename()).toBe('Supper; wine, and song.ics');
  const lines = (await readFile(await download.path(), 'utf8')).split(/[\r\n]+/);
  expect(lines).toEqual(
    expect.arrayContaining([
      String.raw`SUMMARY:Supper\; wine\, and song`,
      'DTSTART:20990613T010000Z',
      'DTEND:20990613T043000Z',
      String.raw`DESCRIPTION:$45 a seat\n\nFive courses.\nEND:VEVENT`,
    ]),
  );
});

test('acceptance 8, offer dates: an offer that ended yesterday is not shown', async ({ page, guide }) => {
  const offers = [
    { title: 'Spring case deal', validFrom: dayFromToday(-30), validTo: dayFromToday(-1) },
    { title: 'Two for one', validFrom: dayFromToday(-30), validTo: dayFromToday(2) },
  ];
  const { id } = await publishWinery(guide.admin.api, { offers });
  await visit(page, `/wineries/${id}`);
  await expect(text(page, 'Two for one')).toBeVisible();
  await expect(text(page, 'Spring case deal')).toHaveCount(0);
});

test('acceptance 10, offline: the cached list and the banner appear, and Message is disabled', async ({
  page,
  guide,
}) => {
  await publishWinery(guide.admin.api, HERON);
  await visit(page, '/', { as: await registerVisitor(guide.connect) });
  await expect(link(page, /Slate Heron/)).toBeVisible();
  await readyForOffline(page);
  await page.context().setOffline(true);
  await page.reload();
  await expect(text(page, /^Offline, last updated/)).toBeVisible();
  await link(page, /Slate Heron/).click();
  await expect(button(page, 'Message')).toBeDisabled();
  await expect(button(page, 'Add to favourites')).toBeDisabled();
  await inspect(page, 'winery-offline');

  await page.context().setOffline(false);
  await button(page, 'Add to favourites').click();
  await expect(button(page, 'Remove from favourites')).toBeEnabled();
  await expect(button(page, 'Message')).toBeEnabled();
  await inspect(page, 'winery-signed-in');
});

test('acceptance 11, share: the share sheet gets the name and a link that opens the winery', async ({
  page,
  guide,
}) => {
  await publishWinery(guide.admin.api, HERON);
  // Chromium on Linux has no share sheet of its own.
  const shared: ShareData[] = [];
  await page.exposeFunction('shareSheet', (data: ShareData) => void shared.push(data));
  await page.addInitScript('navigator.share = (data) => shareSheet(data)');
  await visit(page);
  await link(page, /Slate Heron/).click();
  await button(page, 'Share').click();
  await expect.poll(() => shared).toMatchObject([{ text: 'Slate Heron Cellars' }]);
  await page.goto(shared[0].url!);
  await expect(page.getByRole('heading', { name: 'Slate Heron Cellars' })).toBeVisible();
});
