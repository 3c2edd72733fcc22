import ImageOff from 'lucide-react-native/icons/image-off';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { usePhotoUri } from '@/hooks/use-travelogue-photos';
import type { PhotoBlock } from '@/lib/journal/types';

/** A taller photo is cropped, so that it never fills the screen. */
const MINIMUM_ASPECT_RATIO = 3 / 4;

interface PhotoProps {
  block: PhotoBlock;
  onPhotoSettled?: (photoUri: string) => void;
}

/** A photo at the width of its parent, or a placeholder if its file is missing. */
export function Photo({ block, onPhotoSettled }: PhotoProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const uri = usePhotoUri(block.photoUri);
  const [isMissing, setIsMissing] = useState(false);

  if (isMissing) {
    return (
      <View className="items-center gap-2 rounded-card bg-muted px-4 py-10">
        <ImageOff size={28} color={colors.mutedForeground} strokeWidth={1.75} />
        <Text variant="secondary" tone="muted" className="text-center">
          {t('journal.photo.missing')}
        </Text>
      </View>
    );
  }
  return (
    <View
      className="overflow-hidden rounded-card bg-muted"
      style={{ aspectRatio: Math.max(MINIMUM_ASPECT_RATIO, block.photoAspectRatio) }}
    >
      <Image
        accessible
        aria-label={t('journal.block.photo')}
        source={{ uri }}
        resizeMode="cover"
        fadeDuration={0}
        style={StyleSheet.absoluteFill}
        onError={() => setIsMissing(true)}
        onLoadEnd={() => onPhotoSettled?.(block.photoUri)}
      />
    </View>
  );
}
