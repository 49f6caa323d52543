import { expect, test } from 'vitest';
import { createMeetup, joinMeetup } from '../../support/feed';
import { listAllNotifications } from '../../support/notifications';
import {
  BAN,
  createModerator,
  resolveReport,
  sendReport,
  SUSPENSION,
} from '../../support/safety';
import { setUpServer } from '../setUpServer';

const server = await setUpServer();
const moderator = await createModerator(server);

/** Decides a report on a meetup that starts in a week, and returns its guest's notifications. */
async function listGuestNotificationsAfter(resolution) {
  const post = await createMeetup(await server.createMember());
  const guest = await server.createMember();
  await joinMeetup(guest, post.id);
  const report = await sendReport(await server.createMember(), 'post', post);
  await resolveReport(moderator, report, resolution);
  return listAllNotifications(guest);
}

test.each([
  ['a ban', BAN],
  ['a ban with removal', { ...BAN, alsoRemoveContent: true }],
  ['a suspension that ends after it', { ...SUSPENSION, days: 30 }],
  [
    'a short suspension with removal',
    { ...SUSPENSION, days: 1, alsoRemoveContent: true },
  ],
])(
  'guests are told once that a meetup is cancelled by %s',
  async (_name, resolution) => {
    expect(await listGuestNotificationsAfter(resolution)).toMatchObject([
      { event: 'meetup_abandoned', actor: null },
    ]);
  },
);

test('a suspension that ends before a meetup does not cancel it', async () => {
  expect(await listGuestNotificationsAfter({ ...SUSPENSION, days: 1 })).toEqual(
    [],
  );
});
