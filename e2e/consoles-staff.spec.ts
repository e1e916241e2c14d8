import {
  draftWinery,
  everyDay,
  inviteStaff,
  publishWinery,
  TEST_PASSWORD,
} from '@winery-guide/client/testing';
import { chip, fill, saveForm } from './testing/console';
import { box, button, expect, inspect, link, test, text, visit } from './testing/fixtures';
import type { Guide } from './testing/server';

test.use({ viewport: { width: 320, height: 640 } });

const RIESLING = { name: 'Dry Riesling', type: 'white', abv: 12 } as const;
const staffOf = (guide: Guide, { id }: { id: string }) => inviteStaff(guide.connect, guide.admin.api, [id]);

test('acceptance 3, publish a winery: it is seen in Explore, and at its geocoded pin on the Map', async ({
  page,
  guide,
}) => {
  const staff = await staffOf(guide, await draftWinery(guide.admin.api));
  await visit(page, '/', { as: staff });
  await expect(text(page, 'No wineries nearby yet')).toBeVisible();
  await page.getByRole('tab', { name: 'Map' }).click();
  await button(page, 'Account').click();
  await link(page, 'Staff console').click();
  await button(page, 'New winery').click();
  await fill(page, { Name: 'Heron Bend', 'Street address': '1 Lake Road', Town: 'Nowhereville' });
  await button(page, 'Save as draft').click();
  await expect(text(page, /Place not found/)).toBeVisible();
  await fill(page, { Town: 'Hammondsport', 'Postal code': '14840' });
  await button(page, 'Save as draft').click();
  await button(page, 'Publish').click();
  await expect(text(page, /^Published$/)).toBeVisible();
  await button(page, 'Back').click();
  await inspect(page, 'console-wineries');
  await button(page, 'Back').click();
  await button(page, 'Back').click();
  // Screens that were loaded before show it with no reload.
  await expect(button(page, /^Heron Bend/)).toBeAttached();
  await page.getByRole('tab', { name: 'Explore' }).click();
  await expect(link(page, /Heron Bend/)).toContainText('Hammondsport');

  const guest = guide.connect(null);
  const { lat, lng } = await guest.places.geocode('Hammondsport, NY');
  expect((await guest.wineries.pins()).items).toMatchObject([{ name: 'Heron Bend', lat, lng }]);
  await page.evaluate(() => localStorage.clear());
  await visit(page, '/', { at: { lat, lng } });
  await expect(link(page, /Heron Bend/)).toBeVisible();
  await page.goto('/map');
  // The map centres on a visitor who stands at that point.
  const pin = button(page, /^Heron Bend/);
  await expect(pin).toBeInViewport();
  const [at, map] = [(await pin.boundingBox())!, (await page.locator('canvas').boundingBox())!];
  expect(Math.abs(at.x + at.width / 2 - (map.x + map.width / 2))).toBeLessThan(5);
});

test('acceptance 7, ABV validation: 40 blocks saving, with an error on its field', async ({
  page,
  guide,
}) => {
  const winery = await draftWinery(guide.admin.api);
  const staff = await staffOf(guide, winery);
  await visit(page, `/manage/${winery.id}/wines`, { as: staff });
  await button(page, 'Add wine').click();
  await fill(page, { Name: 'Dry Riesling', 'ABV (%)': '40' });
  await chip(page, 'White', 'radio').click();
  await button(page, 'Save').click();
  await expect(text(page, 'ABV must be between 0.5 and 25')).toBeVisible();
  await expect(box(page, 'ABV (%)')).toHaveAttribute('aria-invalid', 'true');
  await inspect(page, 'form-refused');
  expect((await staff.api.wineries.get(winery.id)).wines).toEqual([]);

  await fill(page, { 'ABV (%)': '13.5%' });
  await saveForm(page);
  await expect(link(page, /Dry Riesling/)).toContainText('13.5% ABV');
});

