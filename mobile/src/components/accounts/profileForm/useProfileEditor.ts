import { usePreventRemove } from '@react-navigation/native';
import { SECOND_MS } from '@homefolk/contract/rules/time';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../i18n';
import { useAppNavigation } from '../../../navigation';
import { useMe } from '../../../queries';
import { usePhotoUploads } from '../../../queries/accounts/usePhotoUploads';
import { useUpdateMe } from '../../../queries/accounts/useUpdateMe';
import { isApiError } from '../../../services/apiError';
import { useSheets, useToast } from '../../ui';
import type { PhotosUpdate } from './PhotoField';
import {
  getChangedFields,
  toProfileForm,
  type ProfileForm,
} from './profileForm';
import { validateProfileForm, type ProfileErrors } from './validateProfileForm';

/** Returns the message for the field that a `change_limit` refusal names. */
function useChangeLimitErrors(
  error: unknown,
  requestedAt: number,
): ProfileErrors {
  const { t } = useTranslation('accounts');
  const { formatDate } = useFormatters();
  if (!isApiError(error, 'change_limit')) {
    return {};
  }
  const { fields = {}, retryAfterSec = 0 } = error.body;
  const date = formatDate(new Date(requestedAt + retryAfterSec * SECOND_MS));
  const message = t('formErrors.changeLimit', { date });
  return Object.fromEntries(Object.keys(fields).map(name => [name, message]));
}

/** Holds the Edit profile form. It leaves the screen after a save, and asks before edits are lost. */
export function useProfileEditor() {
  const { t } = useTranslation(['accounts', 'common']);
  const navigation = useAppNavigation();
  const { confirm, confirmDiscard } = useSheets();
  const { showToast, showError } = useToast();
  const me = useMe();
  const updateMe = useUpdateMe({ onError: showError });
  const [savedForm] = useState(() => toProfileForm(me));
  const [form, setForm] = useState(savedForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);

  function updateForm(changes: Partial<ProfileForm>) {
    setForm(current => ({ ...current, ...changes }));
  }

  function updatePhotos(update: PhotosUpdate) {
    setForm(current => ({ ...current, photos: update(current.photos) }));
  }

  const photoUploads = usePhotoUploads({
    onUploaded: photo => updatePhotos(photos => [...photos, photo]),
    onError: showError,
  });
  const changedFields = getChangedFields(savedForm, form);
  const hasEdits =
    Object.keys(changedFields).length > 0 || photoUploads.uploads.length > 0;
  const formErrors = validateProfileForm(form, photoUploads.uploads.length);
  const limitErrors = useChangeLimitErrors(
    updateMe.error,
    updateMe.submittedAt,
  );

  usePreventRemove(hasEdits && !updateMe.isSuccess, async ({ data }) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (updateMe.isSuccess) {
      navigation.goBack();
    }
  }, [updateMe.isSuccess, navigation]);

  async function confirmBadgeLoss(): Promise<boolean> {
    const isBadgeLost =
      me.verification === 'approved' &&
      changedFields.photoKeys?.every(
        key => !me.verifiedPhotoKeys.includes(key),
      );
    return (
      !isBadgeLost ||
      confirm({
        title: t('editProfile.badgeLossTitle'),
        message: t('editProfile.badgeLossMessage'),
        confirmLabel: t('common:save'),
        isDestructive: true,
      })
    );
  }

  async function saveProfile() {
    setHasSubmitted(true);
    // The form is longer than the screen, so the invalid field may be out of view.
    const [firstError] = Object.values(formErrors);
    if (firstError) {
      showToast(firstError, { kind: 'error' });
    } else if (await confirmBadgeLoss()) {
      updateMe.mutate(
        { body: changedFields },
        {
          onSuccess: () =>
            showToast(t('editProfile.saved'), { kind: 'success' }),
        },
      );
    }
  }

  const errors = hasSubmitted ? { ...limitErrors, ...formErrors } : {};
  return {
    fields: { form, errors, onChange: updateForm },
    photoUploads,
    isBusy: updateMe.isPending || photoUploads.isUploading,
    updatePhotos,
    saveProfile,
  };
}
