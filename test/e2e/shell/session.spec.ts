import type { Page } from '@playwright/test';
import {
  expect,
  goOffline,
  goOnline,
  restartApp,
  test,
} from '../support/fixtures';

function listMemberKeys(page: Page) {
  return page.evaluate(() =>
    Object.keys(sessionStorage).filter(key =>
      /^(storage:member|secrets):/.test(key),
    ),
  );
}

test('a cold start without a network opens the tabs under the Offline banner', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ member: await server.createMember() });
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();

  await goOffline(page);
  await restartApp(page);

  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
});

test('a session that the server revokes ends on the phone', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const page = await openApp({ member });
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();

  await member.api.request('POST /auth/sign-out');

  await expect(page.getByRole('tab', { name: 'Discover' })).toBeHidden();
  await expect.poll(() => listMemberKeys(page)).toEqual([]);
});

test('a session that was revoked while the phone was offline ends on reconnect', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const page = await openApp({ member });
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  await goOffline(page);
  await restartApp(page);
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  await member.api.request('POST /auth/sign-out');

  await goOnline(page);

  await expect.poll(() => listMemberKeys(page)).toEqual([]);
});

test('a request without a response times out and offers Retry', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const page = await openApp({ member });
  await expect(page.getByRole('tab', { name: 'Discover' })).toBeVisible();
  await page.addInitScript(() =>
    Object.keys(sessionStorage)
      .filter(key => key.includes(':query:'))
      .forEach(key => sessionStorage.removeItem(key)),
  );
  await page.route('**/api/me', () => {});

  await restartApp(page);

  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({
    timeout: 60_000,
  });
});
