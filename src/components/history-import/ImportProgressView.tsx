import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CircularProgress } from 'react-native-circular-progress';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import type { ImportProgress } from '@/lib/history-import/summary';
import { FileCard } from './FileCard';
import { ImportHeading } from './ImportHeading';

interface ImportProgressViewProps {
  fileName: string;
  progress: ImportProgress;
  onCancel: () => void;
}

export function ImportProgressView({
  fileName,
  progress: { stage, percent },
  onCancel,
}: ImportProgressViewProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const ring = (
    <View
      accessible
      role="progressbar"
      aria-label={t('historyImport.progress.label')}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="mt-8 items-center justify-center"
    >
      <CircularProgress
        size={160}
        width={12}
        rotation={0}
        lineCap="round"
        fill={percent}
        tintColor={colors.primary}
        backgroundColor={colors.accent}
      />
      <Text variant="display" isTabular maxFontSizeMultiplier={1.3} className="absolute">
        {t('historyImport.progress.percent', { percent })}
      </Text>
    </View>
  );
  return (
    <>
      <ImportHeading
        artwork={ring}
        title={t(`historyImport.progress.${stage}`)}
        message={t('historyImport.progress.message')}
      />
      <FileCard fileName={fileName} note={t('historyImport.progress.private')} />
      <Button size="large" variant="neutral" label={t('common.cancel')} onPress={onCancel} />
    </>
  );
}
