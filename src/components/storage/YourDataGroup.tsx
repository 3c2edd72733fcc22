import { useNavigation } from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/ui/Card';
import { ListGroup } from '@/components/ui/ListGroup';
import { IconTile, ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSnapshotStatus } from '@/hooks/use-storage';
import { PALETTE } from '@/lib/theme/colors';
import { useModeLabel } from './use-mode-label';

export function YourDataGroup(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const getModeLabel = useModeLabel();
  const status = useSnapshotStatus().data;
  return (
    <>
      <ListGroup title={t('storage.yourData')}>
        <ListRow
          title={t('storage.title')}
          value={
            status && (status.problem ? t('storage.mode.unavailable') : getModeLabel(status.mode))
          }
          leading={<IconTile icon={Cloud} color={PALETTE.teal} />}
          onPress={() => navigation.navigate('Storage')}
        />
        <ListRow
          title={t('storage.export.title')}
          leading={<IconTile icon={Upload} color={PALETTE.green} />}
          onPress={() => navigation.navigate('Export')}
        />
        <ListRow
          title={t('storage.import')}
          leading={<IconTile icon={Download} color={PALETTE.indigo} />}
          onPress={() => navigation.navigate('Import')}
        />
      </ListGroup>
      <Card>
        <Touchable
          aria-label={t('storage.deleteAll.title')}
          className="min-h-[52px] items-center justify-center px-3.5 py-2"
          onPress={() => navigation.navigate('DeleteAllData')}
        >
          <Text variant="label" tone="destructive">
            {t('storage.deleteAll.title')}
          </Text>
        </Touchable>
      </Card>
    </>
  );
}
