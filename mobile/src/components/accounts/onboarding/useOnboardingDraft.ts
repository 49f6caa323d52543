import { useCallback } from 'react';
import { useDraft } from '../../../state/useDraft';
import type { PhotosUpdate } from '../profileForm/PhotoField';
import {
  EMPTY_PROFILE_FORM,
  type ProfileForm,
} from '../profileForm/profileForm';

export interface OnboardingDraft extends ProfileForm {
  stepIndex: number;
  hasAcceptedTerms: boolean;
  hasConsentedToShowHome: boolean;
  /** Null until the member chooses. */
  announcesJoin: boolean | null;
}

const EMPTY_DRAFT: OnboardingDraft = {
  ...EMPTY_PROFILE_FORM,
  stepIndex: 0,
  hasAcceptedTerms: false,
  hasConsentedToShowHome: false,
  announcesJoin: null,
};

/** The answers so far. They are stored on the phone, so that onboarding resumes after a restart. */
export function useOnboardingDraft() {
  const [draft, setDraft, clearDraft] = useDraft('onboarding', EMPTY_DRAFT);
  const updateDraft = useCallback(
    (changes: Partial<OnboardingDraft>) =>
      setDraft(current => ({ ...current, ...changes })),
    [setDraft],
  );

  function updatePhotos(update: PhotosUpdate) {
    setDraft(current => ({ ...current, photos: update(current.photos) }));
  }

  return { draft, updateDraft, updatePhotos, clearDraft };
}
