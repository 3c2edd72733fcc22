import History from 'lucide-react-native/icons/history';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  OnboardingEmblem,
  OnboardingPage,
  type OnboardingStepProps,
} from '@/components/onboarding/OnboardingPage';
import { Button } from '@/components/ui/Button';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { useSnapshotStatus, useStoredContents } from '@/hooks/use-storage';
import { StorageModeSection } from './StorageModeSection';

export function StorageStep({ onContinue }: OnboardingStepProps): ReactElement {
  const { t } = useTranslation();
  const statusQuery = useSnapshotStatus();
  // Recording starts after onboarding, so any visit came from a snapshot.
  const restoredCount = useStoredContents().data?.visitCount ?? 0;
  const isRestored = restoredCount > 0;
  return (
    <OnboardingPage
      artwork={<OnboardingEmblem icon={isRestored ? History : ShieldCheck} />}
      title={t(isRestored ? 'storage.step.restoredTitle' : 'storage.step.title')}
      footer={<Button size="large" label={t('common.continue')} onPress={onContinue} />}
    >
      {isRestored && (
        <Text tone="muted" className="-mt-3 text-center">
          {t('storage.step.restoredMessage', { count: restoredCount })}
        </Text>
      )}
      <QueryState query={statusQuery} skeletonHeights={[108, 108]}>
        {status => <StorageModeSection status={status} />}
      </QueryState>
      <Text variant="secondary" tone="muted" className="text-center">
        {t('storage.step.note')}
      </Text>
    </OnboardingPage>
  );
}
