import type { Group, GroupChanges } from '@homefolk/contract';
import { foldForSearch } from '@homefolk/contract/rules/search';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { writeSystemLines } from '../chat/systemLines';
import { attachMedia, restrictMedia } from '../media/attachments';
import { saveDescriptionRevision } from '../safety/evidence/descriptions';
import { getGroup } from './getGroup';
import {
  lockGroup,
  lockGroupAsAdmin,
  notifyGroupChanged,
  type LockedGroup,
} from './groupLock';
import { createListing, removeListing } from './listings';

type GroupContent = Pick<LockedGroup, 'name' | 'description' | 'photoKey'>;

async function saveGroupContent(
  transaction: Context,
  group: LockedGroup,
  { name, description, photoKey }: GroupContent,
): Promise<void> {
  await transaction.db.execute(
    sql`UPDATE channels SET name = ${name}, folded_name = ${foldForSearch(name)}, photo_key = ${photoKey} WHERE id = ${group.id}`,
  );
  await transaction.db.execute(
    sql`UPDATE groups SET description = ${description} WHERE id = ${group.id}`,
  );
  if (group.photoKey && group.photoKey !== photoKey) {
    await restrictMedia(transaction, [group.photoKey]);
  }
  notifyGroupChanged(transaction, group.memberIds);
}

export function updateGroup(
  context: Context,
  adminId: string,
  groupId: string,
  changes: GroupChanges,
): Promise<Group> {
  return runInTransaction(context, async transaction => {
    const group = await lockGroupAsAdmin(transaction, groupId, adminId);
    const {
      name = group.name,
      description = group.description,
      photoKey = group.photoKey,
      listed,
    } = changes;
    const line = { channelId: groupId, actorId: adminId };

    if (photoKey && photoKey !== group.photoKey) {
      await attachMedia(transaction, adminId, [photoKey], ['image']);
    }
    if (
      name !== group.name ||
      description !== group.description ||
      photoKey !== group.photoKey
    ) {
      await saveDescriptionRevision(transaction, {
        targetType: 'group',
        targetId: groupId,
      });
    }
    await saveGroupContent(transaction, group, { name, description, photoKey });
    if (name !== group.name) {
      await writeSystemLines(transaction, { ...line, event: 'group_renamed' });
    }
    if (photoKey !== group.photoKey) {
      await writeSystemLines(transaction, {
        ...line,
        event: 'group_photo_changed',
      });
    }
    if (listed === true) {
      await createListing(transaction, groupId, adminId);
    } else if (listed === false) {
      await removeListing(transaction, groupId);
    }
    return getGroup(transaction, adminId, groupId);
  });
}

/** A moderator's "remove content". The members and the messages stay. Does nothing for a deleted group. */
export async function clearGroupContent(
  transaction: Context,
  groupId: string,
): Promise<void> {
  if (
    await transaction.db.queryOptional(
      sql`SELECT FROM groups WHERE id = ${groupId}`,
    )
  ) {
    const group = await lockGroup(transaction, groupId);
    await saveGroupContent(transaction, group, {
      name: '',
      photoKey: null,
      description: '',
    });
    await removeListing(transaction, groupId);
  }
}
