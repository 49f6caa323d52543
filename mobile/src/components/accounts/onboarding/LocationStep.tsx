import type { LocationInput } from '@homefolk/contract';
import { ADULT_AGE, calculateAge } from '@homefolk/contract/rules/age';
import { useQueryClient } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device';
import { useLocale } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import {
  cacheMe,
  invalidateResources,
  useRouteMutation,
} from '../../../queries';
import { isApiError } from '../../../services/apiError';
import { LocationChooser } from '../../discovery/LocationChooser';
import { useToast } from '../../ui';
import { toRequiredFields } from '../profileForm/profileForm';
import { JoinAnnouncementChoice } from './JoinAnnouncementChoice';
import { StepLayout } from './StepLayout';
import { useOnboardingDraft } from './useOnboardingDraft';

function useOnboardingMutation() {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const queryClient = useQueryClient();
  const { showToast, showError } = useToast();
  const { updateDraft, clearDraft } = useOnboardingDraft();

  return useRouteMutation('POST /me/onboarding', {
    onSuccess(me) {
      cacheMe(queryClient, me);
      clearDraft();
    },
    onError(error) {
      if (isApiError(error, 'conflict')) {
        // An earlier attempt succeeded, and its response was lost.
        invalidateResources(queryClient, ['me']);
      } else if (isApiError(error, 'invalid_media')) {
        // The server swept the uploads while onboarding was interrupted.
        updateDraft({ photos: [] });
        showToast(t('onboarding.photosExpired'), { kind: 'error' });
        navigation.goBack();
      } else {
        showError(error);
      }
    },
  });
}

export function LocationStep() {
  const { info } = useDevice();
  const appLocale = useLocale();
  const { draft, updateDraft } = useOnboardingDraft();
  const onboarding = useOnboardingMutation();
  const profile = toRequiredFields(draft);
  const isAdult = calculateAge(profile.birthDate, new Date()) >= ADULT_AGE;

  function submitProfile(location: LocationInput) {
    onboarding.mutate({
      body: {
        ...profile,
        location,
        appLocale,
        timeZone: info.getTimeZone(),
        announcesJoin: draft.announcesJoin ?? undefined,
        acceptedTerms: true,
      },
    });
  }

  return (
    <StepLayout step="location">
      <JoinAnnouncementChoice
        value={draft.announcesJoin}
        isAdult={isAdult}
        onChange={announcesJoin => updateDraft({ announcesJoin })}
      />
      {(isAdult || draft.announcesJoin !== null) && (
        <LocationChooser
          onChoose={submitProfile}
          isSubmitting={onboarding.isPending}
        />
      )}
    </StepLayout>
  );
}
