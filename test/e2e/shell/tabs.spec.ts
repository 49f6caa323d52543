import { expect, openTab, test } from '../support/fixtures';

test('each tab opens its first screen', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createMember() });

  for (const name of ['Feed', 'Requests', 'Chats', 'Me', 'Discover'] as const) {
    await openTab(page, name);
    await expect(
      page.getByRole('heading', { name, exact: true }),
    ).toBeVisible();
  }
});

test('the app starts right to left on an Arabic phone', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember({ appLocale: 'ar' });
  const page = await openApp({ member, locale: 'ar-SY', width: 390 });

  const firstTabBox = await page
    .getByRole('tab', { name: 'استكشاف' })
    .boundingBox();

  expect(firstTabBox?.x).toBeGreaterThan(390 / 2);
});
