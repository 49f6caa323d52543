import type { MeetupInput, Post } from '@homefolk/contract';
import { addMilliseconds, DAY_MS } from '@homefolk/contract/rules/time';
import { toInstant } from '@homefolk/contract/rules/wallTime';
import type { Context } from '../../../server/src/context';
import { sql } from '../../../server/src/db/sql';
import {
  joinMeetup,
  setGuestStatus,
} from '../../../server/src/services/feed/meetupAttendance';
import type { SeedIds } from '../seedStep';
import type { SeedMeetup } from './seedPost';

const MIN_LEAD_TIME_MS = 2 * DAY_MS;

export async function buildMeetupInput(
  { db, clock }: Context,
  hostId: string,
  { title, place, limit, weekday, hour, requesters }: SeedMeetup,
): Promise<MeetupInput> {
  const { timeZone } = await db.queryOne<{ timeZone: string }>(
    sql`SELECT time_zone FROM users WHERE id = ${hostId}`,
  );
  const earliestDay = addMilliseconds(clock.now(), MIN_LEAD_TIME_MS);
  const dayOffset = (weekday - earliestDay.getUTCDay() + 7) % 7;
  const date = addMilliseconds(earliestDay, dayOffset * DAY_MS)
    .toISOString()
    .slice(0, 10);
  const startsAt = toInstant(
    { date, minuteOfDay: hour * 60 },
    timeZone,
  ).toISOString();
  return {
    title,
    place,
    limit,
    startsAt,
    timeZone,
    approveGuests: requesters !== undefined,
  };
}

export async function seedGuests(
  context: Context,
  ids: SeedIds,
  post: Post,
  { guests, requesters = [] }: SeedMeetup,
): Promise<void> {
  for (const name of [...guests, ...requesters]) {
    await joinMeetup(context, ids.get(name), post.id);
  }
  for (const name of post.meetup?.approveGuests ? guests : []) {
    await setGuestStatus(context, post.authorId, {
      postId: post.id,
      guestId: ids.get(name),
      status: 'going',
    });
  }
}
