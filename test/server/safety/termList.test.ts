import fc from 'fast-check';
import { beforeEach, describe, expect, test } from 'vitest';
import { parseTermList } from '../../../server/src/gateways/termList';
import {
  createComment,
  createMeetup,
  createPost,
  listFeedPostIds,
} from '../../support/feed';
import { resolveReport } from '../../support/safety';
import { setUpServer } from '../setUpServer';
import { createParties, DISMISSAL, listQueue } from './fixtures';

const server = await setUpServer({
  settings: { MODERATION_TERMS_FILE: 'test/server/safety/terms.txt' },
});

describe('matching', () => {
  test.each([
    ['gift card', 'Send a GIFT\n card!'],
    ['gift card', 'ｇｉｆｔ-ｃａｒｄ'],
    ['estafa', 'Es una está\u200Bfa'],
    ['шахрай', 'Він ШАХРАЙ.'],
    ['احتيال', 'والاحتيـــال'],
    ['代开发票', '我们可以代开发票哦'],
    ['ठगी', 'यह ठगी है'],
    ['419', '٤١٩'],
  ])('%s matches %s', (term, text) => {
    expect(parseTermList(term).findMatches(text)).toEqual([term]);
  });

  test.each([
    ['sex', 'I live in Essex'],
    ['scam', 'Scampi for lunch'],
    ['gift card', 'A gift and a card'],
    ['# scam', 'scam'],
    ['...', 'Anything'],
  ])('%s does not match %s', (term, text) => {
    expect(parseTermList(term).findMatches(text)).toEqual([]);
  });

  test('a term between spaces matches whatever surrounds it', () => {
    const textArbitrary = fc.string({ unit: 'grapheme' });
    const termArbitrary = fc.constantFrom(
      'gift card',
      'шахрай',
      'احتيال',
      '代开发票',
    );

    fc.assert(
      fc.property(
        textArbitrary,
        termArbitrary,
        textArbitrary,
        (prefix, term, suffix) => {
          expect(
            parseTermList(term).findMatches(
              `${prefix} ${term.toUpperCase()} ${suffix}`,
            ),
          ).toEqual([term]);
        },
      ),
    );
  });
});

describe('screening', () => {
  let reporter;
  let subject;
  let moderator;

  beforeEach(async () => {
    ({ reporter, subject, moderator } = await createParties(server));
  });

  async function findQueueItem({ id }) {
    return (await listQueue(moderator)).find(item => item.targetId === id);
  }

  function editPost({ id }, body) {
    return subject.api.request('PATCH /posts/:id', { params: { id }, body });
  }

  test('a matching post is queued and stays visible', async () => {
    const post = await createPost(subject, { text: 'Pay by gift card' });

    expect(await findQueueItem(post)).toMatchObject({
      reason: 'listed_term',
      comment: 'gift card',
    });
    expect(await listFeedPostIds(reporter)).toContain(post.id);
  });

  test("a meetup's title is screened", async () => {
    expect(
      await findQueueItem(
        await createMeetup(subject, { title: 'Gift card swap' }),
      ),
    ).toBeDefined();
  });

  test('a matching comment is queued', async () => {
    const comment = await createComment(
      subject,
      (await createPost(reporter)).id,
      { text: 'هذا احتيال' },
    );

    expect(await findQueueItem(comment)).toMatchObject({
      targetType: 'comment',
    });
  });

  test('a post is queued once an edit adds a term', async () => {
    const post = await createPost(subject);
    expect(await findQueueItem(post)).toBeUndefined();

    await editPost(post, { text: 'Pay by gift card' });

    expect(await findQueueItem(post)).toBeDefined();
  });

  test('a comment is queued once an edit adds a term', async () => {
    const { id } = await createComment(
      subject,
      (await createPost(reporter)).id,
    );
    await subject.api.request('PATCH /comments/:id', {
      params: { id },
      body: { text: 'Pay by gift card' },
    });

    expect(await findQueueItem({ id })).toBeDefined();
  });

  test('a dismissed post is not queued again while its text is unchanged', async () => {
    const post = await createPost(subject, { text: 'Never pay by gift card' });
    await resolveReport(moderator, await findQueueItem(post), DISMISSAL);
    await editPost(post, { topic: 'work' });

    expect(await findQueueItem(post)).toBeUndefined();
  });
});
