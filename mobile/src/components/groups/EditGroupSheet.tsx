import type { Group } from '@homefolk/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useRouteMutation } from '../../queries';
import { GROUP_RESOURCES } from '../../queries/groups/groups';
import { Button, Sheet, useSheetDiscardGuard, useToast } from '../ui';
import {
  GroupFields,
  isGroupFormValid,
  type GroupFormValues,
} from './GroupFields';
import { useGroupPhoto } from './useGroupPhoto';

interface EditGroupSheetProps {
  group: Group;
  onClose: () => void;
}

/** Saves only the edited fields, so that another admin's changes are kept. */
export function EditGroupSheet({ group, onClose }: EditGroupSheetProps) {
  const { t } = useTranslation(['groups', 'common']);
  const { showError } = useToast();
  const [changes, setChanges] = useState<Partial<GroupFormValues>>({});
  const photoField = useGroupPhoto(group.photo);
  const update = useRouteMutation('PATCH /groups/:id', {
    invalidates: GROUP_RESOURCES,
    onSuccess: () => onClose(),
    onError: showError,
  });

  const values = { ...group, ...changes };
  const body =
    photoField.photo === group.photo
      ? changes
      : { ...changes, photoKey: photoField.photo?.key ?? null };
  const hasChanges = Object.keys(body).length > 0;
  const requestClose = useSheetDiscardGuard(hasChanges);

  return (
    <Sheet
      title={t('info.edit')}
      onRequestClose={requestClose}
      footer={
        <Button
          label={t('common:save')}
          isDisabled={
            !hasChanges || !isGroupFormValid(values) || photoField.isUploading
          }
          isLoading={update.isPending}
          onPress={() => update.mutate({ params: { id: group.id }, body })}
        />
      }
    >
      <GroupFields
        values={values}
        photoField={photoField}
        onChange={newChanges => setChanges({ ...changes, ...newChanges })}
      />
    </Sheet>
  );
}
