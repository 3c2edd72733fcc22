import BookOpen from 'lucide-react-native/icons/book-open';
import Lock from 'lucide-react-native/icons/lock';
import Route from 'lucide-react-native/icons/route';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Illustration } from '@/components/ui/Illustration';
import { Text } from '@/components/ui/Text';
import { OnboardingPage, OnboardingPoint, type OnboardingStepProps } from './OnboardingPage';

export function WelcomeStep({ onContinue }: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  return (
    <OnboardingPage
      artwork={<Illustration size={200} />}
      title={t('onboarding.welcome.title')}
      footer={<Button size="large" label={t('common.continue')} onPress={onContinue} />}
    >
      <OnboardingPoint
        icon={Route}
        title={t('onboarding.welcome.automaticTitle')}
        message={t('onboarding.welcome.automaticMessage')}
      />
      <OnboardingPoint
        icon={Lock}
        title={t('onboarding.welcome.privateTitle')}
        message={t('onboarding.welcome.privateMessage')}
      />
      <OnboardingPoint
        icon={BookOpen}
        title={t('onboarding.welcome.shareTitle')}
        message={t('onboarding.welcome.shareMessage')}
      />
      <Text tone="muted" className="text-center text-[12px] leading-[17px]">
        {t('onboarding.welcome.disclosure')}
      </Text>
    </OnboardingPage>
  );
}
