import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { type Action, Banner } from '@/components/ui/Banner';
import type { CloudProblem } from '@/lib/storage/snapshot-status';

interface CloudProblemBannerProps {
  problem: CloudProblem;
  action?: Action;
}

export function CloudProblemBanner({ problem, action }: CloudProblemBannerProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Banner
      icon={CloudOff}
      title={t('storage.problem.title')}
      message={t(`storage.problem.${problem}`)}
      action={action}
    />
  );
}
