import type { Me } from '@homefolk/contract';
import { getNextBoostTime } from '@homefolk/contract/rules/premium';
import { useQueryClient } from '@tanstack/react-query';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import {
  Button,
  EmptyState,
  Header,
  Screen,
  useToast,
} from '../../components/ui';
import { useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import { cacheMe, useIsOnline, useMe, useRouteMutation } from '../../queries';

function getBoostState({ boostUntil, paused, privateBrowsing }: Me) {
  if (boostUntil && Date.parse(boostUntil) > Date.now()) {
    return 'running';
  }
  if (getNextBoostTime(boostUntil) > Date.now()) {
    return 'used';
  }
  return paused || privateBrowsing ? 'hidden' : 'ready';
}

export function BoostScreen() {
  const { t } = useTranslation(['premium', 'discovery']);
  const { navigate } = useAppNavigation();
  const { formatDateTime } = useFormatters();
  const { showError } = useToast();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const me = useMe();
  const boost = useRouteMutation('POST /premium/boost', {
    onSuccess: boostedMe => cacheMe(queryClient, boostedMe),
    onError: showError,
  });
  const state = getBoostState(me);
  const messages = {
    ready: t('boost.readyMessage'),
    hidden: t('boost.hiddenMessage'),
    running: t('boost.runningMessage', {
      time: formatDateTime(new Date(me.boostUntil ?? 0)),
    }),
    used: t('boost.usedMessage', {
      time: formatDateTime(new Date(getNextBoostTime(me.boostUntil))),
    }),
  };

  return (
    <Screen
      isScrollable
      header={<Header title={t('boost.title')} />}
      footer={
        state === 'ready' && (
          <Button
            label={t('boost.start')}
            icon={Zap}
            isLoading={boost.isPending}
            isDisabled={!isOnline}
            onPress={() => boost.mutate({})}
          />
        )
      }
    >
      <EmptyState
        icon={Zap}
        tone="gold"
        avatar={{ name: me.firstName, url: me.photos[0]?.previewUrl }}
        title={t(`boost.states.${state}`)}
        message={messages[state]}
      >
        {state === 'hidden' && (
          <Button
            label={t('discovery:paused.action')}
            onPress={() => navigate('PrivacyControls')}
          />
        )}
      </EmptyState>
    </Screen>
  );
}
