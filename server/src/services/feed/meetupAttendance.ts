import type { Meetup, Post } from '@homefolk/contract';
import type { GuestStatus } from '@homefolk/contract/rules/feed';
import { ApiError, requireFound } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import {
  createNotification,
  removeNotifications,
} from '../notifications/createNotification';
import { requireOpenMeetup } from './meetups';
import { getPost, lockOwnPost, lockPost } from './postRows';

interface GuestDecision {
  postId: string;
  guestId: string;
  status: 'going' | 'declined';
}

/** The limit holds under concurrent calls because `meetup` was read under the lock on its post. */
function requireCapacity(meetup: Meetup): void {
  if (meetup.isFull) {
    throw new ApiError(
      'meetup_full',
      `The meetup has reached its limit of ${meetup.limit} guests`,
    );
  }
}

/** Adds the member as a guest, or as a request if the host approves guests. A declined member stays declined. */
export function joinMeetup(
  context: Context,
  memberId: string,
  postId: string,
): Promise<Post> {
  return runInTransaction(context, async transaction => {
    const post = await lockPost(transaction, memberId, postId);
    const meetup = requireOpenMeetup(transaction, post);
    if (meetup.viewerStatus !== null) {
      return post;
    }
    requireCapacity(meetup);

    const status = meetup.approveGuests ? 'requested' : 'going';
    await transaction.db.execute(sql`
      INSERT INTO meetup_guests (post_id, user_id, status, created_at)
      VALUES (${postId}, ${memberId}, ${status}, ${transaction.clock.now()})`);
    await createNotification(transaction, {
      recipientIds: [post.authorId],
      event: meetup.approveGuests
        ? 'meetup_guest_requested'
        : 'meetup_guest_joined',
      actorId: memberId,
      targetId: postId,
    });
    transaction.realtime.notifyDataChanged([post.authorId], ['posts']);
    return getPost(transaction, memberId, postId);
  });
}

export function leaveMeetup(
  context: Context,
  memberId: string,
  postId: string,
): Promise<void> {
  return runInTransaction(context, async transaction => {
    const post = await transaction.db.queryOptional<{ authorId: string }>(sql`
      DELETE FROM meetup_guests AS guest
      USING posts
      WHERE posts.id = guest.post_id
        AND guest.post_id = ${postId} AND guest.user_id = ${memberId} AND guest.status <> 'declined'
      RETURNING posts.author_id`);
    if (!post) {
      return;
    }
    const source = { actorId: memberId, targetId: postId };
    await removeNotifications(transaction, [
      { ...source, event: 'meetup_guest_requested' },
      { ...source, event: 'meetup_guest_joined' },
    ]);
    transaction.realtime.notifyDataChanged([post.authorId], ['posts']);
  });
}

async function getGuestStatus(
  { db }: Context,
  hostId: string,
  { postId, guestId }: GuestDecision,
): Promise<GuestStatus> {
  const guest = await db.queryOptional<{ status: GuestStatus }>(sql`
    SELECT status FROM meetup_guests
    WHERE post_id = ${postId} AND user_id = ${guestId}
      AND (SELECT is_reachable FROM member_visibility(${hostId}, ${guestId}))
    FOR UPDATE`);
  return requireFound(guest, 'Guest').status;
}

export function setGuestStatus(
  context: Context,
  hostId: string,
  decision: GuestDecision,
): Promise<Post> {
  const { postId, guestId, status } = decision;
  return runInTransaction(context, async transaction => {
    const post = await lockOwnPost(transaction, hostId, postId);
    if ((await getGuestStatus(transaction, hostId, decision)) === status) {
      return post;
    }
    if (status === 'going') {
      requireCapacity(requireOpenMeetup(transaction, post));
      await createNotification(transaction, {
        recipientIds: [guestId],
        event: 'meetup_guest_approved',
        actorId: hostId,
        targetId: postId,
      });
    }
    await transaction.db.execute(
      sql`UPDATE meetup_guests SET status = ${status} WHERE post_id = ${postId} AND user_id = ${guestId}`,
    );
    transaction.realtime.notifyDataChanged([guestId], ['posts']);
    return getPost(transaction, hostId, postId);
  });
}
