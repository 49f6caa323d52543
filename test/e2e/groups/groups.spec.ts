import { connectMembers, createGroup } from '../../support/connections';
import { createJpeg } from '../../support/mediaFiles';
import {
  chooseSheetAction,
  getButton,
  getVisibleText,
} from '../support/controls';
import { expect, openTab, test } from '../support/fixtures';
import { getComposer, openChat, sendText } from '../chat/chatPage';

const GROUP_NAME = 'Sunday lunch';

let amara;
let tunde;
let ngozi;

test.beforeEach(async ({ server }) => {
  amara = await server.createMember({ firstName: 'Amara' });
  tunde = await server.createMember({ firstName: 'Tunde' });
  ngozi = await server.createMember({ firstName: 'Ngozi' });
  await connectMembers(tunde, amara);
  await connectMembers(ngozi, amara);
});

async function openGroupInfo(page, groupName) {
  await openChat(page, groupName);
  await page.getByRole('button', { name: groupName }).click();
}

test('three members form a group and chat until one is removed', async ({
  openApp,
}) => {
  const amaraPage = await openApp({ member: amara });
  const tundePage = await openApp({ member: tunde });
  const ngoziPage = await openApp({ member: ngozi });

  await test.step('Amara creates the group', async () => {
    await openTab(amaraPage, 'Chats');
    await getButton(amaraPage, 'Start a chat').click();
    await chooseSheetAction(amaraPage, 'New group');
    await amaraPage.getByRole('checkbox', { name: 'Tunde' }).click();
    await amaraPage.getByRole('checkbox', { name: 'Ngozi' }).click();
    await getButton(amaraPage, 'Continue').click();
    await amaraPage
      .getByRole('textbox', { name: 'Group name' })
      .fill(GROUP_NAME);
    await getButton(amaraPage, 'Create group').click();
  });

  await test.step('a message reaches everyone', async () => {
    await openChat(tundePage, GROUP_NAME);
    await openChat(ngoziPage, GROUP_NAME);
    await sendText(tundePage, 'I will bring suya');
    await expect(getVisibleText(amaraPage, 'I will bring suya')).toBeVisible();
    await expect(getVisibleText(ngoziPage, 'I will bring suya')).toBeVisible();
  });

  await test.step('Amara removes Ngozi', async () => {
    await getButton(ngoziPage, 'Back').click();
    await amaraPage.getByRole('button', { name: GROUP_NAME }).click();
    await getButton(amaraPage, 'Ngozi').click();
    await chooseSheetAction(amaraPage, 'Remove from group');
    await chooseSheetAction(amaraPage, 'Remove');
    await expect(
      amaraPage.getByRole('heading', { name: '2 members' }),
    ).toBeVisible();
    await expect(
      ngoziPage.getByRole('button', { name: GROUP_NAME }),
    ).toBeHidden();
  });
});

test("an admin changes the group's name and photo", async ({ openApp }) => {
  const group = await createGroup(amara, [tunde], { name: GROUP_NAME });
  const page = await openApp({ member: amara });
  await openGroupInfo(page, GROUP_NAME);
  await getButton(page, 'Edit group').click();

  await page.getByRole('textbox', { name: 'Group name' }).fill('Jollof club');
  await getButton(page, 'Add a photo').click();
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'Choose from library').click();
  const buffer = await createJpeg({ width: 200, height: 200 });
  await (
    await fileChooser
  ).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  await expect(getButton(page, 'Change photo')).toBeVisible();
  await getButton(page, 'Save').click();

  await expect(
    page.getByRole('heading', { name: 'Jollof club' }),
  ).toBeVisible();
  expect(
    await tunde.api.request('GET /groups/:id', { params: { id: group.id } }),
  ).toMatchObject({ name: 'Jollof club', photo: { width: 200 } });
});

test('the remaining member can manage the group after the owner leaves', async ({
  openApp,
}) => {
  await createGroup(amara, [tunde], { name: GROUP_NAME });
  const amaraPage = await openApp({ member: amara });
  const tundePage = await openApp({ member: tunde });
  await openGroupInfo(tundePage, GROUP_NAME);
  await openGroupInfo(amaraPage, GROUP_NAME);

  await getButton(amaraPage, 'Leave group').click();
  await chooseSheetAction(amaraPage, 'Leave group');

  await expect(
    amaraPage.getByRole('heading', { name: 'Chats', exact: true }),
  ).toBeVisible();
  await expect(getButton(tundePage, 'Add members')).toBeVisible();
});

test('someone who left returns by accepting an invitation', async ({
  openApp,
}) => {
  const group = await createGroup(amara, [tunde], { name: GROUP_NAME });
  await tunde.api.request('DELETE /groups/:id/members/:userId', {
    params: { id: group.id, userId: tunde.id },
  });
  const amaraPage = await openApp({ member: amara });
  const tundePage = await openApp({ member: tunde });

  await openGroupInfo(amaraPage, GROUP_NAME);
  await getButton(amaraPage, 'Add members').click();
  await amaraPage.getByRole('checkbox', { name: 'Tunde' }).click();
  await getButton(amaraPage, 'Add to group').click();
  await tundePage.getByRole('tab', { name: 'Requests, new: 1' }).click();
  await getButton(tundePage, 'Accept').click();

  await expect(getComposer(tundePage)).toBeVisible();
  await expect(
    amaraPage.getByRole('heading', { name: '2 members' }),
  ).toBeVisible();
});

test('an admin blocks a member and can still remove them', async ({
  openApp,
}) => {
  const group = await createGroup(amara, [tunde, ngozi], { name: GROUP_NAME });
  const page = await openApp({ member: amara });
  await openGroupInfo(page, GROUP_NAME);
  await getButton(page, 'Tunde').click();
  await chooseSheetAction(page, 'Block');
  await page
    .getByRole('dialog', { name: 'Block Tunde?' })
    .getByRole('button', { name: 'Block' })
    .click();

  await getButton(page, 'Tunde Remove from group').click();
  await chooseSheetAction(page, 'Remove');

  await expect(page.getByText('Members you blocked or hid')).toBeHidden();
  const { memberIds } = await ngozi.api.request('GET /groups/:id', {
    params: { id: group.id },
  });
  expect(memberIds).toEqual([amara.id, ngozi.id]);
});
