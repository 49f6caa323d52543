import { createGroup } from '../../test/support/connections';
import type { TestServer } from '../../test/support/testServer';

/** Sina has left a group, so adding her again invites her. */
async function createInvitedMember(server: TestServer): Promise<void> {
  const admin = await server.createMember({
    firstName: 'Tavita',
    homeCountry: 'WS',
  });
  const member = await server.createMember({
    firstName: 'Sina',
    homeCountry: 'WS',
  });
  const group = await createGroup(admin, [member], {
    name: 'Samoans in Manchester',
  });
  const params = { id: group.id };
  await member.api.request('DELETE /groups/:id/members/:userId', {
    params: { ...params, userId: member.id },
  });
  await admin.api.request('POST /groups/:id/members', {
    params,
    body: { memberIds: [member.id] },
  });
}

/** Adds the members whose states the dev seed lacks. Their home countries keep them out of other scenes. */
export async function createSceneMembers(server: TestServer): Promise<void> {
  // The only member from Tonga, whose screens are all empty.
  await server.createMember({ firstName: 'Sione', homeCountry: 'TO' });
  await createInvitedMember(server);
}
