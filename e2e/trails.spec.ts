import type { Page } from '@playwright/test';
import { everyDay, publishTrail, publishWinery } from '@winery-guide/client/testing';
import { button, expect, inspect, link, passAgeGate, test, text, visit } from './testing/fixtures';
import type { Guide } from './testing/server';

/** Fictional wineries up the west shore of Keuka Lake. */
async function publishWineries({ admin }: Guide, count: number) {
  const wineries = [];
  for (let index = 0; index < count; index++) {
    wineries.push(
      await publishWinery(admin.api, {
        name: `Cellar ${index + 1}`,
        town: 'Pulteney',
        lat: 42.42 + index * 0.03,
        lng: -77.21 + Math.sin(index / 2) * 0.04,
        rooms: [{ name: 'Tasting room', hours: everyDay('10:00', '17:00'), feeCents: 1000 }],
      }),
    );
  }
  return wineries;
}

const pin = (page: Page, name: string) => page.getByRole('button', { name: new RegExp(`^Stop ${name}`) });

test('on a 35-stop trail a pin brings its row into view, and a row moves the map', async ({
  page,
  guide,
}) => {
  const trail = await publishTrail(guide.admin.api, await publishWineries(guide, 35));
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

test('a shared trail opens after the age gate', async ({ page, guide }) => {
  const { id } = await publishTrail(guide.admin.api, await publishWineries(guide, 1), {
    name: 'One Stop',
  });
  await page.goto(`/trails/${id}`);
  await passAgeGate(page);
  await expect(pin(page, '1, Cellar 1')).toBeInViewport();
  await inspect(page, 'trail-one-stop');
  await button(page, 'Back').click();
  await expect(link(page, 'One Stop')).toBeVisible();
});