test('acceptance 9, staff access: staff of one winery cannot edit another', async ({ page, guide }) => {
  const { api: admin } = guide.admin;
  const own = await publishWinery(admin, { name: 'Winery A' });
  const other = await publishWinery(admin, { name: 'Winery B' });
  const staff = await inviteStaff(guide.connect, admin, [own.id, other.id]);

  // The form is opened while they may, so that the refusal is the server's.
  await visit(page, `/manage/${other.id}/profile`, { as: staff });
  await fill(page, { Name: 'Taken over' });
  await admin.people.removeStaff(other.id, staff.user.id);
  await button(page, 'Save').click();
  await expect(text(page, 'Not allowed')).toBeVisible();
  await expect(box(page, 'Name')).toHaveValue('Taken over');
  expect((await admin.wineries.get(other.id)).name).toBe('Winery B');

  page.on('dialog', (dialog) => dialog.accept());
  await page.goto(`/manage/${other.id}/wines/new`);
  await expect(text(page, 'You are not on this winery’s staff.')).toBeVisible();
  await page.goto('/admin');
  await expect(text(page, 'Not allowed')).toBeVisible();
  await inspect(page, 'console-not-allowed');
});

test('a pin is dragged into place, and no other edit moves it', async ({ page, guide }) => {
  const { api } = guide.admin;
  const { id, lat, lng } = await api.wineries.create({ name: 'Heron Bend', town: 'Hammondsport' });
  await visit(page, `/manage/${id}`, { as: await staffOf(guide, { id }) });
  await link(page, /The pin is approximate/).click();
  await button(page, 'Use my position').scrollIntoViewIfNeeded();
  await button(page, 'Your pin').hover();
  await inspect(page, 'console-pin');
  const from = (await button(page, 'Your pin').boundingBox())!;
  await page.mouse.down();
  await page.mouse.move(from.x + 80, from.y - 20, { steps: 5 });
  await page.mouse.up();
  await expect(text(page, /Placed by you, .* from where it was/)).toBeVisible();
  await saveForm(page);
  const placed = await api.wineries.get(id);
  expect([placed.approximate, placed.lat > lat, placed.lng > lng]).toEqual([false, true, true]);

  await link(page, /^Profile and pin/).click();
  await fill(page, { Town: 'Penn Yan' });
  await saveForm(page);
  expect(await api.wineries.get(id)).toMatchObject({ town: 'Penn Yan', lat: placed.lat, lng: placed.lng });
});

test('“Closed today” is one tap, and can be undone', async ({ page, guide }) => {
  const winery = await publishWinery(guide.admin.api, {
    rooms: [{ name: 'Barn', hours: everyDay('00:00', '00:00') }],
  });
  const state = async () => (await guide.connect(null).wineries.get(winery.id)).opening.state;
  await visit(page, `/manage/${winery.id}`, { as: await staffOf(guide, winery) });
  await button(page, 'Closed today').click();
  await expect(text(page, /Opens at .* tomorrow/)).toBeVisible();
  expect(await state()).toBe('closed');
  await inspect(page, 'console-closed-today');
  await button(page, 'Undo closed today').click();
  await expect(text(page, /^Open now$/)).toBeVisible();
  expect(await state()).toBe('open');
});

test('hours pasted as a sentence are right on holidays years later', async ({ page, guide }) => {
  const winery = await publishWinery(guide.admin.api);
  await visit(page, `/manage/${winery.id}/rooms/new`, { as: await staffOf(guide, winery) });
  await button(page, 'Paste your hours').click();
  await fill(page, { 'Your hours, as you write them': 'Daily 12-4. Closed Thanksgiving' });
  await button(page, 'Read them').click();
  await expect(text(page, /Closed on Thanksgiving/)).toBeVisible();
  await inspect(page, 'hours-pasted');
  await button(page, 'Use these hours').click();
  await expect(text(page, '12 PM – 4 PM')).toHaveCount(7);
  await inspect(page, 'hours-form');
  await saveForm(page);

  await page.clock.setFixedTime('2031-11-27T13:00-05:00');
  await page.goto('/');
  await expect(link(page, /Test Cellars/)).toContainText(/Opens at 12 PM.* tomorrow/);
  await page.clock.setFixedTime('2031-12-25T13:00-05:00');
  await page.reload();
  await expect(link(page, /Test Cellars/)).toContainText(/Open now.*Christmas Day: hours may differ/);
});

test('the calendar shows all of a month that touches six weeks', async ({ page, guide }) => {
  const winery = await draftWinery(guide.admin.api);
  await page.setViewportSize({ width: 360, height: 1000 });
  await visit(page, `/manage/${winery.id}/events/new`, { as: guide.admin });
  await fill(page, { Date: 'May 1, 2027' });
  await button(page, 'Date: pick from a calendar').click();
  await expect(page.getByTestId('react-native-paper-dates-day-2027-4-31')).toBeInViewport({ ratio: 1 });
});

