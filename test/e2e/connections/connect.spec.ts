import { sql } from '../../../server/src/db/sql';
import { INTRODUCTION_NOTE, sendRequest } from '../../support/connections';
import {
  chooseSheetAction,
  getButton,
  getVisibleText,
} from '../support/controls';
import { expect, goOffline, goOnline, test } from '../support/fixtures';
import { getNoteField, openProfile } from './connectionsPage';

let amara;
let tunde;

test.beforeEach(async ({ server }) => {
  amara = await server.createMember({
    firstName: 'Amara',
    languages: ['ig', 'en'],
  });
  tunde = await server.createMember({
    firstName: 'Tunde',
    languages: ['yo', 'en'],
  });
});

async function openConnectSheet(page) {
  await openProfile(page, 'Tunde');
  await getButton(page, 'Connect').click();
}

test('acceptance check 4: Send enables at 20 characters, and the request arrives', async ({
  openApp,
}) => {
  const page = await openApp({ member: amara });
  const tundePage = await openApp({ member: tunde });
  await openConnectSheet(page);
  const sendButton = getButton(page, 'Send introduction');

  await getNoteField(page).fill('Hello Tund');
  await expect(sendButton).toBeDisabled();
  await getNoteField(page).fill('Hello Tunde, welcome');
  await expect(page.getByText('20 / 300')).toBeVisible();
  await sendButton.click();

  await tundePage.getByRole('tab', { name: 'Requests, new: 1' }).click();
  await expect(tundePage.getByRole('article')).toContainText(
    'Hello Tunde, welcome',
  );
});

test('the Connect sheet shows what the two share and the introductions left', async ({
  server,
  openApp,
}) => {
  await sendRequest(amara, await server.createMember({ firstName: 'Ngozi' }));
  const page = await openApp({ member: amara });

  await openConnectSheet(page);

  const sheet = page.getByRole('dialog', { name: 'Say hello to Tunde' });
  await expect(sheet).toContainText('9 of 10 introductions left today');
  await expect(sheet).toContainText('English');
  await expect(sheet).not.toContainText('Yoruba');
});

test('the note is kept when the sheet closes', async ({ openApp }) => {
  const page = await openApp({ member: amara });
  await openConnectSheet(page);
  await getNoteField(page).fill(INTRODUCTION_NOTE);

  await chooseSheetAction(page, 'Close');
  await getButton(page, 'Connect').click();

  await expect(getNoteField(page)).toHaveValue(INTRODUCTION_NOTE);
});

test('a failed send is shown, and the same note can be sent again', async ({
  openApp,
}) => {
  const page = await openApp({ member: amara });
  await openConnectSheet(page);
  await getNoteField(page).fill(INTRODUCTION_NOTE);
  await page.route('**/api/requests', route => route.abort(), { times: 1 });

  await getButton(page, 'Send introduction').click();
  await expect(page.getByRole('alert')).toContainText('No connection');
  await getButton(page, 'Send introduction').click();

  await expect(getButton(page, 'Withdraw')).toBeVisible();
  await expect(getVisibleText(page, INTRODUCTION_NOTE)).toBeVisible();
});

test('Connect and Send are disabled offline', async ({ openApp }) => {
  const page = await openApp({ member: amara });
  await openConnectSheet(page);
  await getNoteField(page).fill(INTRODUCTION_NOTE);

  await goOffline(page);
  await expect(getButton(page, 'Send introduction')).toBeDisabled();
  await chooseSheetAction(page, 'Close');
  await expect(getButton(page, 'Connect')).toBeDisabled();

  await goOnline(page);
  await expect(getButton(page, 'Connect')).toBeEnabled();
});

test('at the premium ceiling, Connect explains the limit', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember({
    premiumUntil: new Date('2100-01-01'),
  });
  await server.context.db.execute(sql`
    INSERT INTO request_usage (user_id, time_zone, day_ends_at, requests_sent)
    VALUES (${member.id}, 'UTC', now() + interval '1 day', 100)`);
  const page = await openApp({ member });

  await openConnectSheet(page);

  await expect(page.getByRole('alert')).toContainText(
    "all of today's introductions",
  );
  await expect(getNoteField(page)).toBeHidden();
});
