import { sql } from '../../../server/src/db/sql';
import { signInByEmail } from '../../support/accounts';
import { expectHeading, fillField, pressButton } from '../support/controls';
import { expect, openTab, restartApp, test } from '../support/fixtures';
import {
  addPhoto,
  signInOnPage,
  signUpOnPage,
  submitHomeStep,
  submitInterestsStep,
  submitLocationStep,
  submitPersonStep,
  submitPhotosStep,
  submitProfileSteps,
} from './journeys';

function getBirthDate(age) {
  return `${new Date().getUTCFullYear() - age}-01-01`;
}

async function openPhotosStep(page) {
  await submitPersonStep(page);
  await submitHomeStep(page);
  await submitInterestsStep(page);
}

const simulation = { locationStatus: 'located' } as const;

test('acceptance check 1: onboarding refuses a 16-year-old with an age message', async ({
  server,
  openApp,
}) => {
  const page = await openApp();
  await signInOnPage(page, server);

  await submitPersonStep(page, { birthDate: getBirthDate(16) });

  await expect(page.getByRole('alert')).toHaveText(
    'You must be 17 or older to use Homefolk.',
  );
  await expect(page.getByRole('progressbar', { name: '1 of 4' })).toBeVisible();
});

test('a new member signs up by e-mail and sees their profile', async ({
  server,
  openApp,
}) => {
  const page = await openApp();

  await signUpOnPage(page, server, {
    firstName: 'Adaeze',
    birthDate: getBirthDate(29),
  });

  await openTab(page, 'Me');
  await expect(page.getByRole('button', { name: 'Adaeze, 29' })).toContainText(
    /Nigeria · Igbo.*United Kingdom/,
  );
});

test('the first step needs a name, a birth date and acceptance of the rules', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    member: await signInByEmail(server),
    simulation,
  });

  await pressButton(page, 'Continue');

  await expect(page.getByRole('alert')).toHaveText([
    /first name/,
    /day, month/,
    /Tick the box/,
  ]);
});

test('onboarding resumes at the same step after a restart, with every answer', async ({
  server,
  openApp,
}) => {
  const member = await signInByEmail(server);
  const page = await openApp({ member, simulation });
  await openPhotosStep(page);
  await fillField(page, 'About you', 'Nurse from Enugu');

  await restartApp(page);
  await submitPhotosStep(page);
  await submitLocationStep(page);

  expect(await member.api.request('GET /me')).toMatchObject({
    firstName: 'Amara',
    cultureTags: ['igbo'],
    languages: ['en'],
    bio: 'Nurse from Enugu',
  });
});

test('Back leads to the previous step after a restart', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    member: await signInByEmail(server),
    simulation,
  });
  await submitPersonStep(page);
  await expectHeading(page, 'Where is home?');
  await restartApp(page);

  await pressButton(page, 'Back');

  await expect(page.getByRole('textbox', { name: 'First name' })).toHaveValue(
    'Amara',
  );
});

for (const timeZone of ['America/Los_Angeles', 'Pacific/Auckland']) {
  test(`a birth date typed in Bengali digits does not move in ${timeZone}`, async ({
    server,
    openApp,
  }) => {
    const page = await openApp({
      member: await signInByEmail(server),
      timeZone,
      simulation,
    });

    await submitProfileSteps(page, { birthDate: '২০০০-১-১' });
    await submitLocationStep(page);

    await openTab(page, 'Me');
    await page.getByRole('button', { name: 'Edit profile' }).click();
    const dateFields = page
      .getByRole('group', { name: 'Date of birth' })
      .getByRole('textbox');
    for (const [index, expected] of ['01', '01', '2000'].entries()) {
      await expect(dateFields.nth(index)).toHaveValue(expected);
    }
  });
}

test('a 17-year-old must choose whether to be announced', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    member: await signInByEmail(server),
    simulation,
  });
  await submitProfileSteps(page, { birthDate: getBirthDate(17) });
  await expect(page.getByText('Stay safe')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Use my location' }),
  ).toBeHidden();

  await page.getByRole('radio', { name: 'Tell people nearby' }).click();
  await submitLocationStep(page);

  expect(
    await server.context.db.query(sql`SELECT announces_join FROM users`),
  ).toEqual([{ announcesJoin: true }]);
});

test('a failed photo upload can be retried', async ({ server, openApp }) => {
  const page = await openApp({
    member: await signInByEmail(server),
    simulation,
  });
  await openPhotosStep(page);
  await page.route('**/api/media/uploads', route => route.abort(), {
    times: 1,
  });
  await addPhoto(page);

  await pressButton(page, 'Retry');

  await expect(page.getByRole('button', { name: 'Photo 1' })).toBeVisible();
});

test('photos that the server has swept are asked for again', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    member: await signInByEmail(server),
    simulation,
  });
  await submitProfileSteps(page);
  await server.context.db.execute(sql`DELETE FROM media`);

  await pressButton(page, 'Use my location');

  await expect(page.getByText('Please add your photos again.')).toBeVisible();
  await expectHeading(page, 'Add your photos');
});
