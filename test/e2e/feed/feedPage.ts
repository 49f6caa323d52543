import type { Page } from '@playwright/test';
import { createJpeg } from '../../support/mediaFiles';
import { chooseSheetAction, getArticle, getButton } from '../support/controls';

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
