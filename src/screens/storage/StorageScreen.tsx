import { useNavigation } from '@react-navigation/native';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SnapshotGroup } from '@/components/storage/SnapshotGroup';
import { StorageModeSection } from '@/components/storage/StorageModeSection';
import { ListGroup } from '@/components/ui/ListGroup';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useSnapshotStatus } from '@/hooks/use-storage';
import { PALETTE } from '@/lib/theme/colors';

export function StorageScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('storage.title')}>
      <QueryState query={useSnapshotStatus()} skeletonHeights={[92, 92, 120]}>
        {status => (
          <>
            <StorageModeSection status={status} />
            {status.mode === 'cloud' && <SnapshotGroup status={status} />}
            <ListGroup
              title={t('storage.fullCopy.title')}
              footer={t(`storage.fullCopy.${status.mode}Footer`)}
            >
              <ListRow
                title={t('storage.fullCopy.action')}
                leading={<IconTile icon={Upload} color={PALETTE.green} />}
                onPress={() => navigation.navigate('Export')}
              />
            </ListGroup>
          </>
        )}
      </QueryState>
    </Screen>
  );
}
