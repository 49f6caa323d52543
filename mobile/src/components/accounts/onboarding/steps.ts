export const ONBOARDING_STEPS = [
  'person',
  'home',
  'interests',
  'photos',
  'location',
] as const;

export type OnboardingStep = (typeof ONBOARDING_STEPS)[number];

/** The location step follows the numbered ones. */
export const NUMBERED_STEP_COUNT = ONBOARDING_STEPS.indexOf('location');
