import { PortalHost } from '@rn-primitives/portal';
import { type ReactElement, useEffect } from 'react';
import { FormatterProvider } from '@/components/app/FormatterProvider';
import { ServicesContext, useDependencies } from '@/hooks/contexts';
import { useIsOnboarded } from '@/hooks/use-onboarding';
import type { Startup } from '@/hooks/use-startup';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';
import { StartupErrorScreen } from '@/screens/startup/StartupErrorScreen';
import { RootNavigator } from './RootNavigator';

/** Keeps the splash up until it can show an error, onboarding or the app. */
export function AppGate({ startup }: { startup: Startup }): ReactElement | null {
  const { shell } = useDependencies();
  const onboarding = useIsOnboarded();
  const isLoading = startup.status === 'loading' || onboarding.isPending;
  useEffect(() => {
    if (!isLoading) shell.hideSplash();
  }, [isLoading, shell]);

  if (isLoading) return null;
  if (startup.status === 'failed') {
    return <StartupErrorScreen isNewerVersion={startup.isNewerVersion} onRetry={startup.retry} />;
  }
  if (onboarding.data === undefined)
    return <StartupErrorScreen isNewerVersion={false} onRetry={onboarding.refetch} />;
  return (
    <ServicesContext value={startup.services}>
      <FormatterProvider>
        {onboarding.data ? (
          <RootNavigator />
        ) : (
          <>
            <OnboardingScreen />
            <PortalHost />
          </>
        )}
      </FormatterProvider>
    </ServicesContext>
  );
}
