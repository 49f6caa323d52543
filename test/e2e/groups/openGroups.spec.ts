import { INTRODUCTION_NOTE } from '../../support/connections';
import { getButton } from '../support/controls';
import { expect, openTab, test } from '../support/fixtures';
import { getComposer } from '../chat/chatPage';
import { getNoteField } from '../connections/connectionsPage';

test('a member starts an open group, and a newcomer joins it', async ({
  server,
  openApp,
}) => {
  const admin = await server.createMember({ firstName: 'Tunde' });
  const newcomer = await server.createMember({ firstName: 'Ngozi' });
  const adminPage = await openApp({ member: admin });
  const newcomerPage = await openApp({ member: newcomer });

  await test.step('the empty list leads to starting a group', async () => {
    await getButton(adminPage, 'Open groups').click();
    await getButton(adminPage, 'Start an open group').click();
    await adminPage
      .getByRole('textbox', { name: 'Group name' })
      .fill('Five-a-side');
    await adminPage
      .getByRole('textbox', { name: 'Description' })
      .fill('Football every Sunday');
    await getButton(adminPage, 'Create group').click();
    await expect(getComposer(adminPage)).toBeVisible();
    await getButton(adminPage, 'Back').click();
  });

  await test.step('the newcomer asks to join', async () => {
    await getButton(newcomerPage, 'Open groups').click();
    await expect(newcomerPage.getByRole('article')).toContainText(
      'Football every Sunday',
    );
    await getButton(newcomerPage, 'Ask to join').click();
    await getNoteField(newcomerPage).fill(INTRODUCTION_NOTE);
    await getButton(newcomerPage, 'Send request').click();
    await expect(newcomerPage.getByRole('article')).toContainText(
      'Waiting for an answer',
    );
  });

  await test.step('acceptance connects the two and opens the chat to the newcomer', async () => {
    await openTab(adminPage, 'Requests');
    await expect(adminPage.getByRole('article')).toContainText(
      'Asks to join Five-a-side',
    );
    await getButton(adminPage, 'Accept').click();
    await getButton(newcomerPage, 'Open chat').click();
    await expect(getComposer(newcomerPage)).toBeVisible();
    await getButton(adminPage, 'Connections').click();
    await expect(getButton(adminPage, 'Message Ngozi')).toBeVisible();
  });
});
