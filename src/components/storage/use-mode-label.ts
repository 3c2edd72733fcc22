import { useTranslation } from 'react-i18next';
import { useDependencies } from '@/hooks/contexts';
import type { StorageMode } from '@/lib/storage/snapshot-status';

/** Returns a function that names a mode, with this platform's cloud provider. */
export function useModeLabel(): (mode: StorageMode) => string {
  const { t } = useTranslation();
  const { provider } = useDependencies().cloudBackup;
  return mode => t(`storage.mode.${mode}`, { provider: t(`storage.provider.${provider}`) });
}
