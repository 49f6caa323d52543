import { SECOND_MS } from './time';

export const MESSAGE_TYPES = [
  'text',
  'image',
  'video',
  'poll',
  'system',
] as const;
export type MessageType = (typeof MESSAGE_TYPES)[number];

/** What a system line says that its sender did. Only `member_added` and `member_removed` have a subject. */
export const SYSTEM_EVENTS = [
  'group_created',
  'group_renamed',
  'group_photo_changed',
  'member_added',
  'member_removed',
  'member_joined',
  'member_left',
  'member_became_admin',
] as const;
export type SystemEvent = (typeof SYSTEM_EVENTS)[number];

export const REACTION_EMOJIS = ['👍', '❤️', '😂', '😮', '😢', '🙏'] as const;
export type ReactionEmoji = (typeof REACTION_EMOJIS)[number];

export const MESSAGE_BODY_LIMITS = { min: 1, max: 4000 };
export const MESSAGE_CAPTION_LIMITS = { ...MESSAGE_BODY_LIMITS, min: 0 };
export const CHAT_SEARCH_LIMITS = { min: 0, max: 100 };
export const MAX_QUOTE_CHARACTERS = 120;

export const POLL_QUESTION_LIMITS = { min: 1, max: 300 };
export const POLL_OPTION_LIMITS = { min: 1, max: 100 };
export const POLL_OPTION_COUNT_LIMITS = { min: 2, max: 10 };

/** A channel's unread count stops here. */
export const MAX_UNREAD_COUNT = 999;

/** A client repeats `channel:typing` at this interval while its member types. */
export const TYPING_INTERVAL_MS = 3 * SECOND_MS;
/** A typing indicator ends this long after the last event, or with that member's next message. */
export const TYPING_TIMEOUT_MS = 5 * SECOND_MS;
