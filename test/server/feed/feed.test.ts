import { beforeEach, describe, expect, test } from 'vitest';
import { sql } from '../../../server/src/db/sql';
import { connectMembers } from '../../support/connections';
import { BERLIN, setFilters } from '../../support/discovery';
import { createPost, getPost, listFeedPostIds } from '../../support/feed';
import { setUpServer } from '../setUpServer';
import {
  blockMember,
  createMembers,
  deleteAllPosts,
  deletePost,
  setMemberStatus,
} from './fixtures';

const server = await setUpServer();

beforeEach(() => deleteAllPosts(server));

describe('community', () => {
  test('the feed holds posts from the home country and from shared culture tags, newest first', async () => {
    const viewer = await server.createMember({ cultureTags: ['hausa'] });
    const countryPost = await createPost(await server.createMember());
    const tagPost = await createPost(
      await server.createMember({ homeCountry: 'NE', cultureTags: ['hausa'] }),
    );
    await createPost(await server.createMember({ homeCountry: 'SY' }));

    expect(await listFeedPostIds(viewer)).toEqual([tagPost.id, countryPost.id]);
  });

  test('"home country only" leaves out posts that share only a tag', async () => {
    const viewer = await server.createMember({ cultureTags: ['hausa'] });
    await createPost(
      await server.createMember({ homeCountry: 'NE', cultureTags: ['hausa'] }),
    );

    await setFilters(viewer, { homeCountryOnly: true });

    expect(await listFeedPostIds(viewer)).toEqual([]);
  });

  test("posts leave a tag's community when their author drops the tag", async () => {
    const viewer = await server.createMember({ cultureTags: ['hausa'] });
    const author = await server.createMember({
      homeCountry: 'NE',
      cultureTags: ['hausa'],
    });
    await createPost(author, { text: 'Sannu' });

    await server.context.db.execute(
      sql`UPDATE users SET culture_tags = '{}' WHERE id = ${author.id}`,
    );

    expect(await listFeedPostIds(viewer)).toEqual([]);
    expect(await listFeedPostIds(viewer, { q: 'sannu' })).toEqual([]);
  });

  test('a member of another community cannot open a post by its id', async () => {
    const post = await createPost(await server.createMember());
    const outsider = await server.createMember({ homeCountry: 'SY' });

    await expect(getPost(outsider, post.id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

describe('filters', () => {
  test('a post from another country is in Everywhere and not in Nearby', async () => {
    const viewer = await server.createMember();
    const post = await createPost(
      await server.createMember({ location: BERLIN }),
    );

    expect(await listFeedPostIds(viewer, { scope: 'nearby' })).toEqual([]);
    expect(await listFeedPostIds(viewer, { scope: 'everywhere' })).toEqual([
      post.id,
    ]);
  });

  test('a post keeps the country in which it was written', async () => {
    const [author, viewer] = await createMembers(server, 2);
    const post = await createPost(author);

    await author.api.request('PUT /me/location', { body: BERLIN });

    expect(await listFeedPostIds(viewer, { scope: 'nearby' })).toEqual([
      post.id,
    ]);
    expect(await listFeedPostIds(author, { scope: 'nearby' })).toEqual([]);
  });

  test("verified-only follows the author's current badge", async () => {
    const [author, viewer] = await createMembers(server, 2);
    const post = await createPost(author);
    await setFilters(viewer, { verifiedOnly: true });
    expect(await listFeedPostIds(viewer)).toEqual([]);

    await server.context.db.execute(
      sql`UPDATE users SET verification = 'approved' WHERE id = ${author.id}`,
    );

    expect(await listFeedPostIds(viewer)).toEqual([post.id]);
  });

  test('a topic lists only its posts', async () => {
    const member = await server.createMember();
    const housingPost = await createPost(member, { topic: 'housing' });
    await createPost(member, { topic: 'food' });
    await createPost(member);

    expect(await listFeedPostIds(member, { topic: 'housing' })).toEqual([
      housingPost.id,
    ]);
  });

  test('kind=question lists only questions', async () => {
    const member = await server.createMember();
    const question = await createPost(member, { isQuestion: true });
    await createPost(member);

    expect(await listFeedPostIds(member, { kind: 'question' })).toEqual([
      question.id,
    ]);
  });
});

describe('visibility', () => {
  test("a block hides each member's posts from the other", async () => {
    const [blocker, blocked] = await createMembers(server, 2);
    const blockerPost = await createPost(blocker);
    const blockedPost = await createPost(blocked);

    await blockMember(server, blocker, blocked);

    expect(await listFeedPostIds(blocker)).toEqual([blockerPost.id]);
    expect(await listFeedPostIds(blocked)).toEqual([blockedPost.id]);
  });

  test.each(['suspended', 'banned', 'deleted'])(
    "a %s member's posts are hidden",
    async status => {
      const [author, viewer] = await createMembers(server, 2);
      await createPost(author);

      await setMemberStatus(server, author, status);

      expect(await listFeedPostIds(viewer)).toEqual([]);
    },
  );

  test("a hidden member's posts reach only their connections", async () => {
    const [author, connection, stranger] = await createMembers(server, 3);
    await connectMembers(connection, author);
    await server.context.db.execute(
      sql`UPDATE users SET paused = true WHERE id = ${author.id}`,
    );

    const post = await createPost(author);

    expect(await listFeedPostIds(connection)).toEqual([post.id]);
    expect(await listFeedPostIds(stranger)).toEqual([]);
    await expect(getPost(stranger, post.id)).rejects.toMatchObject({
      code: 'not_found',
    });
  });
});

test('paging neither repeats nor skips when posts come and go between pages', async () => {
  const member = await server.createMember();
  await Promise.all(Array.from({ length: 30 }, () => createPost(member)));
  const expectedIds = await listFeedPostIds(member);
  const firstPage = await member.api.request('GET /feed', { query: {} });

  await createPost(member);
  await deletePost(member, firstPage.items.at(-1).id);
  const laterIds = await listFeedPostIds(member, {
    cursor: firstPage.nextCursor,
  });

  expect([...firstPage.items.map(post => post.id), ...laterIds]).toEqual(
    expectedIds,
  );
});

describe('saved posts', () => {
  const savePost = (member, id) =>
    member.api.request('PUT /saved-posts/:id', { params: { id } });

  async function listSavedPostIds(member) {
    const { items } = await member.api.request('GET /saved-posts', {
      query: {},
    });
    return items.map(post => post.id);
  }

  test('the most recently saved post comes first', async () => {
    const [author, reader] = await createMembers(server, 2);
    const olderPost = await createPost(author);
    const newerPost = await createPost(author);

    await savePost(reader, newerPost.id);
    await savePost(reader, olderPost.id);

    expect(await listSavedPostIds(reader)).toEqual([
      olderPost.id,
      newerPost.id,
    ]);
  });

  test('a post can be taken off the list', async () => {
    const member = await server.createMember();
    const { id } = await createPost(member);
    await savePost(member, id);

    await member.api.request('DELETE /saved-posts/:id', { params: { id } });

    expect(await listSavedPostIds(member)).toEqual([]);
  });

  test('a saved post is hidden once its author blocks the reader', async () => {
    const [author, reader] = await createMembers(server, 2);
    await savePost(reader, (await createPost(author)).id);

    await blockMember(server, author, reader);

    expect(await listSavedPostIds(reader)).toEqual([]);
  });
});
