import { createGroup } from '../../support/connections';
import { blockMember } from '../../support/safety';
import { openChat } from '../chat/chatPage';
import {
  chooseSheetAction,
  getButton,
  getVisibleText,
} from '../support/controls';
import { expect, test } from '../support/fixtures';

test('an admin removes a member who blocked them', async ({
  server,
  openApp,
}) => {
  const admin = await server.createMember();
  const member = await server.createMember({ firstName: 'Tunde' });
  const group = await createGroup(admin, [member]);
  await blockMember(member, admin);
  const page = await openApp({ member: admin });
  await openChat(page, group.name);
  await page.getByRole('button', { name: group.name }).click();

  await getButton(page, 'Remove unavailable members').click();
  await chooseSheetAction(page, 'Remove');

  await expect(getVisibleText(page, 'Done')).toBeVisible();
  await expect(
    member.api.request('GET /groups/:id', { params: { id: group.id } }),
  ).rejects.toMatchObject({ code: 'not_found' });
});
