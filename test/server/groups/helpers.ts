import { connectMembers } from '../../support/connections';

export function getGroup(member, { id }) {
  return member.api.request('GET /groups/:id', { params: { id } });
}

export function updateGroup(member, { id }, changes) {
  return member.api.request('PATCH /groups/:id', {
    params: { id },
    body: changes,
  });
}

export function addMembers(admin, { id }, members) {
  return admin.api.request('POST /groups/:id/members', {
    params: { id },
    body: { memberIds: members.map(member => member.id) },
  });
}

export function removeMember(admin, { id }, member) {
  return admin.api.request('DELETE /groups/:id/members/:userId', {
    params: { id, userId: member.id },
  });
}

export function leaveGroup(member, group) {
  return removeMember(member, group, member);
}

export function setAdminRole(admin, { id }, member, isAdmin) {
  return admin.api.request('PATCH /groups/:id/members/:userId', {
    params: { id, userId: member.id },
    body: { isAdmin },
  });
}

export async function createConnectedMembers(server, member, count) {
  const members = [];
  while (members.length < count) {
    const newMember = await server.createMember();
    await connectMembers(newMember, member);
    members.push(newMember);
  }
  return members;
}
