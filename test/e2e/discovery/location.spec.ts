import { HOUR_MS } from '@homefolk/contract/rules/time';
import { BERLIN, MANCHESTER } from '../../support/discovery';
import { createPost } from '../../support/feed';
import {
  expect,
  foregroundApp,
  openTab,
  test,
  updateSimulation,
} from '../support/fixtures';
import { getCard } from './discoverPage';

async function openLocationScreen(page) {
  await openTab(page, 'Me');
  await page.getByRole('button', { name: /^Location/ }).click();
}

async function openCityPicker(page) {
  await openLocationScreen(page);
  await page.getByRole('button', { name: 'Choose a city' }).click();
  return page.getByRole('dialog', { name: 'Choose a city' });
}

test('after a move abroad, a banner appears, and Discover and the Nearby feed follow', async ({
  server,
  openApp,
}) => {
  await createPost(await server.createMember({ firstName: 'Tunde' }), {
    text: 'Hello from Manchester',
  });
  await createPost(
    await server.createMember({ firstName: 'Femi', location: BERLIN }),
    { text: 'Hello from Berlin' },
  );
  const page = await openApp({
    member: await server.createMember(),
    simulation: { coordinates: MANCHESTER },
  });
  await expect(getCard(page, 'Tunde')).toBeVisible();
  await openTab(page, 'Feed');
  await expect(page.getByText('Hello from Manchester')).toBeVisible();

  await updateSimulation(page, { coordinates: BERLIN });
  await page.clock.setSystemTime(Date.now() + 2 * HOUR_MS);
  await foregroundApp(page);

  await expect(page.getByRole('status')).toContainText(
    'Your country is now Germany',
  );
  await expect(page.getByText('Hello from Berlin')).toBeVisible();
  await openTab(page, 'Discover');
  await expect(page.getByText('From Nigeria · near Berlin')).toBeVisible();
  await expect(getCard(page, '\\w+')).toHaveText([/Femi/]);
});

test('an approximate position is enough', async ({ server, openApp }) => {
  const page = await openApp({ member: await server.createMember() });
  await openLocationScreen(page);
  await updateSimulation(page, {
    locationStatus: 'located',
    coordinates: { lat: 52.5, lng: 13.4 },
  });

  await page.getByRole('button', { name: 'Use my location' }).click();

  await expect(
    page.getByText('Berlin, Germany').filter({ visible: true }),
  ).toBeVisible();
});

test("the city's-centre switch saves at once", async ({ server, openApp }) => {
  const page = await openApp({
    member: await server.createMember(),
    simulation: { coordinates: MANCHESTER },
  });
  await openLocationScreen(page);

  await page.getByRole('switch', { name: /city's centre/ }).click();

  await expect(page.getByText("shown at the city's centre")).toBeVisible();
});

for (const locationStatus of ['timeout', 'denied']) {
  test(`the location status "${locationStatus}" offers the city picker`, async ({
    server,
    openApp,
  }) => {
    const page = await openApp({
      member: await server.createMember(),
      simulation: { locationStatus },
    });
    await openLocationScreen(page);

    await page.getByRole('button', { name: 'Use my location' }).click();

    await expect(
      page.getByRole('dialog', { name: 'Choose a city' }),
    ).toContainText('Choose your city instead');
  });
}

test('the city picker finds a city however it is spelled', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ member: await server.createMember() });
  const picker = await openCityPicker(page);

  for (const [query, result] of [
    ['munchen', 'Munich Germany'],
    ['Київ', 'Kyiv Ukraine'],
    ['Muenchen', 'Munich Germany'],
    ['حلب', 'Aleppo Syria'],
    ['München', 'Munich Germany'],
    ['lodz', 'Łódź Poland'],
  ]) {
    await picker.getByRole('searchbox').fill(query);
    await expect(picker.getByRole('button', { name: result })).toBeVisible();
  }
});

test('a city is chosen from the list without loading the map', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ member: await server.createMember() });
  const picker = await openCityPicker(page);
  await picker.getByRole('searchbox').fill('lodz');
  await expect(page.getByTestId('city-map')).not.toBeAttached();

  await picker.getByRole('button', { name: 'Łódź Poland' }).click();

  await expect(
    page.getByText('Łódź, Poland').filter({ visible: true }),
  ).toBeVisible();
});

test('a tap on the map chooses the nearest city', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ member: await server.createMember() });
  const picker = await openCityPicker(page);
  await picker.getByRole('button', { name: 'Show map' }).click();

  // The centre of the world map is in the sea off Ghana.
  await page.getByTestId('city-map').click();
  await picker.getByRole('button', { name: /^Choose / }).click();

  await expect(page.getByRole('status')).toContainText(
    'Your country is now Ghana',
  );
});
