import {
  BAN,
  createModerator,
  penalizeMember,
  SUSPENSION,
} from '../../support/safety';
import {
  chooseSheetAction,
  getButton,
  getVisibleText,
} from '../support/controls';
import { expect, test } from '../support/fixtures';
import { openCase, openModeration, submitSheet } from './safetyPage';

function getHeading(page, name) {
  return page.getByRole('heading', { name, exact: true });
}

test('a suspension replaces an open app with the reason and the end date', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const page = await openApp({ member });
  await expect(getHeading(page, 'Discover')).toBeVisible();

  await penalizeMember(server, member, SUSPENSION);

  await expect(getHeading(page, 'We suspended your account')).toBeVisible();
  await expect(getVisibleText(page, SUSPENSION.reason)).toBeVisible();
  await expect(getVisibleText(page, 'Until')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
});

test("a preset reason shows in the member's own language", async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  await penalizeMember(server, member, { ...BAN, presetReason: 'harassment' });

  const page = await openApp({ member, locale: 'ar' });

  await expect(getVisibleText(page, 'بالإهانة أو التهديد')).toBeVisible();
});

test('a banned member appeals, a moderator accepts, and the app opens again', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember({ firstName: 'Sola' });
  await penalizeMember(server, member, BAN);
  const page = await openApp({ member });

  await getButton(page, 'Appeal this decision').click();
  await page.getByRole('textbox').fill('My phone was stolen.');
  await submitSheet(page, 'Send appeal');
  await expect(getVisibleText(page, 'Waiting for an answer')).toBeVisible();
  await expect(getButton(page, 'Appeal this decision')).toBeHidden();

  const moderatorPage = await openApp({
    member: await createModerator(server),
  });
  await openModeration(moderatorPage);
  await moderatorPage.getByRole('tab', { name: 'Appeals' }).click();
  await openCase(moderatorPage, 'Sola');
  await getButton(moderatorPage, 'Accept appeal').click();
  await moderatorPage.getByRole('textbox').fill('We believe you.');
  await submitSheet(moderatorPage, 'Accept appeal');

  await getButton(page, 'Check again').click();
  await expect(getHeading(page, 'Discover')).toBeVisible();
});

test('a moderator lifts a suspension from the list of sanctions', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember({ firstName: 'Sola' });
  await penalizeMember(server, member, SUSPENSION);
  const page = await openApp({ member: await createModerator(server) });
  await openModeration(page);
  await getButton(page, 'More options').click();
  await chooseSheetAction(page, 'Suspensions and bans');
  await openCase(page, 'Sola');

  await getButton(page, 'Lift decision').click();
  await page.getByRole('textbox').fill('Our mistake.');
  await submitSheet(page, 'Lift decision');

  expect(await member.api.request('GET /me')).toMatchObject({ id: member.id });
});
