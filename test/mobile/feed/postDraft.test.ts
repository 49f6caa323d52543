import {
  toDraft,
  toPayload,
  validateMeetup,
} from '../../../mobile/src/components/feed/composer/postDraft';

const NOW = new Date('2027-01-08T12:00:00Z');
const MEETUP = {
  title: 'Picnic',
  startsAt: '2027-07-10T13:00:00.000Z',
  timeZone: 'Europe/London',
  place: 'Platt Fields',
  limit: 12,
  approveGuests: true,
};
const draft = toDraft({ text: '', meetup: MEETUP }, 'Asia/Dhaka');

test('editing a meetup from another time zone does not move it', () => {
  expect(toPayload(draft, NOW).meetup).toEqual(MEETUP);
});

test('editing a meetup whose time zone the phone lacks keeps its start and its zone', () => {
  const meetup = { ...MEETUP, timeZone: 'Europe/Renamed' };

  const payload = toPayload(toDraft({ text: '', meetup }, 'Asia/Dhaka'), NOW);

  expect(payload.meetup).toEqual(meetup);
});

test.each([
  ['১২', 12],
  [' 12 ', 12],
  ['', null],
])('the limit "%s" is read as %s', (limit, expectedLimit) => {
  const payload = toPayload(
    { ...draft, meetup: { ...draft.meetup, limit } },
    NOW,
  );

  expect(payload.meetup.limit).toBe(expectedLimit);
});

test.each(['0', '1001', '2.5', 'ten'])('the limit "%s" is invalid', limit => {
  expect(validateMeetup({ ...draft.meetup, limit }, NOW).limit).toBe(
    'limit_invalid',
  );
});

test('a start in the past is invalid', () => {
  expect(
    validateMeetup({ ...draft.meetup, date: '2027-01-07' }, NOW).startsAt,
  ).toBe('in_past');
});

test('meetup fields are not sent once the kind changes', () => {
  expect(toPayload({ ...draft, kind: 'question' }, NOW)).not.toHaveProperty(
    'meetup',
  );
});
