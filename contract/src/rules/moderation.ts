import { REPORT_REASONS } from './safety';
import type { TextLimits } from './text';
import { DAY_MS } from './time';

/** `listed_term` marks a report that the operator's term list created. */
export const QUEUE_REASONS = [...REPORT_REASONS, 'listed_term'] as const;

/** Standard reasons for a penalty, which the app shows in the member's own language. */
export const PRESET_REASONS = REPORT_REASONS.filter(
  reason => reason !== 'other',
);

export type PresetReason = (typeof PRESET_REASONS)[number];

/** The actions against a member, who is told of them and can appeal. */
export const PENALTIES = ['remove_content', 'warn', 'suspend', 'ban'] as const;

export const MODERATION_ACTIONS = ['dismiss', ...PENALTIES] as const;

export type Penalty = (typeof PENALTIES)[number];

export const APPEAL_OUTCOMES = ['granted', 'denied'] as const;

export type AppealOutcome = (typeof APPEAL_OUTCOMES)[number];

export const MODERATION_LOG_EVENTS = [
  ...MODERATION_ACTIONS,
  'report_viewed',
  'decision_lifted',
  'appeal_granted',
  'appeal_denied',
  'verification_viewed',
  'verification_approved',
  'verification_rejected',
  'role_granted',
  'role_revoked',
] as const;

export type ModerationLogEvent = (typeof MODERATION_LOG_EVENTS)[number];

export const DECISION_REASON_LIMITS: TextLimits = { min: 1, max: 500 };
export const APPEAL_TEXT_LIMITS: TextLimits = { min: 1, max: 1000 };
export const SUSPENSION_DAY_LIMITS = { min: 1, max: 365 };

/** Queues are counted up to this length, so that a count takes constant time. */
export const MAX_QUEUE_COUNT = 1000;

/** How long the copy of reported content outlives the decision. */
export const EVIDENCE_RETENTION_MS = 90 * DAY_MS;
