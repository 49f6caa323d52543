import type { Page } from '@playwright/test';
import { chooseSheetAction, getButton } from '../support/controls';
import { openTab } from '../support/appPage';

/** The row of the chats list for a member's or a group's `name`. */
export function getChatRow(page: Page, name: string) {
  return page.getByRole('button', { name: new RegExp(`^${name}`) });
}

export function getComposer(page: Page) {
  return page.getByRole('textbox', { name: 'Message' });
}

/** The bubble that has exactly `text` as its body or its quote. */
export function getBubble(page: Page, text: string) {
  return page
    .getByRole('article')
    .filter({ has: page.getByText(text, { exact: true }) });
}

export function getDeliveryMark(page: Page, text: string) {
  return getBubble(page, text).getByRole('img', { name: /./ });
}

export async function openChat(page: Page, name: string) {
  await openTab(page, 'Chats');
  await getChatRow(page, name).click();
  await getComposer(page).waitFor();
}

export async function sendText(page: Page, text: string) {
  await getComposer(page).fill(text);
  await getButton(page, 'Send').click();
}

export async function longPressMessage(page: Page, text: string) {
  await getBubble(page, text).getByText(text, { exact: true }).hover();
  await page.mouse.down();
  await page.getByRole('dialog').waitFor();
  await page.mouse.up();
}

export async function chooseMessageAction(
  page: Page,
  text: string,
  action: string,
) {
  await longPressMessage(page, text);
  await chooseSheetAction(page, action);
}

export async function chooseChatAction(page: Page, action: string) {
  await getButton(page, 'More options').click();
  await chooseSheetAction(page, action);
}

/** The N of each `Message N` on the screen, from top to bottom. The list recycles its elements out of order. */
export function listMessageNumbers(page: Page): Promise<number[]> {
  return page.getByRole('article').evaluateAll(bubbles =>
    bubbles
      .map(bubble => ({
        text: bubble.firstChild?.textContent ?? '',
        box: bubble.getBoundingClientRect(),
      }))
      .filter(
        ({ text, box }) =>
          /^Message \d+$/.test(text) && box.bottom > 0 && box.top < innerHeight,
      )
      .sort((first, second) => first.box.top - second.box.top)
      .map(({ text }) => Number(text.split(' ')[1])),
  );
}
