import type { Meetup, MeetupInput } from '@homefolk/contract';
import {
  isPostEmpty,
  MEETUP_GUEST_LIMITS,
  MEETUP_PLACE_LIMITS,
  MEETUP_TITLE_LIMITS,
  POST_TEXT_LIMITS,
  type PostTopic,
} from '@homefolk/contract/rules/feed';
import {
  foldDigits,
  getTextLengthError,
  normalizeText,
  type TextLengthError,
} from '@homefolk/contract/rules/text';
import type { PostPayload } from '../../../queries/feed/outboxSenders';
import {
  toInstant,
  toWallTime,
  type WallTime,
} from '@homefolk/contract/rules/wallTime';

export const POST_KINDS = ['post', 'question', 'meetup'] as const;
export type PostKind = (typeof POST_KINDS)[number];

export interface MeetupDraft extends Partial<WallTime> {
  title: string;
  timeZone: string;
  place: string;
  /** As typed. Empty for no limit. */
  limit: string;
  approveGuests: boolean;
}

export interface PostDraft {
  kind: PostKind;
  text: string;
  topic?: PostTopic;
  /** Kept for every kind, so that switching kinds loses nothing. */
  meetup: MeetupDraft;
}

export interface MeetupErrors {
  title: TextLengthError | null;
  place: TextLengthError | null;
  startsAt: 'start_missing' | 'in_past' | null;
  limit: 'limit_invalid' | null;
}

export function createEmptyDraft(timeZone: string): PostDraft {
  return {
    kind: 'post',
    text: '',
    meetup: { title: '', timeZone, place: '', limit: '', approveGuests: true },
  };
}

/** Returns the draft of a published or queued post. `timeZone` applies unless it is a meetup. */
export function toDraft(
  post: Omit<PostPayload, 'meetup'> & { meetup?: Meetup | MeetupInput | null },
  timeZone: string,
): PostDraft {
  const { text, topic, isQuestion, meetup } = post;
  const draft = {
    ...createEmptyDraft(timeZone),
    text,
    topic: topic ?? undefined,
  };
  if (!meetup) {
    return { ...draft, kind: isQuestion ? 'question' : 'post' };
  }
  return {
    ...draft,
    kind: 'meetup',
    meetup: {
      ...toWallTime(new Date(meetup.startsAt), meetup.timeZone),
      title: meetup.title,
      timeZone: meetup.timeZone,
      place: meetup.place ?? '',
      limit: String(meetup.limit ?? ''),
      approveGuests: meetup.approveGuests,
    },
  };
}

export function hasTypedText({ text, meetup }: PostDraft): boolean {
  return [text, meetup.title, meetup.place].some(value => value.trim() !== '');
}

/** Whether the text and media can be posted. A meetup's own fields are checked by `validateMeetup`. */
export function hasValidContent(
  { kind, text }: PostDraft,
  mediaCount: number,
): boolean {
  return (
    getTextLengthError(text, POST_TEXT_LIMITS) === null &&
    !isPostEmpty({ text, mediaCount, isMeetup: kind === 'meetup' })
  );
}

export function getStartInstant({
  date,
  minuteOfDay,
  timeZone,
}: MeetupDraft): Date | null {
  return date === undefined || minuteOfDay === undefined
    ? null
    : toInstant({ date, minuteOfDay }, timeZone);
}

function parseLimit(text: string): number | null {
  return text.trim() === '' ? null : Number(foldDigits(text));
}

function validateStart(
  start: Date | null,
  now: Date,
): MeetupErrors['startsAt'] {
  if (!start) {
    return 'start_missing';
  }
  return start > now ? null : 'in_past';
}

export function validateMeetup(meetup: MeetupDraft, now: Date): MeetupErrors {
  const limit = parseLimit(meetup.limit);
  const isLimitValid =
    limit === null ||
    (Number.isInteger(limit) &&
      limit >= MEETUP_GUEST_LIMITS.min &&
      limit <= MEETUP_GUEST_LIMITS.max);
  return {
    title: getTextLengthError(meetup.title, MEETUP_TITLE_LIMITS),
    place: getTextLengthError(meetup.place, MEETUP_PLACE_LIMITS),
    startsAt: validateStart(getStartInstant(meetup), now),
    limit: isLimitValid ? null : 'limit_invalid',
  };
}

/** Returns null if the draft is a meetup with an invalid field. */
export function toPayload(
  { kind, text, topic, meetup }: PostDraft,
  now: Date,
): PostPayload | null {
  const payload = {
    text: normalizeText(text),
    topic,
    isQuestion: kind === 'question',
  };
  if (kind !== 'meetup') {
    return payload;
  }
  const start = getStartInstant(meetup);
  if (!start || Object.values(validateMeetup(meetup, now)).some(Boolean)) {
    return null;
  }
  return {
    ...payload,
    meetup: {
      title: meetup.title,
      startsAt: start.toISOString(),
      timeZone: meetup.timeZone,
      place: meetup.place,
      limit: parseLimit(meetup.limit),
      approveGuests: meetup.approveGuests,
    },
  };
}
