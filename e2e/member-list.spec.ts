import type { Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { chip } from './testing/console';
import { button, expect, inspect, link, test, text, visit } from './testing/fixtures';

const LIST = `Estate,City,State,Open Days,Hours,Visits,Remarks,Contact Email
QUARRY FERN WINERY,Hector,NY,Wed - Sun,10 AM - 5 PM,Public,Pizza on Fridays,fern@example.org
MCALDER & SONS LLC,Lodi,NY,Sun - Sat,10 AM - 4 PM,APPT ONLY,,
LOW GATE CELLARS,Hector,NY,Mon - Fri,8 AM - 5 PM,No tastings,,
SLATE HOLLOW,Lodi,NY,Sat,8-10,Public,,
`;

async function choose(page: Page, name: string, buffer: Buffer) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Choose a file').click();
  await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer });
}

test.use({ viewport: { width: 320, height: 640 } });

test('a member list is mapped, previewed, imported and downloaded without a shell', async ({
  page,
  guide,
}) => {
  test.slow();
  await visit(page, '/admin/member-list', { as: guide.admin });
  await expect(button(page, 'Choose a file')).toBeVisible();
  await inspect(page, 'member-list');
  await choose(page, 'members.csv', Buffer.from(LIST));

  await expect(text(page, 'Found no column with the wineries’ names.')).toBeVisible({ timeout: 30_000 });
  await link(page, /^Estate/).click();
  await inspect(page, 'member-list-field');
  await chip(page, 'Name', 'radio').click();
  await expect(text(page, /Might limit the hours/)).toBeVisible({ timeout: 30_000 });
  await inspect(page, 'member-list-columns');
  await link(page, /^Remarks/).click();
  await button(page, /^Leave it out/).click();

  await button(page, 'Preview the rows').click();
  await chip(page, 'Publish new wineries').click();
  await expect(text(page, 'Wed–Sun 10 AM – 5 PM')).toBeVisible();
  await inspect(page, 'member-list-rows');
  await button(page, 'Import 4 wineries').click();
  await expect(text(page, 'Imported 4 wineries')).toBeVisible();
  await chip(page, 'To check 1', 'radio').click();
  await inspect(page, 'member-list-result');
  expect((await guide.connect(null).wineries.list({})).items).toHaveLength(3);

  await button(page, 'Done').click();
  const download = page.waitForEvent('download');
  await button(page, 'Download for Excel').click();
  await choose(page, 'wineries.xlsx', await readFile(await (await download).path()));
  await button(page, 'Preview the rows').click();
  await chip(page, 'Apply changes').click();
  await expect(button(page, 'Nothing to import')).toBeDisabled();
});
