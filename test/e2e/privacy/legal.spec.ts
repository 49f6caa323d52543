import {
  expectHeading,
  openSettingsRow,
  pressButton,
} from '../support/controls';
import { expect, goOffline, test } from '../support/fixtures';

test.use({
  serverOptions: {
    settings: {
      OPERATOR_NAME: 'Homefolk CIC',
      OPERATOR_EMAIL: 'help@homefolk.example',
    },
  },
});

test('the privacy notice is readable signed out and offline', async ({
  openApp,
}) => {
  const page = await openApp();
  await expectHeading(page, 'Homefolk');
  await goOffline(page);

  await pressButton(page, 'Privacy');

  await expect(
    page.getByText('Messages are not end-to-end encrypted.'),
  ).toBeVisible();
});

test("the contact page shows the server's operator", async ({
  server,
  openApp,
}) => {
  const page = await openApp({ member: await server.createMember() });

  await openSettingsRow(page, 'Contact us');

  await expect(
    page.getByRole('button', { name: 'Homefolk CIC help@homefolk.example' }),
  ).toBeVisible();
});