test('typing outlives a lost network and another editor’s save', async ({ page, guide, context }) => {
  const { api } = guide.admin;
  const winery = await draftWinery(api, { wines: [RIESLING] });
  await visit(page, `/manage/${winery.id}/wines`, { as: await staffOf(guide, winery) });
  await link(page, /Dry Riesling/).click();
  await fill(page, { Name: 'Mine' });
  await context.setOffline(true);
  await expect(button(page, 'Save')).toBeDisabled();
  await inspect(page, 'form-offline');
  await api.sections.update(winery.id, 'wines', winery.wines[0]!.id, { ...RIESLING, name: 'Theirs' });
  await context.setOffline(false);

  await button(page, 'Save').click();
  await expect(text(page, /Someone else changed this/)).toBeVisible();
  await inspect(page, 'form-conflict');
  await button(page, 'Save mine over theirs').click();
  await expect(link(page, /^Mine/)).toBeVisible();
});

test('a refused save scrolls to its first fault', async ({ page, guide }) => {
  const winery = await draftWinery(guide.admin.api);
  await visit(page, `/manage/${winery.id}/rooms/new`, { as: guide.admin });
  await fill(page, { Name: '', Currency: 'EUR' });
  await expect(box(page, 'Name')).not.toBeInViewport();
  await button(page, 'Save').click();
  await expect(text(page, 'Required')).toBeInViewport();
});

test('the browser’s Back asks before dropping typing', async ({ page, guide }) => {
  const winery = await draftWinery(guide.admin.api);
  await visit(page, `/manage/${winery.id}`, { as: guide.admin });
  await link(page, /^Profile and pin/).click();
  await fill(page, { Name: 'Half typed' });
  await page.goBack();
  await button(page, 'Keep editing').click();
  await expect(box(page, 'Name')).toHaveValue('Half typed');
  await saveForm(page);
  await expect(page.getByRole('heading', { name: 'Half typed' })).toBeVisible();

  await link(page, /^Wines/).click();
  await button(page, 'Add wine').click();
  await fill(page, { Name: 'Not wanted' });
  await page.goBack();
  await expect(page).toHaveURL(/wines\/new$/);
  await button(page, 'Discard').click();
  await expect(page).toHaveURL(/wines$/);
  await expect(button(page, 'Add wine')).toBeVisible();
  await page.goBack();
  await expect(page).toHaveURL(`/manage/${winery.id}`);
  await expect(link(page, /^Profile and pin/)).toBeVisible();
});

test('a save whose answer was lost makes one record when it is tried again', async ({ page, guide }) => {
  const winery = await draftWinery(guide.admin.api);
  await visit(page, `/manage/${winery.id}/activities/new`, { as: await staffOf(guide, winery) });
  await page.context().route(
    '**/api/wineries/*/activities',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await fill(page, { Name: 'Cellar tour' });
  await button(page, 'Save').click();
  const stored = async () => (await guide.admin.api.wineries.get(winery.id)).activities;
  await expect.poll(stored).toHaveLength(1);
  await fill(page, { Name: 'Cellar tour at noon' });
  await saveForm(page);
  expect(await stored()).toMatchObject([{ name: 'Cellar tour at noon' }]);
});

test('typing is back after signing in again, when a session ended under its form', async ({
  page,
  guide,
}) => {
  const winery = await draftWinery(guide.admin.api, { wines: [RIESLING] });
  const staff = await staffOf(guide, winery);
  await visit(page, `/manage/${winery.id}/wines`, { as: staff });
  await link(page, /^Dry Riesling/).click();
  await fill(page, { Name: 'Late Riesling' });
  await staff.api.auth.logout();
  await button(page, 'Save').click();
  await button(page, 'Sign in').click();
  await fill(page, { 'E-mail': staff.user.email, Password: TEST_PASSWORD });
  await button(page, 'Sign in').click();
  await expect(box(page, 'Name')).toHaveValue('Late Riesling');
  await inspect(page, 'form-rescued');
  await saveForm(page);
  expect((await guide.admin.api.wineries.get(winery.id)).wines).toMatchObject([{ name: 'Late Riesling' }]);
});
