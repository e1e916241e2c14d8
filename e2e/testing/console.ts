import { expect, type Page } from '@playwright/test';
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
