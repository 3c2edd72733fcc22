import { useNavigation, usePreventRemove } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import FileArchive from 'lucide-react-native/icons/file-archive';
import FileX from 'lucide-react-native/icons/file-x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { BundlePreviewView, BundleSummaryView } from '@/components/storage/BundleOutcome';
import { ScreenIntro } from '@/components/storage/ScreenIntro';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Screen } from '@/components/ui/Screen';
import { useThemeColors } from '@/components/ui/theme';
import { type BundleImport, useBundleImport } from '@/hooks/use-bundle-import';
import type { RootStackParams } from '@/lib/navigation/routes';
import { PALETTE } from '@/lib/theme/colors';

export function BundleImportScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'BundleImport'>): ReactElement {
  const { t } = useTranslation();
  const state = useBundleImport(route.params.path);
  // Leaving would remove the zip during the merge, and hide the result.
  usePreventRemove(state.status === 'merging', () => undefined);
  return (
    <Screen title={t('storage.import')}>
      <BundleImportContent state={state} />
    </Screen>
  );
}

function BundleImportContent({ state }: { state: BundleImport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const colors = useThemeColors();
  switch (state.status) {
    case 'reading':
      return (
        <>
          <ScreenIntro
            icon={FileArchive}
            color={PALETTE.indigo}
            title={t('storage.bundle.reading')}
            message={t('storage.bundle.readingMessage')}
          />
          <ProgressBar fraction={state.progress} label={t('storage.bundle.reading')} />
          <Button variant="plain" label={t('common.cancel')} onPress={() => navigation.goBack()} />
        </>
      );
    case 'preview':
      return <BundlePreviewView preview={state.preview} onConfirm={state.confirm} />;
    case 'merging':
      return (
        <>
          <ScreenIntro
            icon={FileArchive}
            color={PALETTE.indigo}
            title={t('storage.bundle.merging')}
            message={t('storage.bundle.mergingMessage')}
          />
          <ActivityIndicator size="large" color={colors.primary} aria-label={t('common.loading')} />
        </>
      );
    case 'done':
      return <BundleSummaryView summary={state.summary} />;
    case 'refused':
      return (
        <EmptyState
          artwork={<Avatar icon={FileX} color={PALETTE.orange} size={88} />}
          title={t(`storage.bundle.problems.${state.problem}.title`)}
          message={t('storage.bundle.refusedMessage', {
            cause: t(`storage.bundle.problems.${state.problem}.message`),
          })}
        >
          <Button
            variant="secondary"
            label={t('storage.bundle.chooseAnother')}
            onPress={() => navigation.goBack()}
          />
        </EmptyState>
      );
    case 'failed':
      return (
        <ErrorState
          title={t('storage.bundle.failedTitle')}
          message={t('storage.bundle.failedMessage')}
          onRetry={state.retry}
        />
      );
  }
}
