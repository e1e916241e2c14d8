import { AxeBuilder } from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';
import { startGuide, type Guide } from './server';

export * from './app';
export { expect };

/** Each test gets a real server of its own, and fails on a page error or a request to another host. */
export const test = base.extend<{ guide: Guide }>({
  guide: async ({}, provide) => {
    const guide = await startGuide();
    await provide(guide);
    await guide.stop();
  },
  baseURL: ({ guide }, provide) => provide(guide.url),
  page: async ({ page, guide }, provide) => {
    const faults: string[] = [];
    page.on('pageerror', (error) => faults.push(error.stack ?? error.message));
    page.on('request', (request) => {
      if (/^https?:/.test(request.url()) && !request.url().startsWith(guide.url)) faults.push(request.url());
    });
    await provide(page);
    expect(faults).toEqual([]);
  },
});

/** Checks what is on screen with axe, light and dark. With SCREENSHOTS set to a folder, it saves both there. */
export async function inspect(page: Page, name: string) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // Colours are judged once fades have ended.
    await page.waitForTimeout(500);
    if (process.env.SCREENSHOTS)
      await page.screenshot({ path: `${process.env.SCREENSHOTS}/${name}-${colorScheme}.png` });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const serious = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
    expect.soft(serious, `${name}, ${colorScheme}`).toEqual([]);
  }
}
