import type { Meetup, MeetupInput, Post } from '@homefolk/contract';
import { isMeetupOpen } from '@homefolk/contract/rules/feed';
import { ApiError, requireFound } from '../../apiError';
import { runInTransaction, type Context } from '../../context';
import { sql } from '../../db/sql';
import { createNotification } from '../notifications/createNotification';
import { indexPost } from './postIndex';
import { getPost, lockOwnPost } from './postRows';
import { isPostVisible } from './visibility';

/** Returns the meetup of `post`, or throws if there is none or it has started or been cancelled. */
export function requireOpenMeetup({ clock }: Context, post: Post): Meetup {
  const meetup = requireFound(post.meetup, 'Meetup');
  if (!isMeetupOpen(meetup, clock.now())) {
    throw new ApiError(
      'meetup_ended',
      'The meetup has started or is cancelled',
    );
  }
  return meetup;
}

function requireFutureStart({ clock }: Context, startsAt: Date): void {
  if (startsAt <= clock.now()) {
    throw new ApiError(
      'invalid_input',
      'meetup.startsAt must be in the future',
      {
        fields: { 'meetup.startsAt': 'in_past' },
      },
    );
  }
}

async function requireLimitFitsGuests(
  { db }: Context,
  postId: string,
  limit: number,
): Promise<void> {
  const { guestCount } = await db.queryOne<{ guestCount: number }>(
    sql`SELECT count(*) AS guest_count FROM meetup_guests WHERE post_id = ${postId} AND status = 'going'`,
  );
  if (limit < guestCount) {
    throw new ApiError(
      'invalid_input',
      'meetup.limit must not be below the number of guests',
      { fields: { 'meetup.limit': 'below_guest_count' } },
    );
  }
}

/** Notifies the members who are going or have asked to, and who may still see the post. */
export async function notifyGuests(
  context: Context,
  post: Pick<Post, 'id' | 'authorId'>,
  event: 'meetup_changed' | 'meetup_cancelled',
): Promise<void> {
  const guests = await context.db.query<{ userId: string }>(sql`
    SELECT guest.user_id
    FROM meetup_guests AS guest
    JOIN posts ON posts.id = guest.post_id
    WHERE guest.post_id = ${post.id} AND guest.status <> 'declined' AND ${isPostVisible(sql`guest.user_id`)}`);
  const recipientIds = guests.map(guest => guest.userId);
  await createNotification(context, {
    recipientIds,
    event,
    actorId: post.authorId,
    targetId: post.id,
  });
  context.realtime.notifyDataChanged(recipientIds, ['posts']);
}

export async function insertMeetup(
  transaction: Context,
  postId: string,
  input: MeetupInput,
): Promise<void> {
  const startsAt = new Date(input.startsAt);
  requireFutureStart(transaction, startsAt);
  await transaction.db.execute(sql`
    INSERT INTO meetups (post_id, title, starts_at, time_zone, place, guest_limit, approve_guests)
    VALUES (
      ${postId}, ${input.title}, ${startsAt}, ${input.timeZone}, ${input.place}, ${input.limit},
      ${input.approveGuests}
    )`);
}

/** Guests are notified of a new title, time or place. The caller holds the lock on `post`. */
export async function updateMeetup(
  transaction: Context,
  post: Post,
  input: MeetupInput,
): Promise<void> {
  const previous = requireOpenMeetup(transaction, post);
  const startsAt = new Date(input.startsAt);
  requireFutureStart(transaction, startsAt);
  if (input.limit) {
    await requireLimitFitsGuests(transaction, post.id, input.limit);
  }
  await transaction.db.execute(sql`
    UPDATE meetups
    SET title = ${input.title}, starts_at = ${startsAt}, time_zone = ${input.timeZone}, place = ${input.place},
      guest_limit = ${input.limit}, approve_guests = ${input.approveGuests}
    WHERE post_id = ${post.id}`);

  const isRescheduled = startsAt.toISOString() !== previous.startsAt;
  if (isRescheduled) {
    await transaction.db.execute(
      sql`UPDATE meetup_guests SET is_reminded = false WHERE post_id = ${post.id}`,
    );
  }
  if (
    isRescheduled ||
    input.title !== previous.title ||
    input.place !== previous.place
  ) {
    await notifyGuests(transaction, post, 'meetup_changed');
  }
}

export function cancelMeetup(
  context: Context,
  hostId: string,
  postId: string,
): Promise<Post> {
  return runInTransaction(context, async transaction => {
    requireOpenMeetup(
      transaction,
      await lockOwnPost(transaction, hostId, postId),
    );
    await transaction.db.execute(
      sql`UPDATE meetups SET is_cancelled = true WHERE post_id = ${postId}`,
    );
    const post = await getPost(transaction, hostId, postId);
    await indexPost(transaction, post);
    await notifyGuests(transaction, post, 'meetup_cancelled');
    return post;
  });
}
