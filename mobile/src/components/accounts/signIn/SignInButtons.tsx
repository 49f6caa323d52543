import { isCodeMethod } from '@homefolk/contract/rules/signIn';
import { useTranslation } from 'react-i18next';
import { useAppNavigation } from '../../../navigation';
import { useProviderProof } from '../../../queries/accounts/useIdentityProof';
import { useSignInMethods } from '../../../queries/accounts/useSignInMethods';
import { Button, useToast } from '../../ui';
import { useOnboardingDraft } from '../onboarding/useOnboardingDraft';
import { METHOD_ICONS } from './methodIcons';

export function SignInButtons() {
  const { t } = useTranslation('accounts');
  const navigation = useAppNavigation();
  const { showError } = useToast();
  const { methods, query } = useSignInMethods();
  const { updateDraft } = useOnboardingDraft();
  const providerProof = useProviderProof('signIn', {
    onFirstName: firstName => updateDraft({ firstName }),
    onError: showError,
  });

  return (
    <>
      {methods.map(method =>
        isCodeMethod(method) ? (
          <Button
            key={method}
            label={t(`welcome.continueWith.${method}`)}
            variant={method === 'email' ? 'primary' : 'secondary'}
            icon={METHOD_ICONS[method]}
            isDisabled={providerProof.isPending}
            onPress={() =>
              navigation.navigate('CodeAddress', { purpose: 'signIn', method })
            }
          />
        ) : (
          <Button
            key={method}
            label={t(`welcome.continueWith.${method}`)}
            variant="secondary"
            isLoading={
              providerProof.isPending && providerProof.variables === method
            }
            isDisabled={providerProof.isPending}
            onPress={() => providerProof.mutate(method)}
          />
        ),
      )}
      {!query.data && (
        <Button
          label={t('welcome.otherMethods')}
          variant="plain"
          isLoading={query.isFetching}
          isDisabled={query.isPaused}
          onPress={() => query.refetch({ throwOnError: true }).catch(showError)}
        />
      )}
    </>
  );
}
