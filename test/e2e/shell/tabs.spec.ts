import {
  expect,
  goOffline,
  goOnline,
  openTab,
  restartApp,
  test,
} from '../support/fixtures';

test('each tab opens its first screen', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createMember() });

  for (const name of ['Feed', 'Requests', 'Chats', 'Me', 'Discover'] as const) {
    await openTab(page, name);
    await expect(
      page.getByRole('heading', { name, exact: true }),
    ).toBeVisible();
  }
  await page.screenshot({ path: '/tmp/shell-1.png' });
  await goOffline(page);
  await restartApp(page);
  await openTab(page, 'Me');
  console.log(await page.evaluate(() => navigator.onLine));
  const response = page.waitForResponse('**/api/me');
  await goOnline(page);
  console.log((await response).status());
});
