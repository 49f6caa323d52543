import type { Page } from '@playwright/test';

export function getBell(page: Page) {
  return page.getByRole('button', { name: /^Notifications/ });
}

export function getNotificationRow(page: Page, text: string) {
  return page.getByRole('button', { name: text });
}

/** The stand-in for a notification that the operating system displays. */
export function getSystemBanner(page: Page) {
  return page.getByTestId('system-banner');
}

export async function openNotificationSettings(page: Page) {
  await getBell(page).click();
  await page.getByRole('button', { name: 'Notification settings' }).click();
}
