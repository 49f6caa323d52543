import type { ResourceName } from '../socketEvents';
import type { TextLimits } from './text';

export const REPORT_TARGET_TYPES = [
  'user',
  'post',
  'comment',
  'message',
  'group',
  'request',
] as const;

export type ReportTargetType = (typeof REPORT_TARGET_TYPES)[number];

export const REPORT_REASONS = [
  'spam',
  'harassment',
  'fake_profile',
  'inappropriate_content',
  'underage',
  'other',
] as const;

export type ReportReason = (typeof REPORT_REASONS)[number];

export const REPORT_STATUSES = ['open', 'actioned', 'dismissed'] as const;

export const REPORT_COMMENT_LIMITS: TextLimits = { min: 0, max: 500 };

/** The resources that change when one member starts or stops seeing another. */
export const VISIBILITY_RESOURCES: ResourceName[] = [
  'discover',
  'profiles',
  'requests',
  'connections',
  'channels',
  'messages',
  'groups',
  'posts',
  'notifications',
];
