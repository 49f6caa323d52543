export const HAND_POSES = [
  'wave',
  'thumb_up',
  'two_fingers',
  'hand_on_head',
  'hand_on_chin',
] as const;
export const HANDS_FREE_POSES = [
  'tilt_head',
  'close_eyes',
  'open_mouth',
] as const;
export const POSE_CODES = [...HAND_POSES, ...HANDS_FREE_POSES] as const;
export type PoseCode = (typeof POSE_CODES)[number];

/** Codes rather than free text, so that the member reads the reason in their own language. */
export const REJECTION_REASONS = [
  'face_unclear',
  'wrong_pose',
  'different_person',
  'no_face_in_photos',
] as const;
