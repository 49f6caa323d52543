import { expect, type Page } from '@playwright/test';
import { openTab } from './appPage';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** The card or comment that contains `text`, on the screen that is in front. */
export function getArticle(page: Page, text: string | RegExp) {
  return page.getByRole('article').filter({ hasText: text });
}

/** Screens below the top one stay in the document. */
export function getVisibleText(page: Page, text: string | RegExp) {
  return page.getByText(text).filter({ visible: true });
}

export function pressButton(page: Page, name: string) {
  return getButton(page, name).click();
}

export function fillField(page: Page, name: string, text: string) {
  return page.getByRole('textbox', { name }).fill(text);
}

export function chooseSheetAction(page: Page, name: string) {
  return page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

export function expectHeading(page: Page, name: string) {
  return expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
}

export async function openSettingsRow(page: Page, name: string) {
  await openTab(page, 'Me');
  await pressButton(page, 'Settings');
  await page.getByRole('button', { name }).click();
}

/** Waits until the app has written `text` to the phone's storage. */
export async function waitForStoredText(page: Page, text: string) {
  await page.waitForFunction(
    expected => JSON.stringify(sessionStorage).includes(expected),
    text,
  );
}
