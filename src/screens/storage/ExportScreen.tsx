import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ContentsSummary } from '@/components/storage/ContentsSummary';
import { ScreenIntro } from '@/components/storage/ScreenIntro';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useExport, useStoredContents } from '@/hooks/use-storage';
import type { DataContents } from '@/lib/storage/contents';
import { PALETTE } from '@/lib/theme/colors';

export function ExportScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen title={t('storage.export.title')}>
      <QueryState query={useStoredContents()} skeletonHeights={[210, 66, 158]}>
        {contents =>
          contents.isEmpty ? (
            <EmptyState
              title={t('storage.export.emptyTitle')}
              message={t('storage.export.emptyMessage')}
            >
              <Button
                variant="secondary"
                label={t('storage.export.emptyAction')}
                onPress={() => navigation.navigate('Import')}
              />
            </EmptyState>
          ) : (
            <ExportForm contents={contents} />
          )
        }
      </QueryState>
    </Screen>
  );
}

function ExportForm({ contents }: { contents: DataContents }): ReactElement {
  const { t } = useTranslation();
  const { exporting, progress } = useExport();
  return (
    <>
      <ScreenIntro
        icon={Upload}
        color={PALETTE.green}
        title={t('storage.export.heading')}
        message={t('storage.export.message')}
      />
      <ContentsSummary contents={contents} />
      {exporting.isError && (
        <Banner
          icon={TriangleAlert}
          title={t('storage.export.failedTitle')}
          message={t('storage.export.failedMessage')}
        />
      )}
      <Button
        size="large"
        className="mt-2"
        icon={Share}
        label={t(exporting.isPending ? 'storage.export.progress' : 'storage.export.action')}
        isBusy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
      {exporting.isPending && (
        <ProgressBar fraction={progress} label={t('storage.export.progress')} />
      )}
      <Text variant="secondary" tone="muted" className="px-2 text-center">
        {t('storage.export.warning')}
      </Text>
    </>
  );
}
