import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { useDependencies, useFormatter } from '@/hooks/contexts';
import { usePrepareSnapshot, useStoredContents } from '@/hooks/use-storage';
import { BYTES_PER_MB } from '@/lib/storage/limits';
import type { SnapshotStatus } from '@/lib/storage/snapshot-status';
import { PALETTE } from '@/lib/theme/colors';
import { getDayInZone } from '@/lib/time/days';
import { getUtcOffsetMin } from '@/lib/time/time-zone';

const SMALLEST_SHOWN_MB = 0.1;

/** When the snapshot was prepared. Neither platform tells an app whether it was backed up. */
export function SnapshotGroup({ status }: { status: SnapshotStatus }): ReactElement {
  const { t } = useTranslation();
  const { provider } = useDependencies().cloudBackup;
  const prepareSnapshot = usePrepareSnapshot();
  const isEmpty = useStoredContents().data?.isEmpty ?? false;
  return (
    <ListGroup title={t('storage.snapshot.title')} footer={t(`storage.snapshot.${provider}Footer`)}>
      {status.latest === null ? (
        <ListRow
          title={t('storage.snapshot.none')}
          subtitle={isEmpty ? t('storage.snapshot.noneMessage') : undefined}
          leading={<IconTile icon={CloudUpload} color={PALETTE.grey} />}
        />
      ) : (
        <LatestSnapshotRow {...status.latest} />
      )}
      {!isEmpty && status.problem !== 'noAccount' && (
        <View className="p-1">
          <Button
            variant="link"
            label={t(
              status.isPreparing ? 'storage.snapshot.preparing' : 'storage.snapshot.prepareNow',
            )}
            isBusy={status.isPreparing}
            onPress={prepareSnapshot}
          />
        </View>
      )}
    </ListGroup>
  );
}

function LatestSnapshotRow({
  preparedAt,
  sizeBytes,
}: NonNullable<SnapshotStatus['latest']>): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const timeZone = useDependencies().clock.getTimeZone();
  const sizeMb = Math.max(sizeBytes / BYTES_PER_MB, SMALLEST_SHOWN_MB);
  return (
    <ListRow
      title={t('storage.snapshot.prepared', {
        day: formatter.formatDay(getDayInZone(preparedAt, timeZone), 'dayMonthYearShort'),
        time: formatter.formatTime(preparedAt, getUtcOffsetMin(timeZone, preparedAt)),
      })}
      subtitle={t('storage.megabytes', { value: formatter.formatNumber(sizeMb, 1) })}
      leading={<IconTile icon={CloudCheck} color={PALETTE.teal} />}
    />
  );
}
