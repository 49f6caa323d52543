import type { Channel } from '@homefolk/contract';
import { useMutation } from '@tanstack/react-query';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../device';
import { useApi } from '../../../queries';
import { Button, ChoiceRow, Sheet, useToast } from '../../ui';
import { ChannelAvatar } from '../ChannelAvatar';
import { ChannelList } from '../list/ChannelList';
import { useChatLabels } from '../useChatLabels';

interface Destination {
  channelId: string;
  /** Fixed on selection, so that sending again after a partial failure makes no second copy. */
  clientId: string;
}

interface ForwardSheetProps {
  messageId: string;
  onClose: () => void;
}

export function ForwardSheet({ messageId, onClose }: ForwardSheetProps) {
  const { t } = useTranslation(['chat', 'common']);
  const api = useApi();
  const device = useDevice();
  const { showToast, showError } = useToast();
  const { getChannelName } = useChatLabels();
  const [destinations, setDestinations] = useState<Destination[]>([]);
  const forward = useMutation({
    async mutationFn() {
      for (const body of destinations) {
        await api.request('POST /messages/:id/forward', {
          params: { id: messageId },
          body,
        });
      }
    },
    onSuccess() {
      showToast(t('message.forwarded'));
      onClose();
    },
    onError: showError,
  });

  function renderChoice(channel: Channel) {
    const others = destinations.filter(
      ({ channelId }) => channelId !== channel.id,
    );
    const isSelected = others.length < destinations.length;
    return (
      <ChoiceRow
        role="checkbox"
        title={getChannelName(channel)}
        leading={<ChannelAvatar channel={channel} size={44} />}
        isSelected={isSelected}
        isDisabled={!channel.group && !channel.peer}
        onPress={() =>
          setDestinations(
            isSelected
              ? others
              : [
                  ...others,
                  { channelId: channel.id, clientId: device.generateUuid() },
                ],
          )
        }
      />
    );
  }

  return (
    <Sheet
      title={t('menu.forward')}
      isFullHeight
      footer={
        <Button
          label={t('common:send')}
          icon={SendHorizontal}
          isDisabled={destinations.length === 0}
          isLoading={forward.isPending}
          onPress={() => forward.mutate()}
        />
      }
    >
      <ChannelList renderChannel={renderChoice} gap={0} />
    </Sheet>
  );
}
