import { randomUUID } from 'node:crypto';
import type { Post } from '@homefolk/contract';
import { HOUR_MS, MINUTE_MS } from '@homefolk/contract/rules/time';
import type { Context } from '../../../server/src/context';
import { sql } from '../../../server/src/db/sql';
import { createComment } from '../../../server/src/services/feed/createComment';
import { createPost } from '../../../server/src/services/feed/createPost';
import { setHelpfulComment } from '../../../server/src/services/feed/helpfulComment';
import { likePost } from '../../../server/src/services/feed/likes';
import { storeMedia } from '../insertMember';
import { createPastContext, type SeedIds, type SeedStep } from '../seedStep';
import { drawPicture } from './pictures';
import { BANGLADESHI_POSTS } from './posts/bangladeshi';
import { CHINESE_POSTS } from './posts/chinese';
import { NIGERIAN_POSTS } from './posts/nigerian';
import { SMALL_COMMUNITY_POSTS } from './posts/smallCommunities';
import { SYRIAN_POSTS } from './posts/syrian';
import { UKRAINIAN_POSTS } from './posts/ukrainian';
import { VENEZUELAN_POSTS } from './posts/venezuelan';
import { buildMeetupInput, seedGuests } from './seedMeetup';
import type { SeedComment, SeedPost } from './seedPost';

const COMMENT_INTERVAL_MS = 11 * MINUTE_MS;

const SEED_POSTS = [
  ...NIGERIAN_POSTS,
  ...SYRIAN_POSTS,
  ...UKRAINIAN_POSTS,
  ...BANGLADESHI_POSTS,
  ...CHINESE_POSTS,
  ...VENEZUELAN_POSTS,
  ...SMALL_COMMUNITY_POSTS,
];

async function publishPost(
  context: Context,
  ids: SeedIds,
  seed: SeedPost,
): Promise<Post> {
  const { text, topic, isQuestion, pictures = [] } = seed;
  const authorId = ids.get(seed.author);
  const mediaKeys = [];
  for (const name of pictures) {
    const { key } = await storeMedia(
      context,
      authorId,
      await drawPicture(name),
    );
    mediaKeys.push(key);
  }
  const meetup =
    seed.meetup && (await buildMeetupInput(context, authorId, seed.meetup));
  return createPost(
    createPastContext(context, seed.ageHours * HOUR_MS),
    authorId,
    {
      clientId: randomUUID(),
      text,
      topic,
      isQuestion,
      mediaKeys,
      meetup,
    },
  );
}

async function seedComments(
  context: Context,
  ids: SeedIds,
  post: Post,
  seed: SeedPost,
): Promise<void> {
  let ageMs = seed.ageHours * HOUR_MS;

  async function addComments(comments: SeedComment[] = [], parentId?: string) {
    for (const { author, text, isHelpful, replies } of comments) {
      ageMs -= COMMENT_INTERVAL_MS;
      const pastContext = createPastContext(context, ageMs);
      const { id } = await createComment(
        pastContext,
        ids.get(author),
        post.id,
        { clientId: randomUUID(), text, parentId },
      );
      if (isHelpful) {
        await setHelpfulComment(pastContext, post.authorId, post.id, id);
      }
      await addComments(replies, id);
    }
  }

  await addComments(seed.comments);
}

async function seedLikes(
  context: Context,
  post: Post,
  likeCount: number,
): Promise<void> {
  const members = await context.db.query<{ id: string }>(sql`
    SELECT id FROM users
    WHERE home_country = ${post.homeCountry} AND id <> ${post.authorId}
    ORDER BY md5(first_name || ${post.text})
    LIMIT ${likeCount}`);
  for (const { id } of members) {
    await likePost(context, id, post.id);
  }
}

const seedFeed: SeedStep = async (context, ids) => {
  for (const seed of SEED_POSTS) {
    const post = await publishPost(context, ids, seed);
    const laterContext = createPastContext(
      context,
      (seed.ageHours * HOUR_MS) / 2,
    );
    await seedComments(context, ids, post, seed);
    await seedLikes(laterContext, post, seed.likeCount);
    if (seed.meetup) {
      await seedGuests(laterContext, ids, post, seed.meetup);
    }
    if (seed.name) {
      ids.set(seed.name, post.id);
    }
  }
};

export const feedSeedSteps: SeedStep[] = [seedFeed];
