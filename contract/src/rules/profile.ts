export const LOOKING_FOR_OPTIONS = [
  'friends',
  'community',
  'networking',
  'mentorship',
  'business',
] as const;
export type LookingFor = (typeof LOOKING_FOR_OPTIONS)[number];

export const VERIFICATION_STATUSES = [
  'none',
  'pending',
  'approved',
  'rejected',
] as const;

export const REQUEST_POLICIES = ['everyone', 'verified', 'nobody'] as const;

export const MEMBER_ROLES = ['member', 'moderator'] as const;
export type MemberRole = (typeof MEMBER_ROLES)[number];

export const ACCOUNT_STATUSES = [
  'active',
  'suspended',
  'banned',
  'deleted',
] as const;
export type AccountStatus = (typeof ACCOUNT_STATUSES)[number];

export const FIRST_NAME_LIMITS = { min: 1, max: 40 };
export const BIO_LIMITS = { min: 0, max: 500 };
export const PROFESSION_LIMITS = { min: 1, max: 60 };
export const LANGUAGE_COUNT_LIMITS = { min: 1, max: 10 };
export const PHOTO_COUNT_LIMITS = { min: 1, max: 6 };
export const MAX_CULTURE_TAG_COUNT = 5;
