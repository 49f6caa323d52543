import { createJpeg } from '../../support/mediaFiles';
import { submitTestSelfie } from '../../support/verification';
import { expect, openTab, test } from '../support/fixtures';

async function openVerification(page) {
  await openTab(page, 'Me');
  await page.getByRole('button', { name: /Verify your profile/ }).click();
}

async function openCamera(page) {
  await openVerification(page);
  await page.getByRole('button', { name: 'Take a selfie' }).click();
}

async function openReview({ server, openApp }) {
  const page = await openApp({
    member: await server.createMember({
      firstName: 'Grace',
      role: 'moderator',
    }),
  });
  await openTab(page, 'Me');
  await page.getByRole('button', { name: /Moderation/ }).click();
  await page.getByRole('button', { name: 'Verification requests' }).click();
  await page.getByRole('button', { name: /Amara/ }).click();
  return page;
}

test('a selfie that a moderator approves verifies the member', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    member: await server.createMember({ photos: [await createJpeg()] }),
  });
  await openCamera(page);
  await page.getByRole('button', { name: 'Take photo' }).click();
  await page.getByRole('button', { name: 'Send for review' }).click();
  await expect(
    page.getByRole('heading', { name: 'We are checking your selfie' }),
  ).toBeVisible();

  const moderatorPage = await openReview({ server, openApp });
  await moderatorPage.getByRole('button', { name: 'Approve' }).click();

  await expect(
    page.getByRole('heading', { name: 'You are verified' }),
  ).toBeVisible();
});

test('a rejected member sees the reason', async ({ server, openApp }) => {
  const member = await server.createMember({ photos: [await createJpeg()] });
  await submitTestSelfie(member);
  const page = await openApp({ member });
  await openVerification(page);

  const moderatorPage = await openReview({ server, openApp });
  await moderatorPage.getByRole('button', { name: 'Reject' }).click();
  await moderatorPage
    .getByRole('button', { name: /does not show the pose/ })
    .click();

  await expect(
    page.getByText('The selfie does not show the pose.'),
  ).toBeVisible();
});

test('a photo with no face is not offered for review', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    member: await server.createMember(),
    simulation: { faceCount: 0 },
  });
  await openCamera(page);

  await page.getByRole('button', { name: 'Take photo' }).click();

  await expect(page.getByRole('alert')).toContainText('We cannot see a face');
});

test('a refused camera permission leads to Open settings', async ({
  server,
  openApp,
}) => {
  const page = await openApp({
    member: await server.createMember(),
    simulation: { cameraPermission: 'denied' },
  });

  await openCamera(page);

  await expect(
    page.getByRole('button', { name: 'Open settings' }),
  ).toBeVisible();
});
