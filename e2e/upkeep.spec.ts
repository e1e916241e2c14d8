import { everyDay, inviteStaff, publishWinery, registerVisitor } from '@winery-guide/client/testing';
import { openMailbox } from '../apps/backend/src/testing/mailbox';
import { chip, fill, registerAndAccept, saveForm } from './testing/console';
import {
  button,
  expect,
  inspect,
  link,
  readyForOffline,
  test as base,
  text,
  visit,
} from './testing/fixtures';
import { startGuide } from './testing/server';

const test = base.extend<{ mailbox: Awaited<ReturnType<typeof openMailbox>> }>({
  mailbox: async ({}, provide) => {
    const mailbox = await openMailbox();
    await provide(mailbox);
    await mailbox.close();
  },
  guide: async ({ mailbox }, provide) => {
    const guide = await startGuide(undefined, undefined, { SMTP_URL: mailbox.url });
    await provide(guide);
    await guide.stop();
  },
});
test.use({ viewport: { width: 320, height: 640 } });

const MEMBERS = `Name,Town,Latitude,Longitude,Hours,Phone,Email
Heron Bend,Watkins Glen,42.38,-76.88,Daily 11am-5pm,607-555-0101,heron@example.org
Low Gate Cellars,Hector,42.5,-76.87,Fri-Sun 12pm-6pm,607-555-0102,lowgate@example.org
Quarry Fern Winery,Lodi,42.61,-76.85,Daily 10am-5pm,607-555-0103,
`;

test('from an empty guide, a list is uploaded, all are invited, and nothing is left needing attention', async ({
  page,
  guide,
  mailbox,
}) => {
  test.slow();
  const invitationTo = (address: string) => /http\S+/.exec(mailbox.sentTo(address).at(-1)!.body)![0];
  const back = () => button(page, 'Back').click();

  await test.step('the director names the guide and uploads the members', async () => {
    await visit(page, '/admin', { as: guide.admin });
    await link(page, /^Name and contact/).click();
    await fill(page, { Name: 'Heron Lake Wine Trail', 'Contact e-mail': 'office@example.org' });
    await inspect(page, 'upkeep-guide');
    await saveForm(page);

    await link(page, /^Member list/).click();
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Choose a file').click();
    await (
      await chooser
    ).setFiles({ name: 'members.csv', mimeType: 'text/csv', buffer: Buffer.from(MEMBERS) });
    for (const step of ['Preview the rows', 'Import 3 wineries', 'Done']) await button(page, step).click();
    await back();

    await expect(link(page, /^Needs attention/)).toContainText('3 wineries');
    await inspect(page, 'upkeep-home');
    await link(page, /^Wineries/).click();
    await expect(chip(page, 'Unconfirmed hours (3)')).toBeVisible();
    await inspect(page, 'upkeep-needs');
    await button(page, 'Publish all imported drafts').click();
    await button(page, 'Publish all').click();
    await expect(text(page, 'Published 3 wineries')).toBeVisible();
    await back();
  });

  await test.step('fills in a missing address, and invites them all', async () => {
    await link(page, /^Invitations/).click();
    await button(page, 'Change address: Quarry Fern Winery').click();
    await fill(page, { 'Contact e-mail': 'lowgate@example.org' });
    await saveForm(page);
    await inspect(page, 'upkeep-uninvited');
    await button(page, 'Invite all').click();
    expect(mailbox.sentTo('heron@example.org')).toEqual([]);
    await button(page, 'Send invitations').click();
    await expect(text(page, 'Pending (2)')).toBeVisible();
    await button(page, 'Resend to heron@example.org').click();
    await expect(text(page, 'Mailed to heron@example.org again')).toBeVisible();
    await inspect(page, 'upkeep-pending');
  });

  await test.step('one member accepts and confirms the hours; the owner of two only accepts', async () => {
    await page.evaluate(() => localStorage.clear());
    await visit(page, invitationTo('heron@example.org'));
    await expect(text(page, 'You are invited to the staff of Heron Bend')).toBeVisible();
    await registerAndAccept(page, 'heron@example.org');
    await link(page, /Heron Bend/).click();
    await expect(text(page, 'Hours not confirmed by the winery')).toBeVisible();
    await inspect(page, 'upkeep-console');
    await button(page, 'Still right').click();
    await expect(text(page, /^Hours confirmed by the winery on/)).toBeVisible();
    await page.goto(invitationTo('heron@example.org'));
    await expect(text(page, 'This invitation has already been used')).toBeVisible();
    await inspect(page, 'upkeep-used');

    const { api } = await registerVisitor(guide.connect);
    await api.people.acceptInvite(new URL(invitationTo('lowgate@example.org')).searchParams.get('token')!);
  });

  await test.step('the director works down the rest, each save leading to the next', async () => {
    await visit(page, '/admin', { as: guide.admin });
    await link(page, /^Needs attention.*2 wineries/).click();
    await link(page, /^Low Gate Cellars/).click();
    await expect(link(page, /^Low Gate Cellars.*555-0102/)).toBeVisible();
    await inspect(page, 'upkeep-round');
    await button(page, 'Save').click();
    await expect(link(page, /^Quarry Fern Winery.*555-0103/)).toBeVisible();
    await button(page, 'Save').press('Enter');
    await expect(text(page, 'Nothing needs attention')).toBeVisible();
    await inspect(page, 'upkeep-done');
  });
});

