import { INTRODUCTION_NOTE, sendRequest } from '../../support/connections';
import {
  chooseSheetAction,
  getButton,
  getVisibleText,
} from '../support/controls';
import { expect, openTab, test } from '../support/fixtures';
import { getComposer } from '../chat/chatPage';

let senderPage;
let recipientPage;

test.beforeEach(async ({ server, openApp }) => {
  const amara = await server.createMember({ firstName: 'Amara' });
  const tunde = await server.createMember({ firstName: 'Tunde' });
  await sendRequest(amara, tunde);
  senderPage = await openApp({ member: amara });
  recipientPage = await openApp({ member: tunde });
  await openTab(recipientPage, 'Requests');
  await expect(recipientPage.getByRole('article')).toContainText('Amara');
});

async function openOutgoingRequests(page) {
  await openTab(page, 'Requests');
  await page.getByRole('tab', { name: 'Outgoing' }).click();
}

test('accepting opens a direct chat that starts with the introduction', async () => {
  await openTab(senderPage, 'Chats');

  await getButton(recipientPage, 'Accept').click();

  await expect(getComposer(recipientPage)).toBeVisible();
  await expect(getVisibleText(recipientPage, INTRODUCTION_NOTE)).toBeVisible();
  await expect(senderPage.getByRole('button', { name: 'Tunde' })).toContainText(
    INTRODUCTION_NOTE,
  );
});

test('a declined request still waits in the view of its sender', async () => {
  await getButton(recipientPage, 'Decline').click();
  await expect(recipientPage.getByText('No new requests')).toBeVisible();

  await openOutgoingRequests(senderPage);

  await expect(senderPage.getByRole('article')).toContainText(
    'Waiting for an answer',
  );
});

test("a withdrawn request leaves the recipient's open list", async () => {
  await openOutgoingRequests(senderPage);

  await getButton(senderPage, 'Withdraw').click();
  await chooseSheetAction(senderPage, 'Withdraw');

  await expect(senderPage.getByText('Nothing is waiting')).toBeVisible();
  await expect(recipientPage.getByText('No new requests')).toBeVisible();
});

test('a reported request leaves the list', async () => {
  await getButton(recipientPage, 'More options').click();
  await chooseSheetAction(recipientPage, 'Report');
  await recipientPage.getByRole('radio', { name: 'Spam' }).click();
  await getButton(recipientPage, 'Send report').click();

  await expect(recipientPage.getByText('No new requests')).toBeVisible();
});
