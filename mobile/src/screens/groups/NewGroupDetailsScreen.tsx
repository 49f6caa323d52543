import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  GroupFields,
  isGroupFormValid,
  type GroupFormValues,
} from '../../components/groups/GroupFields';
import { useGroupPhoto } from '../../components/groups/useGroupPhoto';
import { Button, Header, Screen, useToast } from '../../components/ui';
import { useDevice } from '../../device';
import type { ScreenProps } from '../../navigation';
import { useIsOnline, useRouteMutation } from '../../queries';
import { GROUP_RESOURCES } from '../../queries/groups/groups';
import { useDraft } from '../../state/useDraft';

export function NewGroupDetailsScreen({
  route,
  navigation,
}: ScreenProps<'NewGroupDetails'>) {
  const { memberIds, isListed } = route.params;
  const { t } = useTranslation('groups');
  const isOnline = useIsOnline();
  const { showError } = useToast();
  const { generateUuid } = useDevice();
  const [clientId] = useState(generateUuid);
  const photoField = useGroupPhoto(null);
  // Separate drafts keep an abandoned open group from listing a later private one.
  const [values, setValues, clearDraft] = useDraft<GroupFormValues>(
    isListed ? 'newOpenGroup' : 'newGroup',
    {
      name: '',
      description: '',
      listed: isListed,
    },
  );

  const creation = useRouteMutation('POST /groups', {
    invalidates: GROUP_RESOURCES,
    onSuccess(group) {
      navigation.popToTop();
      navigation.navigate('Conversation', { channelId: group.chatChannelId });
      clearDraft();
    },
    onError: showError,
  });

  return (
    <Screen
      isScrollable
      header={<Header title={t('create.title')} />}
      footer={
        <Button
          label={t('create.action')}
          isDisabled={
            !isOnline || !isGroupFormValid(values) || photoField.isUploading
          }
          isLoading={creation.isPending}
          onPress={() =>
            creation.mutate({
              body: {
                ...values,
                memberIds,
                clientId,
                photoKey: photoField.photo?.key,
              },
            })
          }
        />
      }
    >
      <GroupFields
        values={values}
        photoField={photoField}
        onChange={changes => setValues({ ...values, ...changes })}
      />
    </Screen>
  );
}
