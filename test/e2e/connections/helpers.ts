import { openTab } from '../support/fixtures';

/** Screens below the top one stay in the document. */
export function getVisibleText(page, text) {
  return page.getByText(text).filter({ visible: true });
}

export function getNoteField(page) {
  return page.getByRole('textbox', { name: 'Your note' });
}

export async function openProfile(page, firstName) {
  await openTab(page, 'Discover');
  await page.getByRole('button', { name: `${firstName},` }).click();
}
