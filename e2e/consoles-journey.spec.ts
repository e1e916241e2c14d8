import { TEST_PASSWORD, TINY_JPEG, registerVisitor } from '@winery-guide/client/testing';
import { chip, fill, registerAndAccept, saveForm, startRecord } from './testing/console';
import { box, button, expect, inspect, link, passAgeGate, test, text, visit } from './testing/fixtures';

// The narrowest phone, on another clock than the winery's.
test.use({ viewport: { width: 320, height: 640 }, timezoneId: 'America/Los_Angeles' });

const NEXT_YEAR = new Date().getFullYear() + 1;

test('from an empty guide, staff are invited and fill in a winery, and a visitor sees it all', async ({
  page,
  guide,
}) => {
  test.slow();
  const back = () => button(page, 'Back').click();
  const forgetDevice = () => page.evaluate(() => localStorage.clear());
  let invitation = '';

  await test.step('the administrator creates a winery and invites its manager', async () => {
    await visit(page, '/admin');
    await button(page, 'Sign in').click();
    await fill(page, { 'E-mail': guide.admin.email, Password: TEST_PASSWORD });
    await box(page, 'Password').press('Enter');
    await expect(link(page, /^Wineries/)).toBeVisible();
    await inspect(page, 'admin-home');
    await link(page, /^Wineries/).click();
    await expect(text(page, 'Add your first winery')).toBeVisible();
    await inspect(page, 'console-no-wineries');
    await button(page, 'New winery').click();
    await fill(page, { Name: 'Heron Bend', Town: 'watkins glen' });
    await inspect(page, 'console-new-winery');
    await button(page, 'Save as draft').click();

    await link(page, /^Staff/).click();
    await fill(page, { 'E-mail to invite': 'Manager@Example.com' });
    await button(page, 'Invite').click();
    invitation = await text(page, /\/invite\?token=/).innerText();
    await expect(text(page, /No mail was sent/)).toBeVisible();
    await inspect(page, 'console-staff');
  });

  await test.step('the manager, who has no account, accepts', async () => {
    await forgetDevice();
    await page.goto(invitation);
    await passAgeGate(page);
    await inspect(page, 'invite');
    await registerAndAccept(page, 'manager@example.com');
    await link(page, /Heron Bend/).click();
    await expect(link(page, /Add your first wine$/)).toBeVisible();
    await inspect(page, 'console-winery');
  });

  await test.step('the profile', async () => {
    await link(page, /^Profile and pin/).click();
    await fill(page, { 'Street address': '1 Lake Road', Website: 'heronbend.example', Tags: 'hidden gem, ' });
    await fill(page, { Coordinates: '42.38000° N, 76.88000° W' });
    await expect(text(page, /Placed by you/)).toBeVisible();
    await saveForm(page);
  });

  await test.step('the hours', async () => {
    await startRecord(page, 'Rooms and hours', 'tasting room');
    await button(page, /^Mon/).click();
    await fill(page, { Opens: '11', Closes: '5' });
    await chip(page, 'Every day').click();
    await inspect(page, 'hours-day');
    await button(page, 'Done').click();
    await button(page, /^Tue/).click();
    await chip(page, 'With a break').click();
    await fill(page, { 'Break starts': '1pm', 'Break ends': '13:30' });
    await inspect(page, 'hours-break');
    await button(page, 'Done').click();
    await inspect(page, 'hours-week');

    await button(page, 'Add closed dates').click();
    await fill(page, { 'First closed day': `Dec 24 ${NEXT_YEAR}` });
    await button(page, 'Last closed day: pick from a calendar').click();
    await inspect(page, 'hours-calendar');
    await page.getByTestId(`react-native-paper-dates-day-${NEXT_YEAR}-11-26`).click();
    await button(page, 'Done').click();
    await button(page, 'Add a season').click();
    await fill(page, { 'First day': 'Feb 29' });
    await inspect(page, 'hours-season');
    await button(page, 'Fold Feb 29').click();
    await fill(page, { 'Tasting fee': '$15' });
    await inspect(page, 'hours-fee');
    await saveForm(page);
    await inspect(page, 'console-rooms');
    await back();
  });

  await test.step('the other sections', async () => {
    await link(page, /^Wines/).click();
    await expect(page.getByRole('heading', { name: 'Add your first wine' })).toBeVisible();
    await inspect(page, 'console-no-wines');
    await back();
    const entries = {
      wine: [
        'Wines',
        { Name: 'Dry Riesling', Vintage: '2024', 'ABV (%)': '12,5', Characteristics: 'dry, lime' },
      ],
      club: ['Clubs', { Name: 'Heron Club', Benefits: 'Free tastings\n\n10% off', 'Shipments a year': '4' }],
      event: [
        'Events',
        { Title: 'Harvest supper', Date: `${NEXT_YEAR}-10-02`, Starts: '6pm', Ends: '21:00' },
      ],
      'food item': ['Food', { Name: 'Cheese board', Price: '18,50' }],
      activity: ['Activities', { Name: 'Cellar tour', Description: 'Half an hour underground.' }],
      offer: ['Offers', { Title: 'Case discount', 'Last day': `31 December ${NEXT_YEAR}` }],
    } as const;
    for (const [noun, [section, values]] of Object.entries(entries)) {
      await startRecord(page, section, noun);
      await fill(page, values);
      if (noun === 'wine') await chip(page, 'White', 'radio').click();
      await inspect(page, `form-${section.toLowerCase()}`);
      await saveForm(page);
      await expect(link(page, Object.values(values)[0]!)).toBeVisible();
      await back();
    }
  });

  await test.step('a photo, and publishing', async () => {
    await link(page, /^Photos/).click();
    const chooser = page.waitForEvent('filechooser');
    await button(page, 'Add photo').click();
    await (
      await chooser
    ).setFiles({ name: 'door.jpg', mimeType: 'image/jpeg', buffer: Buffer.from(TINY_JPEG, 'base64') });
    await expect(page.getByRole('img', { name: 'Heron Bend, photo 1' })).toBeVisible();
    await inspect(page, 'console-photos');
    await back();
    await button(page, 'Publish').click();
    await expect(text(page, /^Published$/)).toBeVisible();
  });

  await test.step('the inbox', async () => {
    const { api } = await registerVisitor(guide.connect, { displayName: 'A visitor' });
    const [winery] = (await api.wineries.list()).items;
    const thread = await api.threads.start(winery!.id);
    await api.threads.send(thread.id, { body: 'Are dogs welcome?' });
    await link(page, /^Inbox/).click();
    await expect(link(page, /Are dogs welcome/)).toBeVisible();
    await inspect(page, 'console-inbox');
    await link(page, /Are dogs welcome/).click();
    await fill(page, { Message: 'On a lead, yes.' });
    await button(page, 'Send').click();
    await expect
      .poll(async () => (await api.threads.messages(thread.id)).items.at(-1)?.body)
      .toBe('On a lead, yes.');
  });

  await test.step('a visitor sees it all', async () => {
    await forgetDevice();
    await visit(page);
    await link(page, /Heron Bend/).click();
    for (const words of [
      '1 Lake Road',
      'hidden gem',
      '$15 tasting',
      /11\sAM – 1\sPM, 1:30\sPM – 5\sPM/,
      /Closed December 24, \d+ – December 26/,
      'Feb 29',
      '2024 · White · 12.5% ABV',
      '10% off',
      /October 2, \d{4}, 6\sPM – 9\sPM EDT/,
      '$18.50',
      'Cellar tour',
      'Case discount',
    ]) {
      await expect(text(page, words).first()).toBeVisible();
    }
    await expect(page.getByRole('img', { name: 'Heron Bend, photo 1 of 1' })).toHaveJSProperty(
      'naturalWidth',
      8,
    );
  });
});
