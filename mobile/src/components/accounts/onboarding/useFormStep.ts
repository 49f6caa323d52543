import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useAppNavigation } from '../../../navigation';
import { validateProfileForm } from '../profileForm/validateProfileForm';
import { ONBOARDING_STEPS, type OnboardingStep } from './steps';
import { useOnboardingDraft, type OnboardingDraft } from './useOnboardingDraft';

type FormStep = Exclude<OnboardingStep, 'location'>;
type DraftErrors = Partial<Record<keyof OnboardingDraft, string>>;

const VALIDATED_FIELDS: Record<FormStep, (keyof OnboardingDraft)[]> = {
  person: ['firstName', 'birthDate', 'hasAcceptedTerms'],
  home: ['homeCountry', 'hasConsentedToShowHome'],
  interests: ['languages'],
  photos: ['photos', 'bio'],
};

/** Binds a step's fields to the draft. Errors show once the member has tried to continue. */
export function useFormStep(step: FormStep, unfinishedUploadCount = 0) {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const { draft, updateDraft } = useOnboardingDraft();
  const [hasSubmitted, setHasSubmitted] = useState(false);

  const consentError = t('formErrors.consent');
  const errors: DraftErrors = {
    ...validateProfileForm(draft, unfinishedUploadCount),
    hasAcceptedTerms: draft.hasAcceptedTerms ? undefined : consentError,
    hasConsentedToShowHome: draft.hasConsentedToShowHome
      ? undefined
      : consentError,
  };

  function submitStep() {
    Keyboard.dismiss();
    setHasSubmitted(true);
    if (!VALIDATED_FIELDS[step].some(field => errors[field])) {
      navigation.navigate('Onboarding', {
        stepIndex: ONBOARDING_STEPS.indexOf(step) + 1,
      });
    }
  }

  return {
    fields: {
      form: draft,
      errors: hasSubmitted ? errors : {},
      onChange: updateDraft,
    },
    submitStep,
  };
}
