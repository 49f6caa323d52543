import { sql } from '../../../server/src/db/sql';
import { connectMembers, INTRODUCTION_NOTE } from '../../support/connections';
import { signUpOnPage } from '../accounts/journeys';
import {
  chooseSheetAction,
  getButton,
  waitForStoredText,
} from '../support/controls';
import {
  expect,
  goOffline,
  goOnline,
  openTab,
  restartApp,
  updateSimulation,
} from '../support/fixtures';
import {
  chooseMessageAction,
  getBubble,
  getComposer,
  getDeliveryMark,
  listMessageNumbers,
  openChat,
  sendText,
} from './chatPage';
import { test, type DirectChat } from './directChat';
import { installSocketProxy } from './socketProxy';

const DELIVERY_TIMEOUT = { timeout: 10_000 };

async function listSentBodies({ tunde, channelId }: DirectChat) {
  const { items } = await tunde.api.request('GET /channels/:id/messages', {
    params: { id: channelId },
  });
  return items
    .map(({ body }) => body)
    .filter(body => body !== INTRODUCTION_NOTE);
}

test('acceptance check 8: a message sent offline shows a clock, and is sent after reconnecting', async ({
  chat,
}) => {
  const page = await chat.openAsAmara();
  await goOffline(page);

  await sendText(page, 'Is 10 good?');
  await expect(getDeliveryMark(page, 'Is 10 good?')).toHaveAccessibleName(
    'Waiting to send',
  );

  await goOnline(page);
  await expect(getDeliveryMark(page, 'Is 10 good?')).toHaveAccessibleName(
    'Sent',
    DELIVERY_TIMEOUT,
  );
});

test('a message whose ack is lost exists once on each side', async ({
  chat,
  openApp,
}) => {
  const page = await openApp({ member: chat.amara });
  const proxy = await installSocketProxy(page);
  await openChat(page, 'Tunde');
  proxy.isDroppingEvents = true;
  await sendText(page, 'hi');
  await expect.poll(() => proxy.droppedFrames.join()).toContain('message:ack');

  proxy.isDroppingEvents = false;
  await proxy.closeSockets();
  await sendText(page, 'next');

  await expect(getDeliveryMark(page, 'next')).toHaveAccessibleName('Sent');
  await expect(getBubble(page, 'hi')).toHaveCount(1);
  expect(await listSentBodies(chat)).toEqual(['hi', 'next']);
});

test('messages queued offline stay ahead of one sent on reconnect', async ({
  chat,
}) => {
  const page = await chat.openAsAmara();
  await goOffline(page);
  for (const text of ['Message 1', 'Message 2', 'Message 3']) {
    await sendText(page, text);
  }
  await getComposer(page).fill('Message 4');

  await goOnline(page);
  await getButton(page, 'Send').click();

  await expect(getDeliveryMark(page, 'Message 4')).toHaveAccessibleName('Sent');
  expect(await listMessageNumbers(page)).toEqual([1, 2, 3, 4]);
  expect(await listSentBodies(chat)).toEqual([
    'Message 1',
    'Message 2',
    'Message 3',
    'Message 4',
  ]);
});

test('a queued message survives a killed app and goes out from Discover', async ({
  chat,
}) => {
  const page = await chat.openAsAmara();
  await goOffline(page);
  await sendText(page, 'On my way');
  await waitForStoredText(page, 'outbox:');

  await page.goto('about:blank');
  await goOnline(page);
  await page.goto('/');

  await expect(page.getByRole('heading', { name: 'Discover' })).toBeVisible();
  await expect
    .poll(() => listSentBodies(chat), DELIVERY_TIMEOUT)
    .toEqual(['On my way']);
});

test('a refused message says that it cannot be sent, and Discard removes it', async ({
  chat,
}) => {
  await chat.removeConnection();
  const page = await chat.openAsAmara();

  await sendText(page, 'Are you there?');
  await expect(page.getByRole('alert')).toContainText("can't send");

  await getButton(page, 'Discard').click();
  await expect(getBubble(page, 'Are you there?')).toHaveCount(0);
});

