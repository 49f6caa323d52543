import type { Page } from '@playwright/test';
import { chooseSheetAction } from '../support/controls';
import { openTab } from '../support/appPage';

export function getReportedContent(page: Page) {
  return page.getByRole('group', { name: 'Reported content' });
}

export async function openModeration(page: Page) {
  await openTab(page, 'Me');
  await page.getByRole('button', { name: 'Moderation' }).click();
}

/** Opens the first item of a moderation list that is about `memberName`. */
export async function openCase(page: Page, memberName: string) {
  await page.getByRole('button', { name: memberName }).first().click();
}

/** Presses a sheet's button and waits until the sheet has closed. */
export async function submitSheet(page: Page, buttonName: string) {
  await chooseSheetAction(page, buttonName);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

export async function submitReport(page: Page, reason: string) {
  await page.getByRole('radio', { name: reason }).click();
  await submitSheet(page, 'Send report');
}
