import FileText from 'lucide-react-native/icons/file-text';
import ImageIcon from 'lucide-react-native/icons/image';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';
import type { StorySharing } from '@/hooks/use-story';

interface ShareBarProps {
  sharing: StorySharing;
  isTooTall: boolean;
  /** False until the preview has been laid out and its photos have loaded. */
  isImageReady: boolean;
  onShareImage: () => void;
}

export function ShareBar({
  sharing,
  isTooTall,
  isImageReady,
  onShareImage,
}: ShareBarProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { progress } = sharing;
  const hint = t(isTooTall ? 'journal.preview.tooTall' : 'journal.preview.privacy');
  return (
    <View
      className="gap-2.5 border-t border-border px-4 pt-2.5"
      style={{ paddingBottom: Math.max(insets.bottom, 14) }}
    >
      {progress?.format === 'pdf' && (
        <ProgressBar
          fraction={progress.fraction}
          label={t('journal.preview.preparing.pdf')}
          className="absolute inset-x-0 -top-px h-[3px] rounded-none bg-accent"
        />
      )}
      {sharing.hasFailed ? (
        <Banner
          icon={TriangleAlert}
          title={t('journal.preview.failedTitle')}
          message={t('journal.preview.failedMessage')}
        />
      ) : (
        <Text aria-live="polite" variant="secondary" tone="muted" className="text-center">
          {progress ? t(`journal.preview.preparing.${progress.format}`) : hint}
        </Text>
      )}
      <View className="flex-row gap-2.5">
        {!isTooTall && (
          <Button
            icon={ImageIcon}
            label={t('journal.preview.image')}
            disabled={!isImageReady || sharing.isBusy}
            isBusy={progress?.format === 'image'}
            className="min-h-[52px] flex-1 px-2"
            onPress={onShareImage}
          />
        )}
        <Button
          variant={isTooTall ? 'primary' : 'secondary'}
          icon={FileText}
          label={t('journal.preview.pdf')}
          disabled={sharing.isBusy}
          isBusy={progress?.format === 'pdf'}
          className="min-h-[52px] flex-1 px-2"
          onPress={() => sharing.shareStory({ format: 'pdf' })}
        />
      </View>
    </View>
  );
}
