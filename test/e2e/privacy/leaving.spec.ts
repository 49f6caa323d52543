import { json } from 'node:stream/consumers';
import {
  createMemberWithEmail,
  readCode,
  signInByEmail,
} from '../../support/accounts';
import { insertBulkMessages } from '../../support/chat';
import { connectMembers } from '../../support/connections';
import { penalizeMember, SUSPENSION } from '../../support/safety';
import {
  expectHeading,
  fillField,
  openSettingsRow,
  pressButton,
} from '../support/controls';
import { expect, goOffline, test } from '../support/fixtures';

async function confirmDeletion(page) {
  await fillField(page, 'To confirm, type “DELETE”', ' delete ');
  await pressButton(page, 'Delete my account');
}

async function expectDeleted(page, member) {
  await expect(page.getByText('Your account is deleted')).toBeVisible();
  expect((await member.api.fetchRoute('GET /me/export')).status).toBe(401);
}

function readPhoneStorage(page) {
  return page.evaluate(() => JSON.stringify(sessionStorage));
}

test('the export saves every page in one file, oldest first', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const { chatChannelId } = await connectMembers(
    await server.createMember(),
    member,
  );
  const messageIds = await insertBulkMessages(server.context, {
    channelId: chatChannelId,
    senderIds: [member.id],
    messageCount: 1200,
  });
  const page = await openApp({ member });
  await openSettingsRow(page, 'Export my data');
  const download = page.waitForEvent('download');

  await pressButton(page, 'Save my data');

  const { messages } = await json(await (await download).createReadStream());
  expect(messages.map(message => message.id)).toEqual(messageIds);
  await expect(page.getByText('Your data is saved')).toBeVisible();
});

test('deletion is disabled until the word is typed', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ member: await server.createMember() });
  await openSettingsRow(page, 'Delete account');

  await fillField(page, 'To confirm, type “DELETE”', 'delet');

  await expect(
    page.getByRole('button', { name: 'Delete my account' }),
  ).toBeDisabled();
});

test('deletion leaves nothing of the member on the phone', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember({ firstName: 'Zainab' });
  const page = await openApp({ member });
  await openSettingsRow(page, 'Delete account');
  await expect.poll(() => readPhoneStorage(page)).toContain('Zainab');

  await confirmDeletion(page);

  await expectDeleted(page, member);
  for (const value of ['Zainab', member.id, member.token]) {
    await expect.poll(() => readPhoneStorage(page)).not.toContain(value);
  }
});

test('a deletion that fails keeps the member signed in', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ member: await server.createMember() });
  await openSettingsRow(page, 'Delete account');
  await goOffline(page);

  await confirmDeletion(page);

  await expect(page.getByText('No connection.')).toBeVisible();
  await expectHeading(page, 'Delete account');
});

test('a suspended member deletes their account', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  await penalizeMember(server, member, SUSPENSION);
  const page = await openApp({ member });

  await pressButton(page, 'Delete account');
  await confirmDeletion(page);

  await expectDeleted(page, member);
});

test('an account is deleted before onboarding', async ({ server, openApp }) => {
  const member = await signInByEmail(server);
  const page = await openApp({ member });

  await pressButton(page, 'Delete account');
  await confirmDeletion(page);

  await expectDeleted(page, member);
});

test('the web page deletes an account by e-mail code, without JavaScript', async ({
  server,
  browser,
}) => {
  const member = await createMemberWithEmail(server);
  const page = await browser.newPage({ javaScriptEnabled: false });
  await page.goto(`${server.url}/privacy`);

  await page.getByRole('link', { name: 'Delete your account' }).click();
  await fillField(page, 'The e-mail address of your account', member.email);
  await pressButton(page, 'Send code');
  await expect(page.getByText('We sent a code')).toBeVisible();
  await fillField(
    page,
    'Six-digit code',
    readCode(server.inbox.mails, member.email),
  );
  await pressButton(page, 'Delete my account');

  await expectDeleted(page, member);
  await page.close();
});
