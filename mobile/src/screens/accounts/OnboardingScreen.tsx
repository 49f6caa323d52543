import { useEffect, type ComponentType } from 'react';
import {
  HomeStep,
  InterestsStep,
  PersonStep,
  PhotosStep,
} from '../../components/accounts/onboarding/FormSteps';
import { LocationStep } from '../../components/accounts/onboarding/LocationStep';
import {
  ONBOARDING_STEPS,
  type OnboardingStep,
} from '../../components/accounts/onboarding/steps';
import { useOnboardingDraft } from '../../components/accounts/onboarding/useOnboardingDraft';
import { useAppNavigation, type ScreenProps } from '../../navigation';

const STEP_COMPONENTS: Record<OnboardingStep, ComponentType> = {
  person: PersonStep,
  home: HomeStep,
  interests: InterestsStep,
  photos: PhotosStep,
  location: LocationStep,
};

/** Rebuilds the stack up to the stored step, so that Back still leads through the earlier ones. */
function StoredStepRedirect() {
  const navigation = useAppNavigation();
  const { stepIndex: storedIndex } = useOnboardingDraft().draft;

  useEffect(() => {
    navigation.reset({
      index: storedIndex,
      routes: Array.from({ length: storedIndex + 1 }, (_, stepIndex) => ({
        name: 'Onboarding',
        params: { stepIndex },
      })),
    });
  }, [navigation, storedIndex]);

  return null;
}

/** Each step is its own stack entry, so Android's Back button and the iOS back swipe work. */
export function OnboardingScreen({ route }: ScreenProps<'Onboarding'>) {
  const step = route.params && ONBOARDING_STEPS[route.params.stepIndex];
  const Content = step ? STEP_COMPONENTS[step] : StoredStepRedirect;
  return <Content />;
}
