import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isConfirmationWord } from '../../components/privacy/confirmationWord';
import { DeletionAlternatives } from '../../components/privacy/DeletionAlternatives';
import { DeletionConsequences } from '../../components/privacy/DeletionConsequences';
import {
  Button,
  Header,
  Screen,
  TextField,
  useToast,
} from '../../components/ui';
import { useDeleteAccount } from '../../queries/privacy/useDeleteAccount';

function DeletionForm() {
  const { t } = useTranslation('privacy');
  const { showToast, showError } = useToast();
  const [typedText, setTypedText] = useState('');
  const deletion = useDeleteAccount({
    onDeleted: () => showToast(t('deletion.done'), { kind: 'success' }),
    onError: showError,
  });
  const word = t('deletion.confirmationWord');

  return (
    <>
      <TextField
        label={t('deletion.confirmationLabel', { word })}
        value={typedText}
        onChangeText={setTypedText}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
      />
      <Button
        label={t('deletion.action')}
        variant="destructive"
        isDisabled={!isConfirmationWord(typedText, word)}
        isLoading={deletion.isPending}
        onPress={() => deletion.mutate({})}
      />
    </>
  );
}

export function DeleteAccountScreen() {
  const { t } = useTranslation('accounts');
  return (
    <Screen
      isScrollable
      header={<Header title={t('settings.deleteAccount')} />}
      footer={<DeletionForm />}
    >
      <DeletionConsequences />
      <DeletionAlternatives />
    </Screen>
  );
}
