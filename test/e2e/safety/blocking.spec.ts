import { sendMessage } from '../../support/chat';
import { createGroup } from '../../support/connections';
import { createPost } from '../../support/feed';
import {
  blockMember,
  createModerator,
  getReportDetail,
} from '../../support/safety';
import {
  chooseChatAction,
  chooseMessageAction,
  getChatRow,
  openChat,
  sendText,
} from '../chat/chatPage';
import { test } from '../chat/directChat';
import {
  chooseSheetAction,
  getArticle,
  getButton,
  getVisibleText,
  openSettingsRow,
} from '../support/controls';
import { expect, openTab } from '../support/fixtures';
import { submitReport, submitSheet } from './safetyPage';

/** The text that a moderator reads in the oldest open report. */
async function readReportedText(server) {
  const moderator = await createModerator(server);
  const { items } = await moderator.api.request('GET /moderation/reports');
  const { content } = await getReportDetail(moderator, items[0]);
  return content.text;
}

test("acceptance check 6: a blocked member leaves Discover, chats and the feed, and can't send", async ({
  chat,
  openApp,
}) => {
  await createPost(chat.tunde, { text: 'Five-a-side on Sunday?' });
  const tundePage = await chat.openAsTunde();
  const page = await openApp({ member: chat.amara });
  const card = page.getByRole('button', { name: /Tunde, \d+/ });
  await expect(card).toBeVisible();
  await openTab(page, 'Feed');
  await expect(getArticle(page, 'Five-a-side')).toBeVisible();
  await openChat(page, 'Tunde');

  await chooseChatAction(page, 'Block');
  await page
    .getByRole('dialog', { name: 'Block Tunde?' })
    .getByRole('button', { name: 'Block' })
    .click();

  await expect(
    page.getByRole('heading', { name: 'Chats', exact: true }),
  ).toBeVisible();
  await expect(getChatRow(page, 'Tunde')).toBeHidden();
  await openTab(page, 'Feed');
  await expect(getArticle(page, 'Five-a-side')).toBeHidden();
  await openTab(page, 'Discover');
  await expect(getVisibleText(page, 'No one matches yet')).toBeVisible();

  await sendText(tundePage, 'Are you there?');
  await expect(getVisibleText(tundePage, "can't send").first()).toBeVisible();
});

test('blocking from a profile returns to Discover', async ({
  chat,
  openApp,
}) => {
  const page = await openApp({ member: chat.amara });
  await page.getByRole('button', { name: /Tunde, \d+/ }).click();
  await getButton(page, 'More options').click();
  await chooseSheetAction(page, 'Block');
  await page
    .getByRole('dialog', { name: 'Block Tunde?' })
    .getByRole('button', { name: 'Block' })
    .click();

  await expect(getVisibleText(page, 'No one matches yet')).toBeVisible();
});

test('unblocking in Settings brings the member back to Discover', async ({
  chat,
  openApp,
}) => {
  await blockMember(chat.amara, chat.tunde);
  const page = await openApp({ member: chat.amara });
  await openSettingsRow(page, 'Blocked members');

  await getButton(page, 'Unblock').click();
  await submitSheet(page, 'Unblock');

  await expect(getVisibleText(page, 'Nobody is blocked')).toBeVisible();
  await openTab(page, 'Discover');
  await expect(page.getByRole('button', { name: /Tunde, \d+/ })).toBeVisible();
});

test('the report sheet of a message can also block its sender', async ({
  chat,
}) => {
  await chat.sendAsTunde('I know where you live');
  const page = await chat.openAsAmara();

  await chooseMessageAction(page, 'I know where you live', 'Report');
  await page.getByRole('switch', { name: 'Also block Tunde' }).click();
  await submitReport(page, 'Harassment');

  await openSettingsRow(page, 'Blocked members');
  await expect(page.getByRole('group', { name: 'Tunde' })).toBeVisible();
});

test('blocking a group member removes their quote from the reply being written', async ({
  chat,
  openApp,
}) => {
  const group = await createGroup(chat.amara, [chat.tunde]);
  await sendMessage(
    await chat.tunde.connectSocket(),
    group.chatChannelId,
    'Go home',
  );
  const page = await openApp({ member: chat.amara });
  await openChat(page, group.name);
  await chooseMessageAction(page, 'Go home', 'Reply');
  await page.getByText('Reply to Tunde').waitFor();
  await page.getByRole('dialog').waitFor({ state: 'detached' });

  await chooseMessageAction(page, 'Go home', 'Block');
  await submitSheet(page, 'Block');

  await expect(page.getByText('Reply to Tunde')).toBeHidden();
});

test('a message that its sender deleted can be reported, with its text', async ({
  chat,
  server,
}) => {
  const { id } = await chat.sendAsTunde('I know where you live');
  await chat.tunde.api.request('DELETE /messages/:id', { params: { id } });
  const page = await chat.openAsAmara();

  await chooseMessageAction(page, 'This message was deleted', 'Report');
  await submitReport(page, 'Harassment');

  expect(await readReportedText(server)).toBe('I know where you live');
});

test('a member whom their harasser blocked can report from the unavailable chat', async ({
  chat,
  server,
  openApp,
}) => {
  await chat.sendAsTunde('I know where you live');
  await blockMember(chat.tunde, chat.amara);
  const page = await openApp({ member: chat.amara });
  await openChat(page, 'Member unavailable');

  await chooseChatAction(page, 'Report');
  await submitReport(page, 'Harassment');

  expect(await readReportedText(server)).toBe('I know where you live');
});
