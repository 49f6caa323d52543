import type { Page } from '@playwright/test';
import { generateEmail, readCode } from '../../support/accounts';
import { createJpeg } from '../../support/mediaFiles';
import type { TestServer } from '../../support/testServer';
import { expectHeading, fillField, pressButton } from '../support/controls';
import { expect } from '../support/fixtures';

/** Goes from Welcome to the code screen, and returns the code that arrived over SMTP. */
export async function requestCode(
  page: Page,
  server: TestServer,
  email: string,
) {
  await pressButton(page, 'Continue with e-mail');
  await fillField(page, 'E-mail address', email);
  await pressButton(page, 'Send code');
  await expectHeading(page, 'Enter your code');
  return readCode(server.inbox.mails, email);
}

export async function signInOnPage(
  page: Page,
  server: TestServer,
  email = generateEmail(),
) {
  await fillField(
    page,
    'Six-digit code',
    await requestCode(page, server, email),
  );
}

export async function submitPersonStep(
  page: Page,
  { firstName = 'Amara', birthDate = '1995-03-14' } = {},
) {
  const [year = '', month = '', day = ''] = birthDate.split('-');
  await fillField(page, 'First name', firstName);
  await fillField(page, 'Day', day);
  await fillField(page, 'Month', month);
  await fillField(page, 'Year', year);
  await page.getByRole('checkbox', { name: 'I accept' }).click();
  await pressButton(page, 'Continue');
}

export async function submitHomeStep(page: Page) {
  await page.getByRole('button', { name: 'Choose a country' }).click();
  await page.getByRole('dialog').getByRole('searchbox').fill('Nigeria');
  await page.getByRole('dialog').getByText('Nigeria').click();
  await page.getByRole('checkbox', { name: 'Igbo' }).click();
  await page.getByRole('checkbox', { name: 'I agree' }).click();
  await pressButton(page, 'Continue');
}

export async function submitInterestsStep(page: Page) {
  await page.getByRole('checkbox', { name: 'English' }).check();
  await page.getByRole('checkbox', { name: 'Friends' }).check();
  await pressButton(page, 'Continue');
}

export async function addPhoto(page: Page, color?: string) {
  const buffer = await createJpeg({ color });
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, 'Add photo');
  await page.getByRole('button', { name: /library/i }).click();
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function submitPhotosStep(page: Page) {
  await addPhoto(page);
  await expect(page.getByRole('button', { name: 'Photo 1' })).toBeVisible();
  await pressButton(page, 'Continue');
}

/** Completes onboarding's four steps as an Igbo Nigerian, and stops at the location step. */
export async function submitProfileSteps(
  page: Page,
  person?: Parameters<typeof submitPersonStep>[1],
) {
  await submitPersonStep(page, person);
  await submitHomeStep(page);
  await submitInterestsStep(page);
  await submitPhotosStep(page);
}

export async function submitLocationStep(page: Page) {
  await pressButton(page, 'Use my location');
  await expectHeading(page, 'Discover');
}

/** Goes from Welcome to Discover as a new member at the phone's simulated position. */
export async function signUpOnPage(
  page: Page,
  server: TestServer,
  {
    email,
    ...person
  }: { email?: string; firstName?: string; birthDate?: string } = {},
) {
  await signInOnPage(page, server, email);
  await submitProfileSteps(page, person);
  await submitLocationStep(page);
}
