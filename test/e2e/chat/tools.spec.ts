import { createGroup } from '../../support/connections';
import { chooseSheetAction, getButton } from '../support/controls';
import { expect } from '../support/fixtures';
import { holdRequests } from '../support/holdRequests';
import {
  chooseMessageAction,
  getBubble,
  getComposer,
  longPressMessage,
  openChat,
  sendText,
} from './chatPage';
import { test } from './directChat';

test('a reply by long-press carries its quote to the other member', async ({
  chat,
}) => {
  await chat.sendAsTunde('Which day?');
  const page = await chat.openAsAmara();

  await chooseMessageAction(page, 'Which day?', 'Reply');
  await expect(getComposer(page)).toBeFocused();
  await sendText(page, 'Sunday');

  await expect(getBubble(await chat.openAsTunde(), 'Sunday')).toContainText(
    'Which day?',
  );
  await expect(getButton(page, 'Cancel reply')).toHaveCount(0);
});

test('a swipe starts a reply', async ({ chat }) => {
  await chat.sendAsTunde('Which day suits you best?');
  const page = await chat.openAsAmara();
  const bubble = getBubble(page, 'Which day suits you best?');
  await bubble.hover();
  const { y = 0, height = 0 } = (await bubble.boundingBox()) ?? {};

  await page.mouse.move(340, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(180, y + height / 2, { steps: 8 });
  await page.mouse.up();

  await expect(page.getByText('Reply to Tunde')).toBeVisible();
});

test("a message's menu opens without a long-press", async ({ chat }) => {
  await chat.sendAsTunde('Which day?');
  const page = await chat.openAsAmara();

  await getButton(page, 'Options for the message from Tunde').press('Enter');

  await expect(getButton(page, 'Reply')).toBeVisible();
});

test('Copy puts the text on the clipboard', async ({ chat }) => {
  await chat.sendAsTunde('12 Platt Lane');
  const page = await chat.openAsAmara();

  await chooseMessageAction(page, '12 Platt Lane', 'Copy text');

  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe('12 Platt Lane');
});

test('an edit changes the message and keeps the draft', async ({ chat }) => {
  await chat.sendAsTunde('At nine');
  const page = await chat.openAsTunde();
  await getComposer(page).fill('Also,');

  await chooseMessageAction(page, 'At nine', 'Edit');
  await getComposer(page).fill('At ten');
  await getButton(page, 'Save').click();

  await expect(getBubble(page, 'At ten')).toContainText('edited');
  await expect(getComposer(page)).toHaveValue('Also,');
});

test("Delete for everyone removes the message from the other member's screen", async ({
  chat,
}) => {
  await chat.sendAsTunde('Wrong chat');
  const amaraPage = await chat.openAsAmara();
  const tundePage = await chat.openAsTunde();

  await chooseMessageAction(tundePage, 'Wrong chat', 'Delete for everyone');
  await chooseSheetAction(tundePage, 'Delete');

  await expect(getBubble(amaraPage, 'This message was deleted')).toBeVisible();
  await expect(amaraPage.getByText('Wrong chat')).toHaveCount(0);
});

test("another member's message cannot be edited or deleted", async ({
  chat,
}) => {
  await chat.sendAsTunde('Which day?');
  const page = await chat.openAsAmara();

  await longPressMessage(page, 'Which day?');

  await expect(getButton(page, 'Reply')).toBeVisible();
  await expect(page.getByRole('button', { name: /Edit|Delete/ })).toHaveCount(
    0,
  );
});

test('a reaction is added from the menu and removed by tapping it', async ({
  chat,
}) => {
  await chat.sendAsTunde('I got the job');
  const page = await chat.openAsAmara();
  const reaction = getBubble(page, 'I got the job').getByRole('checkbox', {
    name: '🙏 1',
  });

  await longPressMessage(page, 'I got the job');
  await page.getByRole('checkbox', { name: '🙏' }).click();
  await expect(reaction).toBeChecked();

  await reaction.click();
  await expect(reaction).toHaveCount(0);
});

test("a pinned message shows in the other member's bar, which jumps to it", async ({
  chat,
}) => {
  await chat.sendAsTunde('Picnic on Saturday');
  const tundePage = await chat.openAsTunde();

  await chooseMessageAction(
    await chat.openAsAmara(),
    'Picnic on Saturday',
    'Pin',
  );
  await getButton(tundePage, 'Pinned Picnic on Saturday').click();

  await expect(tundePage.getByTestId('highlighted-message')).toContainText(
    'Picnic on Saturday',
  );
});

test('a link in a message opens', async ({ chat, server }) => {
  const url = `${server.url}/health`;
  await chat.sendAsTunde(`Look at ${url}, please`);
  const page = await chat.openAsAmara();
  const openedPage = page.context().waitForEvent('page');

  await page.getByRole('link', { name: url }).click();

  await expect(await openedPage).toHaveURL(url);
});

test('a forwarded message is marked, and does not name its first author', async ({
  chat,
  server,
}) => {
  const group = await createGroup(chat.amara, [await server.createMember()]);
  await chat.sendAsTunde('Free classes at the library');
  const page = await chat.openAsAmara();

  await chooseMessageAction(page, 'Free classes at the library', 'Forward');
  await page.getByRole('checkbox', { name: group.name }).click();
  await chooseSheetAction(page, 'Send');
  await getButton(page, 'Back').click();
  await openChat(page, group.name);

  const bubble = getBubble(page, 'Free classes at the library');
  await expect(bubble).toContainText('Forwarded');
  await expect(bubble).not.toContainText('Tunde');
});

test('a reaction shows before the server answers', async ({ chat }) => {
  await chat.sendAsTunde('I got the job');
  const page = await chat.openAsAmara();
  await holdRequests(page, /\/reaction$/);

  await longPressMessage(page, 'I got the job');
  await page.getByRole('checkbox', { name: '👍' }).click();

  await expect(
    getBubble(page, 'I got the job').getByRole('checkbox', { name: '👍 1' }),
  ).toBeChecked();
});

test('a reaction that fails is removed, with an error message', async ({
  chat,
}) => {
  await chat.sendAsTunde('I got the job');
  const page = await chat.openAsAmara();
  await page.route(/\/reaction$/, route => route.abort());

  await longPressMessage(page, 'I got the job');
  await page.getByRole('checkbox', { name: '👍' }).click();

  await expect(page.getByRole('alert')).toBeVisible();
  await expect(getBubble(page, 'I got the job')).not.toContainText('👍');
});

test('an unsaved edit is kept when the conversation closes', async ({
  chat,
}) => {
  await chat.sendAsTunde('At nine');
  const page = await chat.openAsTunde();
  await chooseMessageAction(page, 'At nine', 'Edit');
  await getComposer(page).fill('At ten, by the library');

  await getButton(page, 'Back').click();
  await openChat(page, 'Amara');
  await chooseMessageAction(page, 'At nine', 'Edit');

  await expect(getComposer(page)).toHaveValue('At ten, by the library');
});
