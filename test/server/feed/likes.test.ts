import { expect, test } from 'vitest';
import { getPost, createPost, likePost } from '../../support/feed';
import { setUpServer } from '../setUpServer';
import { blockMember, createMembers, listNotificationEvents } from './fixtures';

const server = await setUpServer();

function unlikePost(member, postId) {
  return member.api.request('DELETE /posts/:id/like', {
    params: { id: postId },
  });
}

test('concurrent repeated likes count each member once', async () => {
  const [author, ...members] = await createMembers(server, 9);
  const { id } = await createPost(author);

  await Promise.all(
    [...members, ...members, ...members].map(member => likePost(member, id)),
  );

  expect((await getPost(author, id)).likeCount).toBe(8);
});

test('after concurrent likes and unlikes, the count equals the members who like the post', async () => {
  const [author, ...members] = await createMembers(server, 7);
  const { id } = await createPost(author);

  await Promise.all(
    members.flatMap(member => [
      likePost(member, id),
      unlikePost(member, id),
      likePost(member, id),
    ]),
  );

  const views = await Promise.all(members.map(member => getPost(member, id)));
  expect((await getPost(author, id)).likeCount).toBe(
    views.filter(view => view.isLiked).length,
  );
});

test('a repeated like notifies the author once', async () => {
  const [author, member] = await createMembers(server, 2);
  const { id } = await createPost(author);

  await likePost(member, id);
  await likePost(member, id);

  expect(await listNotificationEvents(server, author)).toEqual(['post_liked']);
});

test('withdrawing a like removes its notification', async () => {
  const [author, member] = await createMembers(server, 2);
  const { id } = await createPost(author);
  await likePost(member, id);

  await unlikePost(member, id);

  expect(await listNotificationEvents(server, author)).toEqual([]);
});

test('a blocked member cannot like the post', async () => {
  const [author, member] = await createMembers(server, 2);
  const { id } = await createPost(author);

  await blockMember(server, author, member);

  await expect(likePost(member, id)).rejects.toMatchObject({
    code: 'not_found',
  });
});
