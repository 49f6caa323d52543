import { sendMessage } from '../../support/chat';
import { createGroup } from '../../support/connections';
import { getButton } from '../support/controls';
import { expect, openTab } from '../support/fixtures';
import {
  getBubble,
  getChatRow,
  getComposer,
  getDeliveryMark,
  openChat,
  sendText,
} from './chatPage';
import { test } from './directChat';
import { installSocketProxy } from './socketProxy';

test('two members chat live', async ({ chat }) => {
  const amaraPage = await chat.openAsAmara();
  const tundePage = await chat.openAsTunde();

  await sendText(amaraPage, 'Coffee on Sunday?');
  await expect(getBubble(tundePage, 'Coffee on Sunday?')).toBeInViewport();

  await sendText(tundePage, 'Gladly');
  await expect(getBubble(amaraPage, 'Gladly')).toBeInViewport();
});

test('the other member is shown as typing until their message arrives', async ({
  chat,
}) => {
  const amaraPage = await chat.openAsAmara();
  const tundePage = await chat.openAsTunde();

  await getComposer(tundePage).fill('Gladly');
  await expect(amaraPage.getByText('Typing…')).toBeVisible();

  await getButton(tundePage, 'Send').click();
  await getBubble(amaraPage, 'Gladly').waitFor();
  expect(await amaraPage.getByText('Typing…').count()).toBe(0);
});

test('a sent tick becomes a read tick when the other member opens the chat', async ({
  chat,
}) => {
  const page = await chat.openAsAmara();
  await sendText(page, 'Coffee?');
  await expect(getDeliveryMark(page, 'Coffee?')).toHaveAccessibleName('Sent');

  await chat.openAsTunde();

  await expect(getDeliveryMark(page, 'Coffee?')).toHaveAccessibleName('Read');
});

test('a send, an edit and a deletion made while the socket was down appear without a refresh', async ({
  chat,
  openApp,
}) => {
  const edited = await chat.sendAsTunde('At nine');
  const deleted = await chat.sendAsTunde('Wrong chat');
  const page = await openApp({ member: chat.amara });
  const proxy = await installSocketProxy(page);
  await openChat(page, 'Tunde');
  await getBubble(page, 'Wrong chat').waitFor();
  proxy.isRefusingConnections = true;
  await proxy.closeSockets();

  await chat.sendAsTunde('See you');
  await chat.tunde.api.request('PATCH /messages/:id', {
    params: { id: edited.id },
    body: { body: 'At ten' },
  });
  await chat.tunde.api.request('DELETE /messages/:id', {
    params: { id: deleted.id },
  });
  proxy.isRefusingConnections = false;

  await expect(getBubble(page, 'See you')).toBeVisible();
  await expect(getBubble(page, 'At ten')).toBeVisible();
  await expect(getBubble(page, 'Wrong chat')).toHaveCount(0);
});

test('the list follows a burst of incoming messages', async ({ chat }) => {
  const page = await chat.openAsAmara();

  for (let number = 1; number <= 25; number += 1) {
    await chat.sendAsTunde(`Message ${number}`);
  }

  await expect(getBubble(page, 'Message 25')).toBeInViewport();
});

test('a chat with several pages of unread messages opens at the divider', async ({
  chat,
}) => {
  await chat.insertHistory(200);

  const page = await chat.openAsAmara();

  await expect(getBubble(page, 'Message 1')).toBeInViewport();
  await expect(
    page.getByRole('heading', { name: 'Unread messages' }),
  ).toBeInViewport();
});

test('a chat that opens at its first row offers the button to the newest message', async ({
  chat,
}) => {
  await chat.insertHistory(40);
  const page = await chat.openAsTunde();

  await getButton(page, 'Go to the newest message').click();

  await expect(getBubble(page, 'Message 40')).toBeInViewport();
});

test("a message sent on one device appears on the member's other device", async ({
  chat,
}) => {
  const firstPage = await chat.openAsAmara();
  const secondPage = await chat.openAsAmara();

  await sendText(firstPage, 'From my old phone');

  await expect(
    getDeliveryMark(secondPage, 'From my old phone'),
  ).toHaveAccessibleName('Sent');
});

test('reading on one device clears the unread counts on the other', async ({
  chat,
  server,
  openApp,
}) => {
  const otherPage = await openApp({
    member: await server.signInMember(chat.amara.id),
  });
  await openTab(otherPage, 'Chats');
  await chat.sendAsTunde('Hello');
  await otherPage.getByRole('tab', { name: 'Chats, new: 1' }).waitFor();

  await chat.openAsAmara();

  await expect(
    otherPage.getByRole('tab', { name: 'Chats', exact: true }),
  ).toBeVisible();
  await expect(getChatRow(otherPage, 'Tunde')).not.toHaveAccessibleName(
    /Unread/,
  );
});

test('a group conversation names each sender and says who left', async ({
  chat,
  server,
  openApp,
}) => {
  const ngozi = await server.createMember({ firstName: 'Ngozi' });
  const group = await createGroup(chat.amara, [chat.tunde, ngozi]);
  const page = await openApp({ member: chat.tunde });
  await openChat(page, group.name);

  await sendMessage(await ngozi.connectSocket(), group.id, 'Goodbye, all');
  await ngozi.api.request('DELETE /groups/:id/members/:userId', {
    params: { id: group.id, userId: ngozi.id },
  });

  await expect(getBubble(page, 'Goodbye, all')).toContainText('Ngozi');
  await expect(
    page.getByTestId('message-list').getByText('Ngozi left'),
  ).toBeVisible();
});
