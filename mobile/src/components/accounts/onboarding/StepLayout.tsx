import { useFocusEffect } from '@react-navigation/native';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../../theme';
import { Header, ProgressBar, Screen, Text } from '../../ui';
import { StepHeading } from '../StepHeading';
import { useConfirmedSignOut } from '../useConfirmedSignOut';
import {
  NUMBERED_STEP_COUNT,
  ONBOARDING_STEPS,
  type OnboardingStep,
} from './steps';
import { useOnboardingDraft } from './useOnboardingDraft';

interface StepLayoutProps {
  step: OnboardingStep;
  footer?: ReactNode;
  children: ReactNode;
}

export function StepLayout({ step, footer, children }: StepLayoutProps) {
  const { t } = useTranslation('accounts');
  const confirmSignOut = useConfirmedSignOut();
  const { updateDraft } = useOnboardingDraft();
  const stepIndex = ONBOARDING_STEPS.indexOf(step);
  const progressLabel =
    stepIndex < NUMBERED_STEP_COUNT
      ? t('onboarding.progress', {
          current: stepIndex + 1,
          total: NUMBERED_STEP_COUNT,
        })
      : t('onboarding.lastStep');

  useFocusEffect(
    useCallback(() => updateDraft({ stepIndex }), [updateDraft, stepIndex]),
  );

  const header = (
    <Header
      hasDivider={false}
      onBack={stepIndex === 0 ? confirmSignOut : undefined}
      actions={
        <Text variant="secondary" aria-hidden style={styles.progressLabel}>
          {progressLabel}
        </Text>
      }
    >
      <ProgressBar
        progress={Math.min((stepIndex + 1) / NUMBERED_STEP_COUNT, 1)}
        label={progressLabel}
      />
    </Header>
  );

  return (
    <Screen isScrollable header={header} footer={footer}>
      <StepHeading
        title={t(`onboarding.titles.${step}`)}
        subtitle={t(`onboarding.subtitles.${step}`)}
      />
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({
  progressLabel: { paddingStart: spacing.md, paddingEnd: spacing.lg },
});
