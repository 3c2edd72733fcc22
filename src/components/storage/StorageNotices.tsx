import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '@/components/ui/Banner';
import { useShareSnapshot } from '@/hooks/use-storage';
import type { SnapshotStatus } from '@/lib/storage/snapshot-status';
import { CloudProblemBanner } from './CloudProblemBanner';

export function StorageNotices({ status }: { status: SnapshotStatus }): ReactElement {
  const { t } = useTranslation();
  const shareSnapshot = useShareSnapshot();
  const { problem, rejectedPath } = status;
  return (
    <>
      {problem !== null && <CloudProblemBanner problem={problem} />}
      {rejectedPath !== null && (
        <Banner
          icon={TriangleAlert}
          title={t('storage.rejected.title')}
          message={t('storage.rejected.message')}
          action={{
            label: t('storage.rejected.action'),
            onPress: () => shareSnapshot.mutate(rejectedPath),
          }}
        />
      )}
    </>
  );
}
