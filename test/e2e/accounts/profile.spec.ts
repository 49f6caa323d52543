import { createJpeg } from '../../support/mediaFiles';
import { expectHeading, fillField, pressButton } from '../support/controls';
import { expect, openTab, test } from '../support/fixtures';
import { addPhoto } from './journeys';

async function openEditor({ server, openApp }, fields = {}) {
  const member = await server.createMember({
    photos: [await createJpeg()],
    ...fields,
  });
  const page = await openApp({ member });
  await openTab(page, 'Me');
  await page.getByRole('button', { name: 'Edit profile' }).click();
  return { page, api: member.api };
}

test('saved edits reach the server and show on Me', async ({
  server,
  openApp,
}) => {
  const { page, api } = await openEditor({ server, openApp });

  await fillField(page, 'First name', 'Adaeze');
  await fillField(page, 'Profession', 'Nurse');
  await fillField(page, 'Year you arrived', '٢٠١٩');
  await pressButton(page, 'Save');

  await expect(page.getByRole('button', { name: 'Adaeze' })).toBeVisible();
  expect(await api.request('GET /me')).toMatchObject({
    profession: 'Nurse',
    arrivalYear: 2019,
  });
});

test('a new photo can become the main one', async ({ server, openApp }) => {
  const { page, api } = await openEditor({ server, openApp });
  const [firstPhoto] = (await api.request('GET /me')).photos;

  await addPhoto(page);
  await pressButton(page, 'Photo 2');
  await pressButton(page, 'Make main photo');
  await pressButton(page, 'Save');

  await expectHeading(page, 'Me');
  expect((await api.request('GET /me')).photos).toMatchObject([
    {},
    { key: firstPhoto.key },
  ]);
});

test('typed text survives Back if the member keeps editing', async ({
  server,
  openApp,
}) => {
  const { page } = await openEditor({ server, openApp });
  await fillField(page, 'About you', 'New in town');

  await pressButton(page, 'Back');
  await pressButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', { name: 'About you' })).toHaveValue(
    'New in town',
  );
});

test('discarding edits leaves the profile unchanged', async ({
  server,
  openApp,
}) => {
  const { page } = await openEditor({ server, openApp });
  await fillField(page, 'First name', 'Adaeze');

  await pressButton(page, 'Back');
  await pressButton(page, 'Discard');

  await expect(page.getByRole('button', { name: 'Amara' })).toBeVisible();
});

test('a change past its limit says when it is allowed again', async ({
  server,
  openApp,
}) => {
  const { page, api } = await openEditor({ server, openApp });
  for (const birthDate of ['1990-01-01', '1991-01-01']) {
    await api.request('PATCH /me', { body: { birthDate } });
  }

  await fillField(page, 'Day', '20');
  await pressButton(page, 'Save');

  await expect(page.getByText('You can change this again on')).toBeVisible();
});

test('replacing every verified photo warns about the badge', async ({
  server,
  openApp,
}) => {
  const { page } = await openEditor(
    { server, openApp },
    { verification: 'approved' },
  );
  await pressButton(page, 'Photo 1');
  await pressButton(page, 'Remove');
  await addPhoto(page);
  await expect(page.getByRole('button', { name: 'Photo 1' })).toBeVisible();

  await pressButton(page, 'Save');

  await expect(
    page.getByRole('dialog', { name: 'Lose your verified badge?' }),
  ).toBeVisible();
});

test('a premium member turns private browsing on from Me', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember({
    premiumUntil: new Date('2099-01-01'),
  });
  const page = await openApp({ member });
  await openTab(page, 'Me');
  const toggle = page.getByRole('switch', { name: 'Private browsing' });

  await toggle.click();

  await expect(toggle).toBeChecked();
  expect((await member.api.request('GET /me')).privateBrowsing).toBe(true);
});

test("the server learns the app's language and the phone's time zone", async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const page = await openApp({ member, timeZone: 'Europe/Berlin' });
  await openTab(page, 'Me');

  await page.getByRole('button', { name: 'Language' }).click();
  await page.getByRole('radio', { name: 'العربية' }).click();

  await expect
    .poll(() => member.api.request('GET /me'))
    .toMatchObject({ appLocale: 'ar', timeZone: 'Europe/Berlin' });
});
