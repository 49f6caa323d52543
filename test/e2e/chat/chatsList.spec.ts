import { sendMessage } from '../../support/chat';
import { createGroup } from '../../support/connections';
import {
  chooseSheetAction,
  getButton,
  waitForStoredText,
} from '../support/controls';
import { expect, openTab, restartApp } from '../support/fixtures';
import {
  chooseChatAction,
  getChatRow,
  getComposer,
  openChat,
} from './chatPage';
import { test } from './directChat';

test('an incoming message moves its chat to the top, with a preview and an unread count', async ({
  chat,
  openApp,
}) => {
  const group = await createGroup(chat.amara, [chat.tunde]);
  const page = await openApp({ member: chat.amara });
  await openTab(page, 'Chats');
  await getChatRow(page, group.name).waitFor();

  await chat.sendAsTunde('Are you free?');

  await expect(getChatRow(page, 'Tunde')).toHaveAccessibleName(
    /Are you free\? Unread: 1/,
  );
  const directBox = await getChatRow(page, 'Tunde').boundingBox();
  const groupBox = await getChatRow(page, group.name).boundingBox();
  expect(directBox?.y).toBeLessThan(groupBox?.y ?? 0);
});

test('search narrows the list by name', async ({ chat, openApp }) => {
  await createGroup(chat.amara, [chat.tunde], { name: 'Café Lagos' });
  const page = await openApp({ member: chat.amara });
  await openTab(page, 'Chats');
  await getChatRow(page, 'Tunde').waitFor();

  await page.getByRole('searchbox', { name: 'Search chats' }).fill('cafe');

  await expect(getChatRow(page, 'Tunde')).toHaveCount(0);
  await expect(getChatRow(page, 'Café Lagos')).toBeVisible();
});

test('a muted chat does not count towards the tab badge', async ({ chat }) => {
  const group = await createGroup(chat.amara, [chat.tunde]);
  const page = await chat.openAsAmara();
  await chooseChatAction(page, 'Mute');
  await getButton(page, 'Back').click();
  await expect(getChatRow(page, 'Tunde')).toHaveAccessibleName(/Muted/);

  await chat.sendAsTunde('In the muted chat');
  await sendMessage(await chat.tunde.connectSocket(), group.id, 'In the group');

  await expect(getChatRow(page, group.name)).toContainText('In the group');
  await expect(page.getByRole('tab', { name: 'Chats, new: 1' })).toBeVisible();
});

test('a draft is marked in the list and survives a restart', async ({
  chat,
}) => {
  const page = await chat.openAsAmara();
  await getComposer(page).fill('Half a thought');
  await waitForStoredText(page, 'Half a thought');

  await restartApp(page);
  await openTab(page, 'Chats');

  await expect(getChatRow(page, 'Tunde')).toHaveAccessibleName(
    /Draft: Half a thought/,
  );
  await getChatRow(page, 'Tunde').click();
  await expect(getComposer(page)).toHaveValue('Half a thought');
});

test('a draft belongs to one conversation', async ({ chat }) => {
  const group = await createGroup(chat.amara, [chat.tunde]);
  const page = await chat.openAsAmara();
  await getComposer(page).fill('Only for Tunde');
  await getButton(page, 'Back').click();

  await openChat(page, group.name);

  await expect(getComposer(page)).toHaveValue('');
});

test('the floating button starts a chat with a connection', async ({
  chat,
  openApp,
}) => {
  const page = await openApp({ member: chat.amara });
  await openTab(page, 'Chats');

  await getButton(page, 'Start a chat').click();
  await chooseSheetAction(page, 'New chat');
  await getButton(page, 'Message Tunde').click();

  await expect(getComposer(page)).toBeVisible();
});

test('deleting an unread message clears the badge', async ({
  chat,
  openApp,
}) => {
  const { id } = await chat.sendAsTunde('Wrong chat');
  const page = await openApp({ member: chat.amara });
  await page.getByRole('tab', { name: 'Chats, new: 1' }).waitFor();

  await chat.tunde.api.request('DELETE /messages/:id', { params: { id } });

  await expect(
    page.getByRole('tab', { name: 'Chats', exact: true }),
  ).toBeVisible();
});

test('a blocked member keeps the chat, headed "Member unavailable"', async ({
  chat,
  openApp,
}) => {
  await chat.tunde.api.request('PUT /blocks/:userId', {
    params: { userId: chat.amara.id },
  });
  const page = await openApp({ member: chat.amara });

  await openChat(page, 'Member unavailable');

  await expect(getComposer(page)).toBeEditable();
});

test('the badge clears when the sender of two unread messages deletes their account', async ({
  chat,
  openApp,
}) => {
  await chat.sendAsTunde('Hello');
  await chat.sendAsTunde('Goodbye');
  const page = await openApp({ member: chat.amara });
  await page.getByRole('tab', { name: 'Chats, new: 2' }).waitFor();

  await chat.tunde.api.request('DELETE /me');

  await expect(
    page.getByRole('tab', { name: 'Chats', exact: true }),
  ).toBeVisible();
});
