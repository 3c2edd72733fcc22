import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useSetStorageMode } from '@/hooks/use-storage';
import type { SnapshotStatus, StorageMode } from '@/lib/storage/snapshot-status';
import { StorageModePicker } from './StorageModePicker';
import { StorageNotices } from './StorageNotices';

/** The choice of mode with its notices. Removing an existing snapshot needs confirmation. */
export function StorageModeSection({ status }: { status: SnapshotStatus }): ReactElement {
  const { t } = useTranslation();
  const setMode = useSetStorageMode();
  const [isConfirming, setIsConfirming] = useState(false);

  function selectMode(mode: StorageMode): void {
    if (mode === 'local' && status.latest !== null) setIsConfirming(true);
    else setMode.mutate(mode);
  }

  return (
    <>
      <StorageModePicker selected={status.mode} onSelect={selectMode} />
      <StorageNotices status={status} />
      <ConfirmSheet
        isOpen={isConfirming}
        title={t('storage.leaveCloud.title')}
        message={t('storage.leaveCloud.message')}
        confirmLabel={t('storage.leaveCloud.confirm')}
        isDestructive
        isBusy={setMode.isPending}
        onConfirm={() => setMode.mutate('local', { onSettled: () => setIsConfirming(false) })}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
