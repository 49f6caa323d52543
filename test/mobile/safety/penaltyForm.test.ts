import {
  createPenaltyForm,
  parseSuspensionDays,
  toResolution,
} from '../../../mobile/src/components/safety/moderation/penaltyForm';

function createForm(targetType, reason) {
  return createPenaltyForm({ targetType, reason }, preset => `About ${preset}`);
}

test("a reported post can be removed at once with the reporter's reason", () => {
  expect(toResolution(createForm('post', 'spam'))).toMatchObject({
    action: 'remove_content',
    reason: 'About spam',
    presetReason: 'spam',
  });
});

test('a report without a matching preset needs a typed reason', () => {
  expect(toResolution(createForm('post', 'other'))).toBeUndefined();
});

test('a warning about a profile removes nothing by default', () => {
  expect(toResolution(createForm('user', 'spam'))).toMatchObject({
    action: 'warn',
    alsoRemoveContent: false,
  });
});

test('removing from a profile needs a picked part', () => {
  expect(
    toResolution({ ...createForm('user', 'spam'), action: 'remove_content' }),
  ).toBeUndefined();
});

test.each(['30', ' 30 ', '٣٠', '৩০'])('"%s" is 30 days', text => {
  expect(parseSuspensionDays(text)).toBe(30);
});

test.each(['', '0', '366', '1.5', '-1', '1e2'])(
  '"%s" is not a number of days',
  text => {
    expect(parseSuspensionDays(text)).toBeUndefined();
  },
);
