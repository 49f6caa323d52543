import { sql } from '../../../server/src/db/sql';
import {
  createMeetup,
  getPost,
  joinMeetup,
  listFeedPostIds,
} from '../../support/feed';
import { chooseSheetAction, getArticle, getButton } from '../support/controls';
import { expect, openTab, test } from '../support/fixtures';
import { openArticleMenu } from './feedPage';

async function openMeetups(page) {
  await openTab(page, 'Feed');
  await getButton(page, 'Meetups').click();
  await page.getByRole('heading', { name: 'Meetups', exact: true }).waitFor();
}

test("a host plans a meetup in their phone's time zone", async ({
  server,
  openApp,
}) => {
  const host = await server.createMember();
  const page = await openApp({ member: host, timeZone: 'Asia/Kolkata' });
  await openMeetups(page);
  await page.getByRole('heading', { name: 'No meetups coming up' }).waitFor();
  await getButton(page, 'Plan a meetup').click();

  await page.getByRole('textbox', { name: 'Title' }).fill('Sunday picnic');
  await page.getByRole('button', { name: /^Date/ }).click();
  await chooseSheetAction(page, 'Next month');
  await page.getByRole('radio', { name: /^15 / }).click();
  await page.getByRole('button', { name: /^Time/ }).click();
  await page.getByRole('radio', { name: '18' }).click();
  await page.getByRole('radio', { name: '30' }).click();
  await chooseSheetAction(page, 'Start at 18:30');
  await page.getByRole('textbox', { name: 'Place' }).fill('Platt Fields');
  await page.getByRole('textbox', { name: 'Guest limit' }).fill('١٢');
  await getButton(page, 'Post').click();

  await expect(getArticle(page, 'Sunday picnic')).toContainText(
    'Going: 0 of 12',
  );
  const [postId] = await listFeedPostIds(host);
  expect((await getPost(host, postId)).meetup.startsAt).toMatch(/-15T13:00:00/);
});

test('an incomplete meetup shows what is missing', async ({
  server,
  openApp,
}) => {
  const page = await openApp({ member: await server.createMember() });
  await openTab(page, 'Feed');
  await getButton(page, 'Write a post').click();
  await page.getByRole('tab', { name: 'Meetup' }).click();

  await getButton(page, 'Post').click();

  await expect(page.getByText('Please fill this in.')).toHaveCount(2);
  await expect(page.getByText('Choose a date and a time.')).toBeVisible();
});

test('a guest sees the place only once the host approves them', async ({
  server,
  openApp,
}) => {
  const host = await server.createMember();
  await createMeetup(host, { place: 'Flat 4', approveGuests: true });
  const guestPage = await openApp({
    member: await server.createMember({ firstName: 'Tunde' }),
  });
  const meetupCard = getArticle(guestPage, 'Sunday picnic');
  await openMeetups(guestPage);

  await getButton(guestPage, 'Ask to join').click();
  await expect(meetupCard).toContainText('Waiting for the host');
  await expect(meetupCard).not.toContainText('Flat 4');
  const hostPage = await openApp({ member: host });
  await openTab(hostPage, 'Feed');
  await getButton(hostPage, 'See requests (1)').click();
  await getButton(hostPage, 'Approve').click();

  await expect(meetupCard).toContainText('Flat 4');
});

test('a guest who leaves no longer sees the place', async ({
  server,
  openApp,
}) => {
  await createMeetup(await server.createMember(), { place: 'Flat 4' });
  const page = await openApp({ member: await server.createMember() });
  await openTab(page, 'Feed');
  await getButton(page, "I'm going").click();

  await getButton(page, 'You are going').click();
  await chooseSheetAction(page, "I can't go");

  await expect(getArticle(page, 'Sunday picnic')).toContainText(
    'Only guests see the place',
  );
});

test('a guest sees a cancellation without refreshing', async ({
  server,
  openApp,
}) => {
  const host = await server.createMember();
  const guest = await server.createMember();
  await joinMeetup(guest, (await createMeetup(host)).id);
  const guestPage = await openApp({ member: guest });
  await openTab(guestPage, 'Feed');
  const hostPage = await openApp({ member: host });
  await openTab(hostPage, 'Feed');

  await openArticleMenu(hostPage, 'Sunday picnic');
  await chooseSheetAction(hostPage, 'Cancel meetup');
  await hostPage
    .getByRole('dialog', { name: 'Cancel this meetup?' })
    .getByRole('button', { name: 'Cancel meetup' })
    .click();

  await expect(getArticle(guestPage, 'Sunday picnic')).toContainText(
    'Cancelled',
  );
});

test('a member in another time zone sees the local start, with its zone', async ({
  server,
  openApp,
}) => {
  const member = await server.createMember();
  await createMeetup(member, {
    startsAt: '2099-01-10T14:00:00Z',
    timeZone: 'Europe/London',
  });
  const page = await openApp({ member, timeZone: 'America/Toronto' });

  await openTab(page, 'Feed');

  await expect(getArticle(page, 'Sunday picnic')).toContainText('14:00 GMT');
});

test('a meetup whose time zone the phone lacks opens for editing', async ({
  server,
  openApp,
}) => {
  const host = await server.createMember();
  await createMeetup(host);
  await server.context.db.query(
    sql`UPDATE meetups SET time_zone = 'Europe/Renamed'`,
  );
  const page = await openApp({ member: host });
  await openTab(page, 'Feed');

  await openArticleMenu(page, 'Sunday picnic');
  await chooseSheetAction(page, 'Edit');
  await page.getByRole('button', { name: /^Date/ }).click();

  await expect(
    page
      .getByRole('dialog', { name: 'Date' })
      .getByRole('radio', { checked: true }),
  ).toBeVisible();
});
