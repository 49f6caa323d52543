import { connectMembers } from '../../support/connections';
import { createJpeg } from '../../support/mediaFiles';
import { chooseSheetAction, getButton } from '../support/controls';
import { expect, openTab, test } from '../support/fixtures';
import { openProfile } from './connectionsPage';

let amara;
let tunde;

test.beforeEach(async ({ server }) => {
  amara = await server.createMember({ firstName: 'Amara' });
  tunde = await server.createMember({ firstName: 'Tunde' });
  await connectMembers(amara, tunde);
});

test('the viewer opens on the photo that the pager shows', async ({
  server,
  openApp,
}) => {
  const photo = await createJpeg({ width: 200, height: 200 });
  await server.createMember({ firstName: 'Ngozi', photos: [photo, photo] });
  const page = await openApp({ member: amara });
  await openProfile(page, 'Ngozi');

  await getButton(page, 'Next').click();
  await getButton(page, 'Photo 2 of 2').click();

  await expect(page.getByRole('dialog')).toContainText('2 of 2');
});

test('a swipe turns the page without opening the viewer', async ({
  server,
  openApp,
}) => {
  const photo = await createJpeg({ width: 200, height: 200 });
  await server.createMember({ firstName: 'Ngozi', photos: [photo, photo] });
  const page = await openApp({ member: amara });
  await openProfile(page, 'Ngozi');

  await getButton(page, 'Photo 1 of 2').hover({ position: { x: 300, y: 80 } });
  await page.mouse.down();
  await page.mouse.move(60, 150, { steps: 10 });
  await page.mouse.up();

  await expect(getButton(page, 'Photo 2 of 2')).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a mutual connection leads to their profile', async ({
  server,
  openApp,
}) => {
  await connectMembers(
    await server.createMember({ firstName: 'Ngozi' }),
    tunde,
  );
  const page = await openApp({ member: amara });
  await openProfile(page, 'Ngozi');
  await expect(
    page.getByText('under 5 km · 1 mutual connection'),
  ).toBeVisible();

  await getButton(page, 'Tunde').click();

  await expect(page.getByRole('heading', { name: 'Tunde,' })).toBeVisible();
});

test('removing a connection turns Message into Connect', async ({
  openApp,
}) => {
  const page = await openApp({ member: amara });
  await openProfile(page, 'Tunde');
  await expect(getButton(page, 'Message')).toBeVisible();

  await getButton(page, 'More options').click();
  await chooseSheetAction(page, 'Remove connection');
  await chooseSheetAction(page, 'Remove');

  await expect(getButton(page, 'Connect')).toBeVisible();
});

test('a member who takes only verified requests has no Connect button', async ({
  server,
  openApp,
}) => {
  await server.createMember({ firstName: 'Ngozi', requestPolicy: 'verified' });
  const page = await openApp({ member: amara });

  await openProfile(page, 'Ngozi');

  await expect(getButton(page, 'Verify your profile')).toBeVisible();
  await expect(getButton(page, 'Connect')).toBeHidden();
});

test('connections can be searched without accents', async ({
  server,
  openApp,
}) => {
  await connectMembers(await server.createMember({ firstName: 'Ọlá' }), amara);
  const page = await openApp({ member: amara });
  await openTab(page, 'Requests');
  await getButton(page, 'Connections').click();
  await expect(getButton(page, 'Message Tunde')).toBeVisible();

  await page.getByRole('searchbox').fill('ola');

  await expect(getButton(page, 'Message Tunde')).toBeHidden();
  await expect(getButton(page, 'Message Ọlá')).toBeVisible();
});
