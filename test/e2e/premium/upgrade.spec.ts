import { FREE_DAILY_REQUEST_LIMIT } from '@homefolk/contract/rules/requests';
import { HOUR_MS } from '@homefolk/contract/rules/time';
import { createLocalReceiptGateways } from '../../../dev/standIns/localReceiptGateways';
import { sendRequest } from '../../support/connections';
import {
  expect,
  foregroundApp,
  goOffline,
  openTab,
  restartApp,
  test,
  updateSimulation,
} from '../support/fixtures';

const MANCHESTER = { lat: 53.4808, lng: -2.2426 };
const BERLIN = { lat: 52.52, lng: 13.405 };

test.use({ serverOptions: { gateways: createLocalReceiptGateways() } });

async function openUpgrade(page) {
  await openTab(page, 'Me');
  await page.getByRole('button', { name: /^Boost/ }).click();
}

function getPurchaseButton(page) {
  return page.getByRole('button', { name: 'Get Premium' });
}

test('acceptance check 3: Connect at the free cap opens Upgrade and creates no request', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  for (let count = 0; count < FREE_DAILY_REQUEST_LIMIT; count += 1) {
    await sendRequest(member, await server.createMember({ location: BERLIN }));
  }
  const tunde = await server.createMember({ firstName: 'Tunde' });
  const page = await openApp({ member });

  await page.getByRole('button', { name: /Tunde/ }).click();
  await page.getByRole('button', { name: 'Connect', exact: true }).click();

  await expect(page.getByRole('heading', { name: 'Upgrade' })).toBeVisible();
  const { relationship } = await member.api.request('GET /users/:id', {
    params: { id: tunde.id },
  });
  expect(relationship.state).toBe('none');
});

test('acceptance check 10: a move changes the country, shows a banner and changes the currency', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const page = await openApp({
    member,
    simulation: { coordinates: MANCHESTER },
  });
  await openUpgrade(page);
  await expect(page.getByRole('radio', { name: /£4\.99/ })).toBeVisible();

  await updateSimulation(page, { coordinates: BERLIN });
  await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
  await foregroundApp(page);

  await expect(page.getByRole('status')).toContainText('Germany');
  await expect(page.getByRole('radio', { name: /€4\.99/ })).toBeVisible();
  expect(await member.api.request('GET /me')).toMatchObject({
    currentCountry: 'DE',
  });
});

test('a purchase unlocks the weekly boost', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createMember() });
  await openUpgrade(page);

  await page.getByRole('radio', { name: /Yearly/ }).click();
  await getPurchaseButton(page).click();
  await expect(page.getByText('You have Premium')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Boost/ }).click();
  await page.getByRole('button', { name: 'Start my boost' }).click();

  await expect(
    page.getByRole('heading', { name: 'Your boost is on' }),
  ).toBeVisible();
});

test('a receipt that did not reach the server is sent after a restart', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const page = await openApp({ member });
  await page.route('**/premium/receipts', route => route.abort());
  await openUpgrade(page);
  const failedRequest = page.waitForEvent('requestfailed', request =>
    request.url().endsWith('/receipts'),
  );
  await getPurchaseButton(page).click();
  await failedRequest;

  await restartApp(page);
  await page.unroute('**/premium/receipts');

  await expect
    .poll(() => member.api.request('GET /me'))
    .toMatchObject({ isPremium: true });
});

test('a purchase is disabled offline', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createMember() });
  await openUpgrade(page);
  await expect(getPurchaseButton(page)).toBeEnabled();

  await goOffline(page);

  await expect(getPurchaseButton(page)).toBeDisabled();
});

test('restoring with no purchase says so', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createMember() });
  await openUpgrade(page);

  await page.getByRole('button', { name: 'Restore a purchase' }).click();

  await expect(page.getByRole('status')).toContainText('We found no purchase');
});

test.describe('on a server with no store', () => {
  test.use({ serverOptions: {} });

  test('Upgrade says that purchases are unavailable', async ({
    server,
    openApp,
  }) => {
    const page = await openApp({ member: await server.createMember() });

    await openUpgrade(page);

    await expect(
      page.getByText('Premium cannot be bought here yet'),
    ).toBeVisible();
    await expect(getPurchaseButton(page)).toBeHidden();
  });
});
