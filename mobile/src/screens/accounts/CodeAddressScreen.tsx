import type { CodeRequest } from '@homefolk/contract';
import {
  extractDigits,
  isValidEmail,
  normalizeEmail,
} from '@homefolk/contract/rules/signIn';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StepHeading } from '../../components/accounts/StepHeading';
import { CountryField } from '../../components/discovery/CountryField';
import { Button, Header, Screen, TextField } from '../../components/ui';
import { useDevice } from '../../device';
import { useErrorMessage } from '../../i18n';
import type { ScreenProps } from '../../navigation';
import { useCodeRequest } from '../../queries/accounts/useIdentityProof';
import { isApiError } from '../../services/apiError';

const INPUT_TYPES = { email: 'email', phone: 'tel' } as const;

/** Returns the country subtag of a BCP 47 `languageTag`, if it has one. */
function parseCountry(languageTag: string): string | null {
  return /-([A-Z]{2})\b/.exec(languageTag)?.[1] ?? null;
}

export function CodeAddressScreen({
  route,
  navigation,
}: ScreenProps<'CodeAddress'>) {
  const { purpose, method } = route.params;
  const { t } = useTranslation('accounts');
  const getErrorMessage = useErrorMessage();
  const { info } = useDevice();
  const codeRequest = useCodeRequest(purpose);
  const [address, setAddress] = useState('');
  const [country, setCountry] = useState(() => parseCountry(info.getLocale()));
  const [errorMessage, setErrorMessage] = useState<string>();

  function requestCode() {
    const invalidMessage = t(`address.errors.${method}`);
    // Only the server holds the numbering plans that validate a phone number.
    const isValid =
      method === 'email'
        ? isValidEmail(address)
        : extractDigits(address) !== '';
    setErrorMessage(isValid ? undefined : invalidMessage);
    if (!isValid || codeRequest.isPending) {
      return;
    }
    const request: CodeRequest =
      method === 'email'
        ? { email: normalizeEmail(address) }
        : { phone: address, phoneCountry: country ?? undefined };
    codeRequest.mutate(request, {
      onSuccess: ({ challengeId }) =>
        navigation.navigate('Code', { purpose, request, challengeId }),
      onError: error =>
        setErrorMessage(
          isApiError(error, 'invalid_input')
            ? invalidMessage
            : getErrorMessage(error),
        ),
    });
  }

  return (
    <Screen
      isScrollable
      header={<Header hasDivider={false} />}
      footer={
        <Button
          label={t('address.sendCode')}
          isLoading={codeRequest.isPending}
          onPress={requestCode}
        />
      }
    >
      <StepHeading
        title={t(`address.titles.${method}`)}
        subtitle={t('address.subtitle')}
      />
      {method === 'phone' && (
        <CountryField
          label={t('address.phoneCountry')}
          value={country}
          onChange={setCountry}
        />
      )}
      <TextField
        label={t(`methods.${method}`)}
        hint={t('address.hint')}
        error={errorMessage}
        value={address}
        onChangeText={text => {
          setAddress(text);
          setErrorMessage(undefined);
        }}
        onSubmitEditing={requestCode}
        direction="ltr"
        inputMode={INPUT_TYPES[method]}
        autoComplete={INPUT_TYPES[method]}
        autoCapitalize="none"
        autoCorrect={false}
        autoFocus
        enterKeyHint="send"
      />
    </Screen>
  );
}
