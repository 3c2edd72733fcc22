import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSnapshotStatus } from '@/hooks/use-storage';
import { CloudProblemBanner } from './CloudProblemBanner';

/** Shown while cloud mode is chosen but unavailable. */
export function CloudFallbackBanner(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const problem = useSnapshotStatus().data?.problem;
  if (!problem) return null;
  return (
    <CloudProblemBanner
      problem={problem}
      action={{ label: t('storage.problem.action'), onPress: () => navigation.navigate('Storage') }}
    />
  );
}
