import { CODE_LENGTH } from '@homefolk/contract/rules/signIn';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FieldError } from '../../components/accounts/FieldError';
import { CodeField } from '../../components/accounts/signIn/CodeField';
import { ResendButton } from '../../components/accounts/signIn/ResendButton';
import { StepHeading } from '../../components/accounts/StepHeading';
import { Button, Header, Screen, useToast } from '../../components/ui';
import { useErrorMessage } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import {
  useCodeProof,
  useCodeRequest,
} from '../../queries/accounts/useIdentityProof';
import { isApiError } from '../../services/apiError';

export function CodeScreen({ route, navigation }: ScreenProps<'Code'>) {
  const { purpose, request, challengeId } = route.params;
  const { t } = useTranslation(['accounts', 'common']);
  const getErrorMessage = useErrorMessage();
  const { showToast, showError } = useToast();
  const codeRequest = useCodeRequest(purpose);
  const codeProof = useCodeProof(purpose);
  const [code, setCode] = useState('');

  function submitCode(completeCode: string) {
    codeProof.mutate(
      { challengeId, code: completeCode },
      {
        onSuccess() {
          if (purpose === 'addIdentity') {
            navigation.popTo('SignInMethods');
          }
        },
        onError(error) {
          // A full field has no room for the next paste or autofill.
          if (isApiError(error, 'invalid_code', 'code_expired')) {
            setCode('');
          }
        },
      },
    );
  }

  function changeCode(nextCode: string) {
    if (codeProof.isPending || nextCode === code) {
      return;
    }
    setCode(nextCode);
    codeProof.reset();
    if (nextCode.length === CODE_LENGTH) {
      submitCode(nextCode);
    }
  }

  function resendCode() {
    codeRequest.mutate(request, {
      onSuccess(challenge) {
        navigation.setParams(challenge);
        setCode('');
        codeProof.reset();
        showToast(t('code.resent'), { kind: 'success' });
      },
      onError: showError,
    });
  }

  return (
    <Screen
      isScrollable
      header={<Header hasDivider={false} />}
      footer={
        <Button
          label={t('common:continue')}
          isLoading={codeProof.isPending}
          isDisabled={code.length < CODE_LENGTH}
          onPress={() => submitCode(code)}
        />
      }
    >
      <StepHeading
        title={t('code.title')}
        subtitle={t('code.sentTo', { address: request.email ?? request.phone })}
      />
      <CodeField
        code={code}
        hasError={codeProof.isError}
        onChange={changeCode}
      />
      {codeProof.isError && (
        <FieldError message={getErrorMessage(codeProof.error)} />
      )}
      <ResendButton
        key={challengeId}
        isLoading={codeRequest.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
}
