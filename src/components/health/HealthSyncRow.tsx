import Heart from 'lucide-react-native/icons/heart';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { useShowToast } from '@/components/ui/Toast';
import { Toggle } from '@/components/ui/Toggle';
import { useDependencies } from '@/hooks/contexts';
import { useConnectHealth, useReadableMetrics } from '@/hooks/use-health';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { PALETTE } from '@/lib/theme/colors';

/** The health sync switch. It reads as off while the system permission is missing. */
export function HealthSyncRow(): ReactElement {
  const { t } = useTranslation();
  const { healthSource } = useDependencies();
  const showToast = useShowToast();
  const connect = useConnectHealth();
  const updateSettings = useUpdateSettings();
  const isSyncOn = useSettings().data?.healthSync ?? false;
  const hasNoPermission = useReadableMetrics()?.length === 0;
  const provider = t(`health.provider.${healthSource.provider}`);

  function connectHealth(): void {
    connect.mutate(undefined, {
      onSuccess(connection) {
        if (connection === 'connected') return;
        const action = {
          label: t('common.openSettings'),
          onPress: () => healthSource.openPermissionSettings(),
        };
        showToast({
          message: t(`health.sync.${connection}`, { provider }),
          action: connection === 'denied' ? action : undefined,
        });
      },
    });
  }

  return (
    <ListRow
      title={t('health.sync.title')}
      subtitle={t(isSyncOn && hasNoPermission ? 'health.sync.revoked' : 'health.sync.subtitle', {
        provider,
      })}
      leading={<IconTile icon={Heart} color={PALETTE.pink} />}
      trailing={
        <Toggle
          label={t('health.sync.title')}
          isOn={isSyncOn && !hasNoPermission}
          disabled={connect.isPending}
          onChange={isOn => (isOn ? connectHealth() : updateSettings.mutate({ healthSync: false }))}
        />
      }
    />
  );
}
