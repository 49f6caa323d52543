import type { Channel } from '@homefolk/contract';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { useTranslation } from 'react-i18next';
import { useRouteMutation } from '../../queries';
import { useToast, type SheetAction } from '../ui';

export function useMuteAction({ id, isMuted }: Channel): SheetAction {
  const { t } = useTranslation('chat');
  const { showError } = useToast();
  const { mutate } = useRouteMutation('PUT /channels/:id/mute', {
    invalidates: ['channels'],
    onError: showError,
  });

  return {
    label: isMuted ? t('unmute') : t('mute'),
    icon: isMuted ? Bell : BellOff,
    onPress: () => mutate({ params: { id }, body: { isMuted: !isMuted } }),
  };
}
