import type { Group, NewGroup } from '@homefolk/contract';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { createGroupChannel } from '../chat/channelMembership';
import { requireConnections } from '../connections/connections';
import { attachMedia } from '../media/attachments';
import { lockMembers } from '../members/memberLock';
import { requireCapacity } from './admission';
import { getGroup } from './getGroup';
import { createListing } from './listings';

async function insertGroup(
  transaction: Context,
  ownerId: string,
  input: NewGroup,
): Promise<string> {
  const { name, description = '', photoKey = null, listed, clientId } = input;
  const memberIds = input.memberIds.filter(id => id !== ownerId);
  requireCapacity(memberIds.length + 1);
  await requireConnections(transaction, ownerId, memberIds);
  if (photoKey) {
    await attachMedia(transaction, ownerId, [photoKey], ['image']);
  }
  const groupId = await createGroupChannel(transaction, {
    name,
    photoKey,
    creatorId: ownerId,
    memberIds,
  });
  await transaction.db.execute(sql`
    INSERT INTO groups (id, owner_id, description, client_id)
    VALUES (${groupId}, ${ownerId}, ${description}, ${clientId})`);
  if (listed) {
    await createListing(transaction, groupId, ownerId);
  }
  return groupId;
}

export function createGroup(
  context: Context,
  ownerId: string,
  input: NewGroup,
): Promise<Group> {
  return runInTransaction(context, async transaction => {
    await lockMembers(transaction, [ownerId]);
    const existingGroup = await transaction.db.queryOptional<{ id: string }>(
      sql`SELECT id FROM groups WHERE owner_id = ${ownerId} AND client_id = ${input.clientId}`,
    );
    const groupId =
      existingGroup?.id ?? (await insertGroup(transaction, ownerId, input));
    return getGroup(transaction, ownerId, groupId);
  });
}
