import type { Connection, Group, NewGroup } from '@homefolk/contract';
import type { TestMember } from './testServer';

type Member = Pick<TestMember, 'id' | 'api'>;

export const INTRODUCTION_NOTE = 'Hello! I moved here from Enugu in March.';

export function sendRequest(
  sender: Member,
  recipient: Pick<Member, 'id'>,
  note = INTRODUCTION_NOTE,
) {
  return sender.api.request('POST /requests', {
    body: { toId: recipient.id, note },
  });
}

/** `sender` introduces themself and `recipient` accepts, so `note` is the chat's first message. */
export async function connectMembers(
  sender: Member,
  recipient: Member,
  note = INTRODUCTION_NOTE,
): Promise<Connection> {
  const { id } = await sendRequest(sender, recipient, note);
  return recipient.api.request('POST /requests/:id/accept', { params: { id } });
}

/** Creates a group, after connecting `owner` with each of `members` who is not yet a connection. */
export async function createGroup(
  owner: Member,
  members: Member[],
  fields: Partial<NewGroup> = {},
): Promise<Group> {
  for (const member of members) {
    const { relationship } = await member.api.request('GET /users/:id', {
      params: { id: owner.id },
    });
    if (relationship.state !== 'connected') {
      await connectMembers(member, owner);
    }
  }
  return owner.api.request('POST /groups', {
    body: {
      name: 'Naija in Manchester',
      memberIds: members.map(member => member.id),
      ...fields,
    },
  });
}

export function sendJoinRequest(
  sender: Member,
  group: Pick<Group, 'id'>,
  note = INTRODUCTION_NOTE,
) {
  return sender.api.request('POST /groups/:id/join-requests', {
    params: { id: group.id },
    body: { note },
  });
}
