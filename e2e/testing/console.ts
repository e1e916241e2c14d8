import { expect, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '@winery-guide/client/testing';
import { box, button, link } from './app';

export const chip = (page: Page, name: string, role: 'radio' | 'checkbox' = 'checkbox') =>
  page.getByRole(role, { name, exact: true });

/** Types into boxes, by their labels. */
export async function fill(page: Page, values: Record<string, string>) {
  for (const [label, value] of Object.entries(values)) await box(page, label).fill(value);
}

export async function saveForm(page: Page) {
  await button(page, 'Save').click();
  await expect(button(page, 'Save')).toBeHidden();
}

/** From a winery's console, opens the form for a section's next record. */
export async function startRecord(page: Page, section: string, noun: string) {
  await link(page, new RegExp(`^${section}`)).click();
  await button(page, `Add ${noun}`).click();
}

/** From an invitation's page, as a guest. */
export async function registerAndAccept(page: Page, email: string) {
  await button(page, 'Create an account').click();
  await fill(page, { 'E-mail': email, Password: TEST_PASSWORD, Month: '3', Day: '9', Year: '1980' });
  await button(page, 'Create account').click();
  await button(page, 'Accept invitation').click();
}
