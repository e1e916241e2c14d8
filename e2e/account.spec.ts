import type { Page } from '@playwright/test';
import { TEST_PASSWORD, publishWinery, registerVisitor } from '@winery-guide/client/testing';
import { box, button, expect, inspect, link, passAgeGate, test, text, visit } from './testing/fixtures';

async function signIn(page: Page, email: string, password: string) {
  await box(page, 'E-mail').fill(email);
  await box(page, 'Password').fill(password);
  await button(page, 'Sign in').click();
}

/** All that the browser has stored, in localStorage and IndexedDB. */
const storedText = async (page: Page) =>
  JSON.stringify(await page.context().storageState({ indexedDB: true }));

test('a guest taps Favourite, registers, comes back, and finds the favourite under Account', async ({
  page,
  guide,
}) => {
  const { id } = await publishWinery(guide.admin.api, { name: 'Slate Heron Cellars' });
  await visit(page, `/wineries/${id}`);
  await button(page, 'Add to favourites').click();
  await inspect(page, 'sign-in');
  await button(page, 'Create an account').click();
  const typed = {
    'Name (optional)': 'Robin',
    'E-mail': 'robin@example.com',
    Password: TEST_PASSWORD,
    Month: '6',
    Day: '15',
  };
  for (const [label, words] of Object.entries(typed)) await box(page, label).fill(words);
  await box(page, 'Year').fill(String(new Date().getFullYear() - 19));
  await button(page, 'Create account').click();
  await expect(text(page, 'You must be 21 or older')).toBeVisible();
  await inspect(page, 'register');

  await box(page, 'Year').fill('1985');
  await button(page, 'Create account').click();
  await expect(button(page, 'Remove from favourites')).toBeEnabled();
  await page.goto('/');
  await button(page, 'Account').click();
  await expect(text(page, 'robin@example.com')).toBeVisible();
  await inspect(page, 'account');
  await link(page, /Slate Heron/).click();
  await expect(button(page, 'Remove from favourites')).toBeVisible();
  await button(page, 'Back').click();
  await link(page, 'Privacy and data credits').click();
  await expect(text(page, /GeoNames/)).toBeVisible();
  await inspect(page, 'privacy');
});

test('acceptance 12, delete account: the user is signed out, and signing in again fails', async ({
  page,
  guide,
}) => {
  const { id } = await publishWinery(guide.admin.api, { name: 'Faraway Vines', lat: 38.5, lng: -122.4 });
  const visitor = await registerVisitor(guide.connect);
  await visitor.api.favorites.add(id);
  await visitor.api.threads.send((await visitor.api.threads.start(id)).id, { body: 'Private words' });
  await visit(page, '/account', { as: visitor });
  await expect(link(page, /Faraway Vines/)).toBeVisible();
  await expect.poll(() => storedText(page)).toContain('Private words');

  await button(page, 'Delete account').click();
  await inspect(page, 'delete-account');
  await button(page, 'Delete').click();
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
  const stored = await storedText(page);
  for (const trace of [visitor.email, visitor.token, 'Faraway Vines', 'Private words'])
    expect(stored).not.toContain(trace);
  await inspect(page, 'account-guest');
  await button(page, 'Sign in').click();
  await signIn(page, visitor.email, visitor.password);
  await expect(text(page, 'Wrong e-mail or password.')).toBeVisible();
});

test('a forgotten password is replaced by an administrator’s link', async ({ page, guide }) => {
  const { email } = await registerVisitor(guide.connect);
  await visit(page, '/sign-in');
  await button(page, 'Forgot your password?').click();
  await box(page, 'E-mail').fill(email);
  await inspect(page, 'forgot-password');
  await button(page, 'Send me a link').click();
  await expect(text(page, 'Ask an administrator')).toBeVisible();

  await page.goto((await guide.admin.api.people.issueReset(email)).link);
  await box(page, 'New password').fill('the second password');
  await inspect(page, 'reset-password');
  await button(page, 'Change password').click();
  await signIn(page, email, 'the second password');
  await button(page, 'Account').click();
  await expect(text(page, email)).toBeVisible();
});

test('an administrator finds both consoles, until a 401 signs them out', async ({ page, guide }) => {
  await visit(page, '/account', { as: guide.admin });
  await expect(link(page, 'Staff console')).toBeVisible();
  await expect(link(page, 'Admin console')).toBeVisible();
  await inspect(page, 'account-admin');
  await guide.admin.api.auth.logout();
  await page.reload();
  await expect(text(page, 'You have been signed out.')).toBeVisible();
  await expect(button(page, 'Sign in')).toBeVisible();
});

test('a store’s links open in a new browser, and one leads to deleting an account', async ({
  page,
  guide,
}) => {
  await guide.admin.api.guide.update({ name: 'Heron Lake', contactEmail: 'office@example.com' });
  const visitor = await registerVisitor(guide.connect);
  const titles = { privacy: 'Privacy', terms: 'Terms of use', 'delete-account': 'Delete your account' };
  for (const [path, name] of Object.entries(titles)) {
    expect((await page.goto(`/${path}`))?.status()).toBe(200);
    await expect(page.getByRole('heading', { name })).toBeVisible();
    await expect(button(page, 'Write to office@example.com')).toBeVisible();
  }
  await inspect(page, 'policy');
  await button(page, 'Continue to the guide').click();
  await passAgeGate(page);
  await button(page, 'Sign in').click();
  await signIn(page, visitor.email, visitor.password);
  await button(page, 'Delete account').click();
  await button(page, 'Delete').click();
  await expect(text(page, 'Your account has been deleted.')).toBeVisible();
});
