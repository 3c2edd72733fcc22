import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { LocationStep } from '@/components/onboarding/LocationStep';
import { PermissionsStep } from '@/components/onboarding/PermissionsStep';
import { WelcomeStep } from '@/components/onboarding/WelcomeStep';
import { StorageStep } from '@/components/storage/StorageStep';
import { mergeClasses } from '@/components/ui/theme';
import { useAndroidBackButton } from '@/components/ui/use-android-back-button';
import { useSetOnboarded } from '@/hooks/use-onboarding';

const STEPS = [WelcomeStep, LocationStep, PermissionsStep, StorageStep];

export function OnboardingScreen(): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const setOnboarded = useSetOnboarded();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex] ?? WelcomeStep;
  useAndroidBackButton(stepIndex > 0, () => setStepIndex(stepIndex - 1));

  function continueOnboarding(): void {
    if (stepIndex + 1 < STEPS.length) setStepIndex(stepIndex + 1);
    else setOnboarded.mutate(true);
  }

  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: insets.top, paddingBottom: insets.bottom + 12 }}
    >
      <View
        accessible
        role="progressbar"
        aria-label={t('onboarding.progress', { step: stepIndex + 1, stepCount: STEPS.length })}
        className="flex-row justify-center gap-1.5 py-4"
      >
        {STEPS.map((_, index) => (
          <View
            key={index}
            className={mergeClasses(
              'h-1.5 rounded-full',
              index === stepIndex ? 'w-6 bg-primary' : 'w-1.5 bg-muted-foreground/30',
            )}
          />
        ))}
      </View>
      <Step onContinue={continueOnboarding} />
    </View>
  );
}
