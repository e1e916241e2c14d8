import { TINY_JPEG, inviteStaff, publishWinery, registerVisitor } from '@winery-guide/client/testing';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { chip, fill } from './testing/console';
import { button, expect, inspect, link, test, text, visit } from './testing/fixtures';

test.use({ viewport: { width: 320, height: 640 } });

test('one winery is found among thousands, and imported drafts are published at once', async ({
  page,
  guide,
}) => {
  const file = join(guide.folder, 'members.csv');
  const rows = Array.from(
    { length: 2000 },
    (_, index) => `Estate ${1000 + index},${42 + index / 2000},-76.9`,
  );
  await writeFile(file, ['name,lat,lng', ...rows].join('\n'));
  await guide.run(['import', file]);
  await guide.admin.api.wineries.create({ name: 'Unfinished', town: 'Hammondsport' });

  await visit(page, '/manage', { as: guide.admin });
  await link(page, /Estate 1001/).hover();
  await inspect(page, 'admin-wineries');
  // Past the first page of 50.
  await expect(async () => {
    await page.mouse.wheel(0, 500);
    await expect(link(page, /Estate 106\d/).first()).toBeVisible({ timeout: 300 });
  }).toPass({ intervals: [50] });
  await fill(page, { 'Find a winery': 'estate 2987' });
  await expect(link(page, /Estate/)).toHaveText([/Estate 2987/]);

  await fill(page, { 'Find a winery': '' });
  await chip(page, 'Draft', 'radio').click();
  await button(page, 'Publish all imported drafts').click();
  await button(page, 'Publish all').click();
  await expect(text(page, 'Published 2000 wineries')).toBeVisible();
  await expect(link(page, /Draft/)).toHaveText([/Unfinished/]);
});

test('staff see what an administrator has hidden, and cannot restore it', async ({ page, guide }) => {
  const { api } = guide.admin;
  const photoIds = [(await api.photos.upload(TINY_JPEG)).id];
  const { id } = await publishWinery(api, { photoIds, activities: [{ name: 'Cellar tour' }] });
  const staff = await inviteStaff(guide.connect, api, [id]);
  const asGuest = () => guide.connect(null).wineries.get(id);
  const hideable = {
    winery: '',
    activity: `/activities/${(await asGuest()).activities[0]!.id}`,
    'photo 1': '/photos',
  };

  for (const [name, path] of Object.entries(hideable)) {
    const before = await asGuest();
    await visit(page, `/manage/${id}${path}`, { as: guide.admin });
    await button(page, `Hide ${name}`).click();
    await expect(button(page, `Restore ${name}`)).toBeVisible();
    await inspect(page, `admin-hidden-${name}`);
    expect(await asGuest().catch(() => 'not found')).not.toEqual(before);

    await visit(page, `/manage/${id}${path}`, { as: staff });
    await expect(text(page, 'Hidden by an administrator')).toBeVisible();
    await expect(button(page, /^(Restore|Publish)/)).toHaveCount(0);

    await visit(page, `/manage/${id}${path}`, { as: guide.admin });
    await button(page, `Restore ${name}`).click();
    await expect(button(page, `Hide ${name}`)).toBeVisible();
    expect(await asGuest()).toMatchObject({ photoIds, activities: [{ name: 'Cellar tour' }] });
  }
});

test('staff are removed, an administrator is named, and a reset link is issued', async ({ page, guide }) => {
  const { id } = await publishWinery(guide.admin.api);
  const staff = await inviteStaff(guide.connect, guide.admin.api, [id], { email: 'manager@example.com' });
  const other = await registerVisitor(guide.connect, { email: 'treasurer@example.com' });

  await visit(page, `/manage/${id}/staff`, { as: guide.admin });
  await expect(text(page, staff.email)).toBeVisible();
  await inspect(page, 'admin-staff');
  await button(page, `Remove ${staff.email}`).click();
  await button(page, 'Remove').click();
  await expect(text(page, /Nobody yet/)).toBeVisible();
  expect(await staff.api.account.get()).toMatchObject({ role: 'visitor', wineryIds: [] });

  await page.goto('/admin');
  await link(page, /^Administrators/).click();
  await fill(page, { 'Their e-mail': other.email });
  await button(page, 'Make administrator').click();
  await button(page, 'Confirm').click();
  await expect(text(page, `${other.email} is now an administrator.`)).toBeVisible();
  await inspect(page, 'admin-administrators');
  expect((await other.api.account.get()).role).toBe('admin');

  await button(page, 'Back').click();
  await link(page, /^Password reset/).click();
  await fill(page, { 'Their e-mail': 'nobody@example.com' });
  await button(page, 'Issue link').click();
  await expect(text(page, /No account has this address/)).toBeVisible();
  await fill(page, { 'Their e-mail': staff.email });
  await button(page, 'Issue link').click();
  await page.context().grantPermissions(['clipboard-read', 'clipboard-write']);
  await button(page, 'Copy link').click();
  await inspect(page, 'admin-reset-link');
  const token = new URL(await page.evaluate(() => navigator.clipboard.readText())).searchParams.get('token')!;
  const { auth } = guide.connect(null);
  await auth.reset({ token, password: 'another long password' });
  expect((await auth.login({ email: staff.email, password: 'another long password' })).user.id).toBe(
    staff.user.id,
  );
});
