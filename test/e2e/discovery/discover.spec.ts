import {
  BERLIN,
  MANCHESTER,
  offsetPoint,
  setFilters,
} from '../../support/discovery';
import { waitForStoredText } from '../support/controls';
import { expect, goOffline, restartApp, test } from '../support/fixtures';
import { holdRequests } from '../support/holdRequests';
import { getCard, openFilterSheet } from './discoverPage';

test('acceptance check 2: a member from home 3 km away is "under 5 km", and the viewer is not listed', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember({ firstName: 'Amara' });
  await server.createMember({
    firstName: 'Tunde',
    location: offsetPoint(MANCHESTER, 3),
  });

  const page = await openApp({ member });

  await expect(getCard(page, 'Tunde')).toContainText('under 5 km');
  await expect(getCard(page, 'Amara')).toBeHidden();
});

test('acceptance check 7: verified-only lists only the verified member', async ({
  server,
  openApp,
}) => {
  await server.createMember({ firstName: 'Tunde', verification: 'approved' });
  await server.createMember({ firstName: 'Ngozi' });
  const page = await openApp({ member: await server.createMember() });
  await expect(getCard(page, 'Ngozi')).toBeVisible();

  await page.getByRole('checkbox', { name: 'Verified' }).click();

  await expect(getCard(page, 'Ngozi')).toBeHidden();
  await expect(getCard(page, 'Tunde')).toBeVisible();
});

test('scrolling loads pages up to the farthest member', async ({
  server,
  openApp,
}) => {
  await Promise.all(
    Array.from({ length: 45 }, () =>
      server.createMember({ firstName: 'Tunde' }),
    ),
  );
  await server.createMember({
    firstName: 'Kunle',
    location: offsetPoint(MANCHESTER, 60),
  });
  const page = await openApp({ member: await server.createMember() });
  await getCard(page, 'Tunde').first().hover();

  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 3000);
        return getCard(page, 'Kunle').isVisible();
      },
      { intervals: [100] },
    )
    .toBe(true);
});

test('Discover is readable after a cold start without a network', async ({
  server,
  openApp,
}) => {
  await server.createMember({ firstName: 'Tunde' });
  const page = await openApp({ member: await server.createMember() });
  await page.waitForFunction(() =>
    JSON.stringify(sessionStorage).includes('Tunde'),
  );

  await goOffline(page);
  await restartApp(page);

  await expect(page.getByText('Offline', { exact: true })).toBeVisible();
  await expect(getCard(page, 'Tunde')).toBeVisible();
});

test.describe('the empty state', () => {
  test('Widen distance goes to the first band that has people', async ({
    server,
    openApp,
  }) => {
    const member = await server.createMember();
    await setFilters(member, { maxDistanceKm: 5 });
    await server.createMember({
      firstName: 'Kunle',
      location: offsetPoint(MANCHESTER, 60),
    });
    await server.createMember({ firstName: 'Femi', location: BERLIN });
    const page = await openApp({ member });

    await page.getByRole('button', { name: 'Widen distance' }).click();

    await expect(getCard(page, 'Kunle')).toBeVisible();
    await expect(
      page.getByRole('button', { name: 'Within 100 km' }),
    ).toBeVisible();
  });

  test('Clear filters brings members back', async ({ server, openApp }) => {
    const member = await server.createMember();
    await setFilters(member, { languages: ['ha'] });
    await server.createMember({ firstName: 'Tunde' });
    const page = await openApp({ member });
    await expect(
      page.getByRole('heading', { name: 'No one matches yet' }),
    ).toBeVisible();

    await page.getByRole('button', { name: 'Clear filters' }).click();

    await expect(getCard(page, 'Tunde')).toBeVisible();
  });

  test('invites a friend through the share sheet', async ({
    server,
    openApp,
  }) => {
    const page = await openApp({ member: await server.createMember() });

    await page.getByRole('button', { name: /^Invite a friend/ }).click();

    await expect(
      page.getByText('Look for Homefolk in your app store'),
    ).toBeVisible();
  });

  test('leads to meetups', async ({ server, openApp }) => {
    const page = await openApp({ member: await server.createMember() });

    await page.getByRole('button', { name: /^Meetups/ }).click();

    await expect(
      page.getByRole('heading', { name: 'Meetups', exact: true }),
    ).toBeVisible();
  });
});

test.describe('the filter sheet', () => {
  test('narrows by age and language', async ({ server, openApp }) => {
    await server.createMember({
      firstName: 'Musa',
      birthDate: '1960-01-01',
      languages: ['ha'],
    });
    await server.createMember({
      firstName: 'Aisha',
      birthDate: '2005-01-01',
      languages: ['ha'],
    });
    await server.createMember({
      firstName: 'Segun',
      birthDate: '1960-01-01',
      languages: ['yo'],
    });
    const page = await openApp({ member: await server.createMember() });
    const sheet = await openFilterSheet(page);

    await sheet.getByRole('textbox', { name: 'Age from' }).fill('٦٠');
    await sheet
      .getByRole('searchbox', { name: 'Search languages' })
      .fill('haus');
    await sheet.getByRole('checkbox', { name: 'Hausa' }).click();
    await sheet.getByRole('button', { name: 'Show people' }).click();

    await expect(getCard(page, '\\w+')).toHaveText([/Musa/]);
  });

  test('explains a reversed age range and keeps it', async ({
    server,
    openApp,
  }) => {
    const page = await openApp({ member: await server.createMember() });
    const sheet = await openFilterSheet(page);

    await sheet.getByRole('textbox', { name: 'Age from' }).fill('50');
    await sheet.getByRole('textbox', { name: 'Age to' }).fill('20');
    await sheet.getByRole('button', { name: 'Show people' }).click();

    await expect(sheet.getByRole('alert')).toContainText(
      'the younger one first',
    );
    await expect(sheet.getByRole('textbox', { name: 'Age from' })).toHaveValue(
      '50',
    );
  });

  test('a premium member filters by profession', async ({
    server,
    openApp,
  }) => {
    await server.createMember({ firstName: 'Femi', profession: 'Nurse' });
    await server.createMember({ firstName: 'Musa', profession: 'Driver' });
    const page = await openApp({
      member: await server.createMember({
        premiumUntil: new Date('2100-01-01'),
      }),
    });
    const sheet = await openFilterSheet(page);

    await sheet.getByRole('textbox', { name: 'Profession' }).fill('nurse');
    await sheet.getByRole('button', { name: 'Show people' }).click();

    await expect(getCard(page, '\\w+')).toHaveText([/Femi/]);
  });
});

test('a filter change after a restart does not show the stored cards', async ({
  server,
  openApp,
}) => {
  await server.createMember({ firstName: 'Ngozi' });
  const page = await openApp({ member: await server.createMember() });
  await waitForStoredText(page, 'Ngozi');
  await restartApp(page);
  await getCard(page, 'Ngozi').waitFor();
  await holdRequests(page, /\/api\/discover/);

  await page.getByRole('checkbox', { name: 'Verified' }).click();

  await expect(getCard(page, 'Ngozi')).toBeHidden();
});
