import type { Page } from '@playwright/test';
import { createJpeg } from '../../support/mediaFiles';

export function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

/** The post or comment that contains `text`, on the screen that is in front. */
export function getArticle(page: Page, text: string | RegExp) {
  return page.getByRole('article').filter({ hasText: text });
}

export async function chooseSheetAction(page: Page, name: string) {
  await page
    .getByRole('dialog')
    .getByRole('button', { name, exact: true })
    .click();
}

export async function openArticleMenu(page: Page, text: string) {
  await getArticle(page, text)
    .getByRole('button', { name: 'More options' })
    .click();
}

export async function openPost(page: Page, text: string) {
  await page.getByRole('button', { name: text }).click();
}

export async function writePost(page: Page, text: string) {
  await getButton(page, 'Write a post').click();
  await page.getByRole('textbox', { name: 'Your post' }).fill(text);
}

export async function addPhotos(page: Page, count: number) {
  const file = {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: await createJpeg(),
  };
  await getButton(page, 'Add photos').click();
  const fileChooser = page.waitForEvent('filechooser');
  await chooseSheetAction(page, 'Choose from library');
  await (await fileChooser).setFiles(Array(count).fill(file));
  await getButton(page, 'Remove')
    .nth(count - 1)
    .waitFor();
}

export async function sendComment(page: Page, text: string) {
  await page.getByRole('textbox', { name: 'Write a comment' }).fill(text);
  await getButton(page, 'Send').click();
}

/** Waits until the app has written `text` to the phone's storage. */
export async function waitForStoredText(page: Page, text: string) {
  await page.waitForFunction(
    expected => JSON.stringify(sessionStorage).includes(expected),
    text,
  );
}
