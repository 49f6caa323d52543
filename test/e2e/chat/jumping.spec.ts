import type { Page } from '@playwright/test';
import { createJpeg } from '../../support/mediaFiles';
import { getButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { getBubble, listMessageNumbers, sendText } from './chatPage';
import { test, type DirectChat } from './directChat';
import { holdRequests } from '../support/holdRequests';

function getHighlightedMessage(page: Page) {
  return page.getByTestId('highlighted-message');
}

function createRange(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Tunde replies to `messageId`. Amara starts the app and opens the chat. */
async function openChatWithQuote(
  chat: DirectChat,
  messageId: string | undefined,
) {
  await chat.sendAsTunde({
    type: 'text',
    body: 'Remember this?',
    replyToId: messageId,
  });
  await chat.markReadByAmara();
  const page = await chat.openAsAmara();
  return {
    page,
    pressQuote: () =>
      getBubble(page, 'Remember this?')
        .getByRole('button', { name: /^Tunde/ })
        .click(),
  };
}

/** Scrolls a screen at a time to `Message lastNumber`, and returns the numbers on each screen. */
async function scrollToMessage(
  page: Page,
  lastNumber: number,
  direction: 'up' | 'down',
) {
  const isDown = direction === 'down';
  let numbers = await listMessageNumbers(page);
  const snapshots = [numbers];
  while (!numbers.includes(lastNumber)) {
    const edgeNumber = isDown ? Math.max(...numbers) : Math.min(...numbers);
    await getBubble(page, `Message ${edgeNumber}`).evaluate(
      (bubble, alignToTop) => bubble.scrollIntoView(alignToTop),
      isDown,
    );
    await expect(
      getBubble(page, `Message ${edgeNumber + (isDown ? 1 : -1)}`),
    ).toBeInViewport();
    numbers = await listMessageNumbers(page);
    snapshots.push(numbers);
  }
  return snapshots;
}

function expectConsecutive(numbers: number[]) {
  const [first = 0] = numbers;
  expect(numbers).toEqual(createRange(first, first + numbers.length - 1));
}

test('a quote jumps across 5,000 messages, and a button returns to the newest', async ({
  chat,
}) => {
  const messageIds = await chat.insertHistory(5100);
  const { page, pressQuote } = await openChatWithQuote(chat, messageIds[99]);

  await pressQuote();
  await expect(getHighlightedMessage(page)).toContainText('Message 100');
  await expect(getBubble(page, 'Message 100')).toBeInViewport();

  await getButton(page, 'Go to the newest message').click();
  await expect(getBubble(page, 'Remember this?')).toBeInViewport();
});

test('after a jump to message 3, the messages up to 500 follow with no gap or repeat', async ({
  chat,
}) => {
  const messageIds = await chat.insertHistory(500);
  const { page, pressQuote } = await openChatWithQuote(chat, messageIds[2]);
  await pressQuote();
  await expect(getHighlightedMessage(page)).toContainText('Message 3');

  const snapshots = await scrollToMessage(page, 500, 'down');

  snapshots.forEach(expectConsecutive);
  expect([...new Set(snapshots.flat())]).toEqual(createRange(1, 500));
});

test('scrolling up loads older pages with no gap or repeat', async ({
  chat,
}) => {
  await chat.insertHistory(160);
  await chat.markReadByAmara();
  const page = await chat.openAsAmara();
  await expect(getBubble(page, 'Message 160')).toBeInViewport();

  const snapshots = await scrollToMessage(page, 1, 'up');

  snapshots.forEach(expectConsecutive);
  expect(new Set(snapshots.flat()).size).toBe(160);
});

test('the target stays in view while ten slow portrait photos beside it load', async ({
  chat,
}) => {
  const photo = await createJpeg({ width: 300, height: 600 });
  async function sendPhotos(count: number) {
    for (let index = 0; index < count; index += 1) {
      const { key } = await chat.tunde.api.uploadMedia(photo);
      await chat.sendAsTunde({ type: 'image', mediaRef: { key } });
    }
  }
  await sendPhotos(5);
  const target = await chat.sendAsTunde('The address');
  await sendPhotos(5);
  await chat.insertHistory(200);
  const { page, pressQuote } = await openChatWithQuote(chat, target.id);
  const releasePhotos = await holdRequests(page, /signature=/);
  await pressQuote();
  await expect(getHighlightedMessage(page)).toBeInViewport();

  releasePhotos();
  await page.waitForFunction(() =>
    [...document.images].every(image => image.complete),
  );

  await expect(getButton(page, 'Photo').first()).toBeVisible();
  await expect(getBubble(page, 'The address')).toBeInViewport({ ratio: 1 });
});

test('sending from an old position returns to the newest message', async ({
  chat,
}) => {
  const messageIds = await chat.insertHistory(300);
  const { page, pressQuote } = await openChatWithQuote(chat, messageIds[50]);
  await pressQuote();
  await getHighlightedMessage(page).waitFor();

  await sendText(page, 'Found it');

  await expect(getBubble(page, 'Found it')).toBeInViewport();
});

test('the quote of a deleted message says that it is no longer available', async ({
  chat,
}) => {
  const { id } = await chat.sendAsTunde('My address');
  const { page } = await openChatWithQuote(chat, id);

  await chat.tunde.api.request('DELETE /messages/:id', { params: { id } });

  await expect(getBubble(page, 'Remember this?')).toContainText(
    'This item is no longer available',
  );
  await expect(getBubble(page, 'My address')).toHaveCount(0);
});

test('a search result in another script jumps to its message', async ({
  chat,
}) => {
  await chat.sendAsTunde('Зустрінемось у Києві');
  await chat.insertHistory(200);
  await chat.markReadByAmara();
  const page = await chat.openAsAmara();

  await getButton(page, 'Search this chat').click();
  await page.getByRole('searchbox').fill('києві');
  await page.getByRole('button', { name: 'Зустрінемось' }).click();

  await expect(getHighlightedMessage(page)).toContainText('Зустрінемось');
  await expect(getBubble(page, 'Зустрінемось у Києві')).toBeInViewport();
});

test('a jump to a search result that was deleted says that it is no longer available', async ({
  chat,
}) => {
  const [id = ''] = await chat.insertHistory(1);
  const page = await chat.openAsAmara();
  await getButton(page, 'Search this chat').click();
  await page.getByRole('searchbox').fill('message');
  const result = page.getByRole('button', { name: 'Message 1' });
  await result.waitFor();
  await chat.tunde.api.request('DELETE /messages/:id', { params: { id } });

  await result.click();

  await expect(page.getByRole('alert')).toContainText(
    'This item is no longer available',
  );
});
