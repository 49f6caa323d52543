export const GROUP_NAME_LIMITS = { min: 1, max: 60 };
export const GROUP_DESCRIPTION_LIMITS = { min: 0, max: 500 };
export const MAX_GROUP_MEMBER_COUNT = 100;

/** The owner is an admin whom no other admin can remove or demote. */
export const GROUP_ROLES = ['owner', 'admin', 'member'] as const;
export type GroupRole = (typeof GROUP_ROLES)[number];
