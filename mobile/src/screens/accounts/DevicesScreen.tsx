import type { DeviceSession } from '@homefolk/contract';
import LogOut from 'lucide-react-native/icons/log-out';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import {
  Button,
  Header,
  IconButton,
  Notice,
  QueryView,
  Screen,
  SettingsCard,
  SettingsRow,
  useSheets,
  useToast,
} from '../../components/ui';
import { useFormatters } from '../../i18n';
import { useRouteMutation, useRouteQuery } from '../../queries';

function useSignOutConfirmation() {
  const { t } = useTranslation('accounts');
  const { confirm } = useSheets();
  return (title: string) =>
    confirm({
      title,
      message: t('devices.signOutMessage'),
      confirmLabel: t('signOut.action'),
      isDestructive: true,
    });
}

function DeviceRow({ session }: { session: DeviceSession }) {
  const { t } = useTranslation('accounts');
  const { formatDay } = useFormatters();
  const { showError } = useToast();
  const confirmSignOut = useSignOutConfirmation();
  const revocation = useRouteMutation('DELETE /me/sessions/:id', {
    invalidates: ['me'],
    onError: showError,
  });
  const name = session.deviceName || t('devices.unknown');
  const signOutLabel = t('devices.signOutOne', { name });

  async function signOutDevice() {
    if (await confirmSignOut(signOutLabel)) {
      revocation.mutate({ params: { id: session.id } });
    }
  }

  if (session.isCurrent) {
    return (
      <SettingsRow
        icon={Smartphone}
        title={name}
        subtitle={t('devices.current')}
      />
    );
  }
  return (
    <SettingsRow
      icon={Smartphone}
      tone="neutral"
      title={name}
      subtitle={t('devices.lastUsed', { day: formatDay(session.lastUsedAt) })}
      trailing={
        <IconButton
          icon={LogOut}
          color="alert"
          label={signOutLabel}
          isDisabled={revocation.isPending}
          onPress={signOutDevice}
        />
      }
    />
  );
}

function SignOutOthersButton() {
  const { t } = useTranslation('accounts');
  const { showError } = useToast();
  const confirmSignOut = useSignOutConfirmation();
  const revocation = useRouteMutation('DELETE /me/sessions', {
    invalidates: ['me'],
    onError: showError,
  });
  const label = t('devices.signOutOthers');

  async function signOutOthers() {
    if (await confirmSignOut(label)) {
      revocation.mutate({});
    }
  }

  return (
    <Button
      label={label}
      variant="destructiveTonal"
      isLoading={revocation.isPending}
      onPress={signOutOthers}
    />
  );
}

export function DevicesScreen() {
  const { t } = useTranslation('accounts');
  const query = useRouteQuery(
    { resource: 'me', route: 'GET /me/sessions' },
    { staleTime: 0 },
  );
  const hasOtherDevices = query.data?.items.some(({ isCurrent }) => !isCurrent);

  return (
    <Screen
      isScrollable
      header={<Header title={t('devices.title')} />}
      footer={hasOtherDevices && <SignOutOthersButton />}
    >
      <QueryView query={query}>
        {({ items }) => (
          <>
            <SettingsCard>
              {items.map(session => (
                <DeviceRow key={session.id} session={session} />
              ))}
            </SettingsCard>
            <Notice
              message={
                hasOtherDevices ? t('devices.advice') : t('devices.noOthers')
              }
            />
          </>
        )}
      </QueryView>
    </Screen>
  );
}
