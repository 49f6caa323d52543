export const POST_TOPICS = [
  'housing',
  'work',
  'papers',
  'health',
  'family',
  'food',
] as const;
export type PostTopic = (typeof POST_TOPICS)[number];

export const FEED_SCOPES = ['nearby', 'everywhere'] as const;
export type FeedScope = (typeof FEED_SCOPES)[number];

/** `mine` holds the meetups that the viewer hosts, attends or has asked to attend. */
export const MEETUP_SCOPES = [...FEED_SCOPES, 'mine'] as const;
export type MeetupScope = (typeof MEETUP_SCOPES)[number];

export const GUEST_STATUSES = ['going', 'requested', 'declined'] as const;
export type GuestStatus = (typeof GUEST_STATUSES)[number];

export const POST_TEXT_LIMITS = { min: 0, max: 2000 };
export const COMMENT_TEXT_LIMITS = { min: 1, max: 1000 };
export const FEED_SEARCH_LIMITS = { min: 0, max: 100 };
export const MAX_POST_PHOTO_COUNT = 6;

export const MEETUP_TITLE_LIMITS = { min: 1, max: 80 };
export const MEETUP_PLACE_LIMITS = { min: 1, max: 200 };
export const MEETUP_GUEST_LIMITS = { min: 1, max: 1000 };

/** A post needs text, media or a meetup. */
export function isPostEmpty(post: {
  text: string;
  mediaCount: number;
  isMeetup: boolean;
}): boolean {
  return post.text.trim() === '' && post.mediaCount === 0 && !post.isMeetup;
}

/** A meetup takes guests until it starts or is cancelled. */
export function isMeetupOpen(
  meetup: { startsAt: string; isCancelled: boolean },
  now: Date,
): boolean {
  return !meetup.isCancelled && new Date(meetup.startsAt) > now;
}
