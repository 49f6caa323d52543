import type { Page } from '@playwright/test';

/** A card's accessible name starts with the member's name and age. */
export function getCard(page: Page, firstName: string) {
  return page.getByRole('button', { name: new RegExp(`^${firstName}, \\d+`) });
}

export async function openFilterSheet(page: Page) {
  await page.getByRole('button', { name: 'Filters', exact: true }).click();
  return page.getByRole('dialog', { name: 'Filters' });
}