test('reports of hours and of a message reach those who deal with them', async ({ page, guide }) => {
  const { id } = await publishWinery(guide.admin.api, {
    rooms: [{ name: 'Barn', hours: everyDay('10:00', '17:00') }],
  });
  const staff = await inviteStaff(guide.connect, guide.admin.api, [id]);
  const { threads } = (await registerVisitor(guide.connect)).api;
  const message = await threads.send((await threads.start(id)).id, { body: 'Cheap watches here' });
  await staff.api.reports.create({ messageId: message.id, reason: 'Spam' });

  await visit(page, `/wineries/${id}`);
  await expect(text(page, /^Hours confirmed by the winery on/)).toBeVisible();
  await button(page, 'Hours wrong?').click();
  await fill(page, { 'What did you find?': 'Locked at 3 on Tuesday' });
  await inspect(page, 'upkeep-report');
  await button(page, 'Send report').click();
  await expect(text(page, /Your report was sent/)).toBeVisible();

  await visit(page, '/admin/reports', { as: guide.admin });
  await expect(text(page, 'Cheap watches here')).toBeVisible();
  await button(page, 'Hide message').click();
  await expect(button(page, 'Restore message')).toBeVisible();
  await inspect(page, 'upkeep-queue');
  await button(page, 'Dismiss: Spam').click();
  await expect(text(page, 'Cheap watches here')).toBeHidden();
  expect((await staff.api.threads.messages(message.threadId)).items).toMatchObject([{ body: '' }]);

  await visit(page, `/manage/${id}`, { as: staff });
  await link(page, /^Reports.*1 waiting/).click();
  await button(page, 'Dismiss: Locked at 3 on Tuesday').click();
  await expect(text(page, 'No reports')).toBeVisible();
});

test('the page shows the guide’s name before the app has loaded, and can be added to a home screen', async ({
  page,
  guide,
}) => {
  await guide.admin.api.guide.update({ name: 'Heron & <Lake>' });
  await page.route('**/_expo/**/*.js', (route) => route.abort());
  await visit(page);
  await expect(page.getByRole('heading', { name: 'Heron & <Lake>' })).toBeVisible();
  await inspect(page, 'upkeep-loading');

  await page.unrouteAll();
  await page.reload();
  await expect(page).toHaveTitle('Explore · Heron & <Lake>');
  await expect(text(page, 'Opening the guide…')).toBeHidden();
  await readyForOffline(page);
  const devTools = await page.context().newCDPSession(page);
  expect(await devTools.send('Page.getAppManifest')).toMatchObject({
    errors: [],
    manifest: { name: 'Heron & <Lake>' },
  });
});