test('Retry sends a refused message once it is allowed', async ({ chat }) => {
  await chat.removeConnection();
  const page = await chat.openAsAmara();
  await sendText(page, 'Are you there?');
  await getButton(page, 'Retry').waitFor();
  await connectMembers(chat.tunde, chat.amara);

  await getButton(page, 'Retry').click();

  await expect.poll(() => listSentBodies(chat)).toEqual(['Are you there?']);
});

test('a queued reply is still sent after its target is deleted', async ({
  chat,
}) => {
  const { id } = await chat.sendAsTunde('Which day?');
  const page = await chat.openAsAmara();
  await goOffline(page);
  await chooseMessageAction(page, 'Which day?', 'Reply');
  await sendText(page, 'Sunday');
  await chat.tunde.api.request('DELETE /messages/:id', { params: { id } });

  await goOnline(page);

  await expect(getDeliveryMark(page, 'Sunday')).toHaveAccessibleName('Sent');
});

test('an over-long message is refused, and the draft is kept', async ({
  chat,
}) => {
  const page = await chat.openAsAmara();
  const text = 'a'.repeat(4001);

  await getComposer(page).fill(text);

  await expect(page.getByRole('alert')).toContainText('limit is 4,000');
  await expect(getButton(page, 'Send')).toBeDisabled();
  await expect(getComposer(page)).toHaveValue(text);
});

test('Send during an input method composition sends the whole text and empties the field', async ({
  chat,
}) => {
  const page = await chat.openAsAmara();
  await getComposer(page).fill('안녕하세');
  const session = await page.context().newCDPSession(page);
  await session.send('Input.imeSetComposition', {
    text: '요',
    selectionStart: 1,
    selectionEnd: 1,
  });

  // A real click would move the focus, which ends the composition. A tap on a phone does not.
  await getButton(page, 'Send').dispatchEvent('click');

  await expect.poll(() => listSentBodies(chat)).toEqual(['안녕하세요']);
  await expect(getComposer(page)).toHaveValue('');
});

test("after signing out, a member's queued message is not shown, stored or sent", async ({
  chat,
  server,
}) => {
  const page = await chat.openAsAmara();
  await goOffline(page);
  await sendText(page, 'My new address');
  await getButton(page, 'Back').click();
  await openTab(page, 'Me');
  await getButton(page, 'Sign out').click();
  await chooseSheetAction(page, 'Sign out');
  await page.getByRole('heading', { name: 'Homefolk' }).waitFor();

  await goOnline(page);
  await updateSimulation(page, { locationStatus: 'located' });
  await signUpOnPage(page, server, { firstName: 'Ngozi' });
  await openTab(page, 'Chats');

  await expect(
    page.getByRole('heading', { name: 'No chats yet' }),
  ).toBeVisible();
  const storedValues = await page.evaluate(() =>
    JSON.stringify(sessionStorage),
  );
  expect(storedValues).not.toContain('My new address');
  expect(storedValues).not.toContain(chat.channelId);
  expect(await listSentBodies(chat)).toEqual([]);
});

test('after 1,000 long messages and an offline restart, the chat opens with its queued message', async ({
  chat,
  server,
}) => {
  const page = await chat.openAsAmara();
  await goOffline(page);
  const messageIds = await chat.insertHistory(1000);
  await server.context.db.execute(
    sql`UPDATE messages SET body = repeat('long text ', 399) || body WHERE id = ANY (${messageIds})`,
  );
  // With nothing unread, the chat reopens at its end.
  await server.context.db.execute(
    sql`UPDATE channel_members SET read_seq = (SELECT max(seq) FROM messages)`,
  );
  await goOnline(page);
  await waitForStoredText(page, 'Message 1000');
  await goOffline(page);
  await sendText(page, 'Still here');
  await waitForStoredText(page, 'outbox:');

  await restartApp(page);
  await openChat(page, 'Tunde');

  await expect(getDeliveryMark(page, 'Still here')).toHaveAccessibleName(
    'Waiting to send',
  );
  await expect(
    page.getByRole('article').filter({ hasText: 'Message 1000' }),
  ).toBeVisible();
  const byteCounts = await page.evaluate(() =>
    Object.values(sessionStorage).map(value => new Blob([value]).size),
  );
  expect(Math.max(...byteCounts)).toBeLessThan(2_000_000);
});
