import Check from 'lucide-react-native/icons/check';
import ImageIcon from 'lucide-react-native/icons/image';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CalendarSyncRow } from '@/components/calendar/CalendarSyncRow';
import { HealthSyncRow } from '@/components/health/HealthSyncRow';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { useThemeColors } from '@/components/ui/theme';
import { PALETTE } from '@/lib/theme/colors';
import { OnboardingEmblem, OnboardingPage, type OnboardingStepProps } from './OnboardingPage';

export function PermissionsStep({ onContinue }: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <OnboardingPage
      artwork={<OnboardingEmblem icon={Sparkles} />}
      title={t('onboarding.permissions.title')}
      footer={<Button size="large" label={t('common.continue')} onPress={onContinue} />}
    >
      <ListGroup footer={t('onboarding.permissions.footer')}>
        <HealthSyncRow />
        <CalendarSyncRow description={t('onboarding.permissions.calendarMessage')} />
        <ListRow
          title={t('onboarding.permissions.photosTitle')}
          subtitle={t('onboarding.permissions.photosMessage')}
          leading={<IconTile icon={ImageIcon} color={PALETTE.blue} />}
          trailing={<Check size={20} color={colors.primary} strokeWidth={2.5} />}
        />
      </ListGroup>
    </OnboardingPage>
  );
}
