import { listDiscoverNames } from '../../support/discovery';
import { sendRequest } from '../../support/connections';
import { expectHeading, openSettingsRow } from '../support/controls';
import { expect, goOffline, openTab, test } from '../support/fixtures';

test('pausing hides the member and closes their own Discover', async ({
  server,
  openApp,
}) => {
  const viewer = await server.createMember({ firstName: 'Tunde' });
  const page = await openApp({ member: await server.createMember() });
  await openSettingsRow(page, 'Privacy controls');

  await page.getByRole('switch', { name: 'Pause my profile' }).click();

  await expect(page.getByText('You are hidden')).toBeVisible();
  expect(await listDiscoverNames(viewer)).toEqual([]);
  await openTab(page, 'Discover');
  await expectHeading(page, 'Your profile is paused');
});

test('a pause that fails to save is not shown as on', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ member: await server.createMember() });
  await openSettingsRow(page, 'Privacy controls');
  const pauseSwitch = page.getByRole('switch', { name: 'Pause my profile' });
  await goOffline(page);

  await pauseSwitch.click();

  await expect(page.getByText('No connection.')).toBeVisible();
  await expect(pauseSwitch).not.toBeChecked();
});

test('choosing Nobody stops new requests', async ({ server, openApp }) => {
  const member = await server.createMember();
  const page = await openApp({ member });
  await openSettingsRow(page, 'Privacy controls');

  await page.getByRole('radio', { name: 'Nobody' }).click();

  await expect(page.getByRole('radio', { name: 'Nobody' })).toBeChecked();
  await expect(
    sendRequest(await server.createMember(), member),
  ).rejects.toMatchObject({ code: 'cannot_request' });
});

test('verified-only narrows Discover', async ({ server, openApp }) => {
  await server.createMember({ firstName: 'Tunde', verification: 'approved' });
  await server.createMember({ firstName: 'Ngozi' });
  const page = await openApp({ member: await server.createMember() });
  await expect(page.getByRole('button', { name: 'Ngozi' })).toBeVisible();
  await openSettingsRow(page, 'Privacy controls');

  await page.getByRole('switch', { name: 'Verified members only' }).click();
  await openTab(page, 'Discover');

  await expect(page.getByRole('button', { name: 'Tunde' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Ngozi' })).toBeHidden();
});
