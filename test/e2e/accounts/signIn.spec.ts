import { createLocalSignInGateways } from '../../../dev/standIns/localSignInGateways';
import { sql } from '../../../server/src/db/sql';
import {
  createMemberWithEmail,
  generateEmail,
  readCode,
} from '../../support/accounts';
import {
  expectHeading,
  fillField,
  openSettingsRow,
  pressButton,
} from '../support/controls';
import { expect, openTab, restartApp, test } from '../support/fixtures';
import { requestCode, signInOnPage } from './journeys';

const PHONE = '+447700900123';

test('a returning member goes straight to Discover', async ({
  server,
  openApp,
}) => {
  const { email } = await createMemberWithEmail(server);
  const page = await openApp();

  await signInOnPage(page, server, email);

  await expectHeading(page, 'Discover');
});

test('Welcome offers only the methods that the server has', async ({
  openApp,
}) => {
  const page = await openApp();
  await expectHeading(page, 'Homefolk');
  await expect(page.getByRole('button', { name: 'Other ways' })).toBeHidden();

  await expect(page.getByRole('button', { name: 'Continue with' })).toHaveText([
    'Continue with e-mail',
  ]);
});

test('the language picker on Welcome relabels the app', async ({ openApp }) => {
  const page = await openApp();

  await pressButton(page, 'Language: English');
  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect(page.getByText('أهل بلدك، بالقرب منك.')).toBeVisible();
});

test('a malformed address gets an error beside the field', async ({
  openApp,
}) => {
  const page = await openApp();
  await pressButton(page, 'Continue with e-mail');

  await fillField(page, 'E-mail address', 'amara@');
  await pressButton(page, 'Send code');

  await expect(page.getByRole('alert')).toHaveText(
    'Check your e-mail address.',
  );
});

test('a code typed in Arabic digits signs in', async ({ server, openApp }) => {
  const page = await openApp();
  const code = await requestCode(page, server, generateEmail());

  await fillField(
    page,
    'Six-digit code',
    code.replace(/\d/g, digit => '٠١٢٣٤٥٦٧٨٩'[digit]),
  );

  await expectHeading(page, 'Nice to meet you');
});

test('a wrong code can be corrected', async ({ server, openApp }) => {
  const page = await openApp();
  const code = await requestCode(page, server, generateEmail());
  await fillField(
    page,
    'Six-digit code',
    code === '000000' ? '000001' : '000000',
  );
  await expect(page.getByRole('alert')).toContainText('That code is not right');

  await fillField(page, 'Six-digit code', code);

  await expectHeading(page, 'Nice to meet you');
});

test('a new code can be requested after the countdown', async ({
  server,
  openApp,
}) => {
  const email = generateEmail();
  const page = await openApp();
  await page.clock.setFixedTime(Date.now());
  await requestCode(page, server, email);
  await expect(page.getByText('Send a new code in 0:30')).toBeVisible();

  await page.clock.setSystemTime(Date.now() + 30_000);
  await pressButton(page, 'Send a new code');
  await expect(page.getByText('New code sent')).toBeVisible();
  await fillField(page, 'Six-digit code', readCode(server.inbox.mails, email));

  await expectHeading(page, 'Nice to meet you');
});

test('signing out opens Welcome and revokes the token', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const page = await openApp({ member });
  await openTab(page, 'Me');

  await pressButton(page, 'Sign out');
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click();

  await expectHeading(page, 'Homefolk');
  await expect
    .poll(async () => (await member.api.fetchRoute('GET /me')).status)
    .toBe(401);
});

test('a 401 opens Welcome', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createMember() });
  await expectHeading(page, 'Discover');

  await server.context.db.execute(sql`DELETE FROM sessions`);
  await restartApp(page);

  await expectHeading(page, 'Homefolk');
});

test('after a reinstall, a token left in the keychain does not sign in', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ member: await server.createMember() });
  await expectHeading(page, 'Discover');

  await page.addInitScript(() =>
    Object.keys(sessionStorage)
      .filter(key => key.startsWith('storage:'))
      .forEach(key => sessionStorage.removeItem(key)),
  );
  await restartApp(page);

  await expectHeading(page, 'Homefolk');
});

test('signing the other devices out sends them to Welcome', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const otherPage = await openApp({
    member: await server.signInMember(member.id),
  });
  await expectHeading(otherPage, 'Discover');
  const page = await openApp({ member });
  await openSettingsRow(page, 'Devices');

  await pressButton(page, 'Sign out all other devices');
  await pressButton(page, 'Sign out');

  await expect(
    page.getByText('You are signed in on this device only.'),
  ).toBeVisible();
  await expectHeading(otherPage, 'Homefolk');
});

test.describe('with every method set up', () => {
  const textMessages = [];
  test.use({
    serverOptions: { gateways: createLocalSignInGateways(textMessages) },
  });

  async function provePhoneNumber(page) {
    await fillField(page, 'Phone number', '07700 900123');
    await pressButton(page, 'Send code');
    await expectHeading(page, 'Enter your code');
    await fillField(page, 'Six-digit code', readCode(textMessages, PHONE));
  }

  test('a phone number in national form signs up', async ({ openApp }) => {
    const page = await openApp({ locale: 'en-GB' });

    await pressButton(page, 'Continue with phone');
    await provePhoneNumber(page);

    await expectHeading(page, 'Nice to meet you');
  });

  for (const provider of ['Apple', 'Google']) {
    test(`${provider} signs up`, async ({ openApp }) => {
      const page = await openApp();

      await pressButton(page, `Continue with ${provider}`);

      await expectHeading(page, 'Nice to meet you');
    });
  }

  test('an added phone number signs in to the same account', async ({
    server,
    openApp,
  }) => {
    const page = await openApp({ member: await createMemberWithEmail(server) });
    await openSettingsRow(page, 'Ways to sign in');
    await pressButton(page, 'Phone number');
    await provePhoneNumber(page);
    await expect(
      page.getByRole('button', { name: /Remove.*447700900123/ }),
    ).toBeVisible();

    const otherPage = await openApp();
    await pressButton(otherPage, 'Continue with phone');
    await provePhoneNumber(otherPage);

    await expectHeading(otherPage, 'Discover');
  });

  test('the e-mail address can be removed once Google is added', async ({
    server,
    openApp,
  }) => {
    const member = await createMemberWithEmail(server);
    const page = await openApp({ member });
    await openSettingsRow(page, 'Ways to sign in');
    await pressButton(page, 'Google');

    await pressButton(page, `Remove ${member.email}`);
    await pressButton(page, 'Remove');

    await expect(page.getByText('Add a second way to sign in')).toBeVisible();
    expect(
      (await member.api.request('GET /me/identities')).items,
    ).toMatchObject([{ method: 'google' }]);
  });
});
