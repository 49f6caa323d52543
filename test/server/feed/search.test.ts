import { randomUUID } from 'node:crypto';
import { DAY_MS, MINUTE_MS } from '@homefolk/contract/rules/time';
import fc from 'fast-check';
import { beforeEach, expect, test } from 'vitest';
import { createPastContext } from '../../../dev/seed/seedStep';
import { createPost as storePost } from '../../../server/src/services/feed/createPost';
import {
  listPeriodsBackFrom,
  listPeriodsContaining,
} from '../../../server/src/services/feed/searchPeriods';
import { createMeetup, createPost, listFeedPostIds } from '../../support/feed';
import { setUpServer } from '../setUpServer';
import {
  blockMember,
  createMembers,
  deleteAllPosts,
  updatePost,
} from './fixtures';

const server = await setUpServer();
const [author, reader] = await createMembers(server, 2);

const searchPostIds = q => listFeedPostIds(reader, { q });

beforeEach(() => deleteAllPosts(server));

test.each([
  ['LANDLORD', 'My landlord kept the deposit'],
  ['depos  landl', 'My landlord kept the deposit'],
  ['gp', 'Which GP takes new patients?'],
  ['munchen', 'Ein Zimmer in München'],
  ['lodz', 'Mieszkanie, Łódź'],
  ['appartement', "Je cherche l'appartement idéal"],
  ['租房', '在多伦多怎么租房比较安全？'],
  ['房', '在多伦多怎么租房比较安全？'],
  ['多伦多 ohip', '多伦多申请OHIP要多久'],
  ['شقة', 'أبحث عن الشَّقّة المناسبة'],
  ['الاقامه', 'تجديد إقامة الطلاب'],
  ['برلين', 'طبيب أسنان ببرلين'],
  ['كار', 'دنبال کار می‌گردم'],
  ['квартира', 'Шукаю КВАРТИРУ у Варшаві'],
  ['বাসা', 'লন্ডনে বাসার ভাড়া কত?'],
  ['नौकरी', 'मुझे नौकरी चाहिए।'],
  ['١٤٢', 'Take bus 142'],
])('"%s" finds "%s"', async (searchText, text) => {
  const post = await createPost(author, { text });
  await createPost(author, { text: 'Something else 别的 شيء آخر' });

  expect(await searchPostIds(searchText)).toEqual([post.id]);
});

test.each([
  ['landlord garden', 'My landlord kept the deposit'],
  ['international', 'Cheap internet'],
  ['租房', '房租太贵了'],
  ['%', 'Rent is up 5%'],
  ['r_nt', 'Rent is up'],
])('"%s" does not find "%s"', async (searchText, text) => {
  await createPost(author, { text });

  expect(await searchPostIds(searchText)).toEqual([]);
});

test('a meetup is found by its title and never by its place', async () => {
  const post = await createMeetup(author, {
    title: 'Sunday picnic',
    place: 'Platt Fields',
  });

  expect(await searchPostIds('picnic')).toEqual([post.id]);
  expect(await searchPostIds('platt')).toEqual([]);
});

test('an edited post is found by its new text only', async () => {
  const post = await createPost(author, { text: 'Selling a sofa' });

  await updatePost(author, post.id, { text: 'Selling a table' });

  expect(await searchPostIds('table')).toEqual([post.id]);
  expect(await searchPostIds('sofa')).toEqual([]);
});

test("a blocked member's post is not found", async () => {
  const blocked = await server.createMember();
  await createPost(blocked, { text: 'Selling a sofa' });

  await blockMember(server, reader, blocked);

  expect(await searchPostIds('sofa')).toEqual([]);
});

test('a search keeps the topic filter', async () => {
  const post = await createPost(author, {
    text: 'Council tax',
    topic: 'housing',
  });
  await createPost(author, { text: 'Income tax', topic: 'work' });

  expect(await listFeedPostIds(reader, { q: 'tax', topic: 'housing' })).toEqual(
    [post.id],
  );
});

test('paging finds matches from minutes to years old, newest first', async () => {
  const expectedIds = [];
  for (let ageMs = MINUTE_MS; ageMs < 3650 * DAY_MS; ageMs *= 1.4) {
    const post = await storePost(
      createPastContext(server.context, ageMs),
      author.id,
      { clientId: randomUUID(), text: 'visa', mediaKeys: [] },
    );
    expectedIds.push(post.id);
  }

  expect(await searchPostIds('visa')).toEqual(expectedIds);
});

test('every earlier time lies in exactly one of the searched periods', () => {
  const timeArbitrary = fc.date({
    min: new Date(0),
    max: new Date('2100-01-01'),
    noInvalidDate: true,
  });

  fc.assert(
    fc.property(fc.tuple(timeArbitrary, timeArbitrary), times => {
      const [postTime, searchTime] = times.toSorted(
        (first, second) => first - second,
      );
      const postPeriods = listPeriodsContaining(postTime);

      expect(
        listPeriodsBackFrom(searchTime).filter(period =>
          postPeriods.includes(period),
        ),
      ).toHaveLength(1);
    }),
  );
});
