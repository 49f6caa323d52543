import { openTab } from '../support/fixtures';

export function getNoteField(page) {
  return page.getByRole('textbox', { name: 'Your note' });
}

export async function openProfile(page, firstName) {
  await openTab(page, 'Discover');
  await page.getByRole('button', { name: `${firstName},` }).click();
}
