import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAppNavigation } from '../../../navigation';
import { usePhotoUploads } from '../../../queries/accounts/usePhotoUploads';
import { spacing } from '../../../theme';
import { Button, Card, Row, useToast, type ButtonProps } from '../../ui';
import { BioField } from '../profileForm/BioField';
import { HomeFields } from '../profileForm/HomeFields';
import { InterestFields } from '../profileForm/InterestFields';
import { PersonFields } from '../profileForm/PersonFields';
import { PhotoField } from '../profileForm/PhotoField';
import { TextLink } from '../../shared/TextLink';
import { ConsentCheckbox } from './ConsentCheckbox';
import { StepLayout } from './StepLayout';
import { useFormStep } from './useFormStep';
import { useOnboardingDraft } from './useOnboardingDraft';

const TERMS_DOCUMENTS = ['rules', 'privacy'] as const;

function ContinueButton(props: Pick<ButtonProps, 'isLoading' | 'onPress'>) {
  const { t } = useTranslation();
  return <Button label={t('continue')} {...props} />;
}

export function PersonStep() {
  const { t } = useTranslation(['accounts', 'legal']);
  const navigation = useAppNavigation();
  const { fields, submitStep } = useFormStep('person');
  return (
    <StepLayout step="person" footer={<ContinueButton onPress={submitStep} />}>
      <PersonFields {...fields} />
      <Card style={styles.consent}>
        <ConsentCheckbox
          label={t('onboarding.acceptTerms')}
          isChecked={fields.form.hasAcceptedTerms}
          error={fields.errors.hasAcceptedTerms}
          onChange={hasAcceptedTerms => fields.onChange({ hasAcceptedTerms })}
        />
        <Row canWrap>
          {TERMS_DOCUMENTS.map(document => (
            <TextLink
              key={document}
              label={t(`legal:titles.${document}`)}
              color="brand"
              onPress={() => navigation.navigate('Legal', { document })}
            />
          ))}
        </Row>
      </Card>
      <TextLink
        label={t('settings.deleteAccount')}
        onPress={() => navigation.navigate('DeleteAccount')}
      />
    </StepLayout>
  );
}

export function HomeStep() {
  const { t } = useTranslation('accounts');
  const { fields, submitStep } = useFormStep('home');
  // Under the tags, the checkbox and its error would be out of view on a small phone.
  const footer = (
    <>
      <ConsentCheckbox
        label={t('onboarding.consentToShowHome')}
        isChecked={fields.form.hasConsentedToShowHome}
        error={fields.errors.hasConsentedToShowHome}
        onChange={hasConsentedToShowHome =>
          fields.onChange({ hasConsentedToShowHome })
        }
      />
      <ContinueButton onPress={submitStep} />
    </>
  );
  return (
    <StepLayout step="home" footer={footer}>
      <HomeFields {...fields} />
    </StepLayout>
  );
}

export function InterestsStep() {
  const { fields, submitStep } = useFormStep('interests');
  return (
    <StepLayout
      step="interests"
      footer={<ContinueButton onPress={submitStep} />}
    >
      <InterestFields {...fields} />
    </StepLayout>
  );
}

export function PhotosStep() {
  const { showError } = useToast();
  const { updatePhotos } = useOnboardingDraft();
  const photoUploads = usePhotoUploads({
    onUploaded: photo => updatePhotos(photos => [...photos, photo]),
    onError: showError,
  });
  const { fields, submitStep } = useFormStep(
    'photos',
    photoUploads.uploads.length,
  );
  return (
    <StepLayout
      step="photos"
      footer={
        <ContinueButton
          isLoading={photoUploads.isUploading}
          onPress={submitStep}
        />
      }
    >
      <PhotoField
        photos={fields.form.photos}
        photoUploads={photoUploads}
        error={fields.errors.photos}
        onChange={updatePhotos}
      />
      <BioField {...fields} />
    </StepLayout>
  );
}

const styles = StyleSheet.create({
  consent: { gap: 0, marginTop: spacing.md, padding: spacing.md },
});
