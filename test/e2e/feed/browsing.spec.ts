import { BERLIN } from '../../support/discovery';
import { createComment, createPost } from '../../support/feed';
import { getArticle, getButton } from '../support/controls';
import { expect, openTab, test } from '../support/fixtures';

test('scope, topic and verified-only narrow the feed', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  await createPost(member, { text: 'Suya tonight', topic: 'food' });
  await createPost(member, { text: 'Room in Hulme', topic: 'housing' });
  await createPost(
    await server.createMember({ location: BERLIN, verification: 'approved' }),
    { text: 'Room in Berlin', topic: 'housing' },
  );
  const page = await openApp({ member });
  const articles = page.getByRole('article');
  await openTab(page, 'Feed');
  await expect(articles).toHaveCount(2);

  await page.getByRole('tab', { name: 'Everywhere' }).click();
  await expect(articles).toHaveCount(3);
  await page.getByRole('checkbox', { name: 'Housing' }).click();
  await expect(articles).toHaveCount(2);
  await page.getByRole('checkbox', { name: 'Verified' }).click();

  await expect(articles).toHaveText([/Room in Berlin/]);
});

test('scrolling loads the feed to its oldest post', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  await createPost(member, { text: 'The oldest post' });
  await Promise.all(Array.from({ length: 44 }, () => createPost(member)));
  const page = await openApp({ member });
  await openTab(page, 'Feed');
  await page.getByRole('article').first().hover();

  await expect
    .poll(
      async () => {
        await page.mouse.wheel(0, 3000);
        return getArticle(page, 'The oldest post').count();
      },
      { intervals: [100] },
    )
    .toBe(1);
});

test('a search finds a post in Chinese', async ({ server, openApp }) => {
  const member = await server.createMember();
  await createPost(member, { text: '在多伦多怎么租房比较安全？' });
  await createPost(member, { text: '周末一起包饺子' });
  const page = await openApp({ member });
  await openTab(page, 'Feed');

  await getButton(page, 'Search').click();
  await page.getByRole('searchbox', { name: 'Search posts' }).fill('租房');

  await expect(page.getByRole('article')).toHaveText([/怎么租房/]);
});

test('a saved post shows in Saved until it is removed', async ({
  server,
  openApp,
}) => {
  await createPost(await server.createMember(), { text: 'How to find a GP' });
  const page = await openApp({ member: await server.createMember() });
  await openTab(page, 'Feed');

  await getButton(page, 'Save post').click();
  await getButton(page, 'Saved posts').click();
  await expect(
    page.getByRole('heading', { name: 'Saved posts' }),
  ).toBeVisible();
  await getArticle(page, 'How to find a GP')
    .getByRole('button', { name: 'Remove from saved' })
    .click();

  await expect(
    page.getByRole('heading', { name: 'Nothing saved yet' }),
  ).toBeVisible();
});

test('a change refetches the feed only once the feed is on screen again', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  const post = await createPost(member);
  const page = await openApp({ member });
  await openTab(page, 'Feed');
  await getButton(page, '0 comments').waitFor();
  await openTab(page, 'Chats');
  const requestedPaths: string[] = [];
  page.on('request', request =>
    requestedPaths.push(new URL(request.url()).pathname),
  );

  await createComment(await server.createMember(), post.id);
  await getButton(page, 'Notifications, new: 1').waitFor();

  expect(requestedPaths).not.toContain('/api/feed');
  await openTab(page, 'Feed');
  await expect(getButton(page, '1 comment')).toBeVisible();
});
