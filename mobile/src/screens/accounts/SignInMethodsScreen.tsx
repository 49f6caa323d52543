import type { Identity } from '@homefolk/contract';
import {
  isCodeMethod,
  MAX_IDENTITY_COUNT,
} from '@homefolk/contract/rules/signIn';
import { isolateDirection } from '@homefolk/contract/rules/text';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { METHOD_ICONS } from '../../components/accounts/signIn/methodIcons';
import {
  Header,
  IconButton,
  Notice,
  QueryView,
  Screen,
  SectionLabel,
  SettingsCard,
  SettingsRow,
  useSheets,
  useToast,
} from '../../components/ui';
import { useAppNavigation } from '../../navigation';
import { useRouteMutation, useRouteQuery } from '../../queries';
import { useProviderProof } from '../../queries/accounts/useIdentityProof';
import { useSignInMethods } from '../../queries/accounts/useSignInMethods';

interface IdentityRowProps {
  identity: Identity;
  canRemove: boolean;
}

function IdentityRow({
  identity: { id, method, address },
  canRemove,
}: IdentityRowProps) {
  const { t } = useTranslation(['accounts', 'common']);
  const { confirm } = useSheets();
  const { showError } = useToast();
  const removal = useRouteMutation('DELETE /me/identities/:id', {
    invalidates: ['me'],
    onError: showError,
  });
  const methodName = t(`methods.${method}`);
  const name = address ?? methodName;

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('identities.removeTitle'),
      message: t('identities.removeMessage', { name }),
      confirmLabel: t('common:remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      removal.mutate({ params: { id } });
    }
  }

  return (
    <SettingsRow
      icon={METHOD_ICONS[method]}
      title={methodName}
      subtitle={address ? isolateDirection(address) : undefined}
      trailing={
        canRemove && (
          <IconButton
            icon={Trash}
            color="alert"
            label={t('identities.remove', { name })}
            isDisabled={removal.isPending}
            onPress={confirmRemoval}
          />
        )
      }
    />
  );
}

function AddIdentityCard({ identities }: { identities: Identity[] }) {
  const { t } = useTranslation('accounts');
  const { navigate } = useAppNavigation();
  const { showError } = useToast();
  const { methods } = useSignInMethods();
  const providerProof = useProviderProof('addIdentity', { onError: showError });
  // Two accounts of one provider would look identical in the list.
  const addableMethods = methods.filter(
    method =>
      isCodeMethod(method) ||
      !identities.some(identity => identity.method === method),
  );

  return (
    <>
      <SectionLabel>{t('identities.addSection')}</SectionLabel>
      <SettingsCard>
        {addableMethods.map(method => (
          <SettingsRow
            key={method}
            icon={METHOD_ICONS[method]}
            title={t(`methods.${method}`)}
            isDisabled={providerProof.isPending}
            onPress={() =>
              isCodeMethod(method)
                ? navigate('CodeAddress', { purpose: 'addIdentity', method })
                : providerProof.mutate(method)
            }
          />
        ))}
      </SettingsCard>
    </>
  );
}

export function SignInMethodsScreen() {
  const { t } = useTranslation('accounts');
  const query = useRouteQuery({ resource: 'me', route: 'GET /me/identities' });

  return (
    <Screen isScrollable header={<Header title={t('identities.title')} />}>
      <QueryView query={query}>
        {({ items }) => (
          <>
            {items.length < 2 && <Notice message={t('identities.advice')} />}
            <SettingsCard>
              {items.map(identity => (
                <IdentityRow
                  key={identity.id}
                  identity={identity}
                  canRemove={items.length > 1}
                />
              ))}
            </SettingsCard>
            {items.length < MAX_IDENTITY_COUNT && (
              <AddIdentityCard identities={items} />
            )}
          </>
        )}
      </QueryView>
    </Screen>
  );
}
