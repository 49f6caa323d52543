import type { ProfileParts } from '@homefolk/contract';
import type { Context } from '../../../context';
import { sql } from '../../../db/sql';
import { removeMessage } from '../../chat/editing';
import { cancelRequests } from '../../connections/requestStatus';
import { removePost } from '../../feed/deletePost';
import { removeComment } from '../../feed/updateComment';
import { clearGroupContent } from '../../groups/updateGroup';
import { restrictMedia } from '../../media/attachments';
import type { ReportRow } from './reportRows';

/** Without `parts`, clears the bio and every photo. */
async function clearProfileParts(
  transaction: Context,
  memberId: string,
  parts: ProfileParts | undefined,
): Promise<void> {
  // The moderator picks among the report's copies, which share their files with the originals.
  const isPicked = parts
    ? sql`file_id IN (SELECT file_id FROM media WHERE key = ANY (${parts.photoKeys}))`
    : sql`true`;
  const photos = await transaction.db.query<{
    key: string;
    isPicked: boolean;
  }>(sql`
    SELECT key, ${isPicked} AS is_picked
    FROM users
    JOIN media ON key = ANY (photo_keys)
    WHERE users.id = ${memberId}
    ORDER BY array_position(photo_keys, key)`);
  const keptKeys = photos
    .filter(photo => !photo.isPicked)
    .map(({ key }) => key);
  const removedKeys = photos
    .filter(photo => photo.isPicked)
    .map(({ key }) => key);
  await transaction.db.execute(sql`
    UPDATE users SET photo_keys = ${keptKeys}, bio = CASE WHEN ${parts?.bio ?? true} THEN '' ELSE bio END
    WHERE id = ${memberId}`);
  await restrictMedia(transaction, removedKeys);
}

/** Ends the request. If it was accepted, also removes the message that its note became. */
async function removeRequestNote(
  transaction: Context,
  requestId: string,
): Promise<void> {
  await cancelRequests(
    transaction,
    'withdrawn',
    sql`request.id = ${requestId}`,
  );
  const noteMessages = await transaction.db.query<{ id: string }>(sql`
    SELECT messages.id
    FROM connection_requests AS request
    JOIN channel_members AS sender ON sender.user_id = request.from_id
    JOIN channel_members AS recipient ON recipient.channel_id = sender.channel_id
      AND recipient.user_id IN (SELECT reporter_id FROM reports WHERE target_id = request.id)
    JOIN messages ON messages.channel_id = sender.channel_id AND sender_id = request.from_id AND body = request.note
    WHERE request.id = ${requestId} AND request.status = 'accepted'`);
  for (const { id } of noteMessages) {
    await removeMessage(transaction, id);
  }
}

const CONTENT_REMOVERS = {
  post: removePost,
  comment: removeComment,
  message: removeMessage,
  group: clearGroupContent,
  request: removeRequestNote,
};

/** Removes a report's target for everyone. Does nothing if it is already gone. */
export async function removeReportedContent(
  transaction: Context,
  { targetType, targetId, subjectId }: ReportRow,
  profileParts: ProfileParts | undefined,
): Promise<void> {
  if (targetType === 'user') {
    await clearProfileParts(transaction, targetId, profileParts);
  } else {
    await CONTENT_REMOVERS[targetType](transaction, targetId);
  }
  transaction.realtime.notifyDataChanged(
    [subjectId],
    ['me', 'profiles', 'posts'],
  );
}
