/** The HTTP status of each error code. The app shows its own translated text for the code. */
export const ERROR_STATUSES = {
  invalid_input: 400,
  unauthorized: 401,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  payload_too_large: 413,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,

  invalid_code: 400,
  code_expired: 400,
  invalid_identity_token: 400,
  method_unavailable: 400,
  underage: 400,
  onboarding_required: 403,
  account_suspended: 403,
  account_banned: 403,
  identity_in_use: 409,
  last_identity: 409,
  change_limit: 429,
  delivery_failed: 503,

  invalid_media: 400,
  video_too_long: 400,
  media_too_large: 413,
  unsupported_media: 415,
  storage_full: 507,

  profile_paused: 403,
  cannot_request: 403,
  daily_cap: 403,
  pending_cap: 403,
  already_connected: 409,
  request_pending: 409,
  request_too_soon: 409,

  cannot_send: 403,
  not_connected: 403,
  group_full: 409,
  poll_closed: 409,
  meetup_full: 409,
  meetup_ended: 409,

  own_case: 403,
  already_resolved: 409,

  invalid_receipt: 400,
  premium_required: 403,
  receipt_in_use: 409,
  boost_unavailable: 409,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
