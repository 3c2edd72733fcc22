import Ellipsis from 'lucide-react-native/icons/ellipsis';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/contexts';
import { formatDayRange } from '@/lib/journal/day-range';
import type { TravelogueSummary } from '@/lib/journal/types';
import { Cover } from './Cover';

interface TravelogueCardProps {
  travelogue: TravelogueSummary;
  onOpen: () => void;
  onShowOptions: () => void;
}

export function TravelogueCard({
  travelogue,
  onOpen,
  onShowOptions,
}: TravelogueCardProps): ReactElement {
  const { t } = useTranslation();
  const { title, placeCount, photoCount } = travelogue;
  const details = [
    formatDayRange(travelogue, useFormatter()),
    placeCount > 0 && t('common.placeCount', { count: placeCount }),
    photoCount > 0 && t('journal.photoCount', { count: photoCount }),
  ]
    .filter(Boolean)
    .join(' · ');
  return (
    <View className="px-4 pb-3">
      <Touchable
        aria-label={`${title}, ${details}`}
        className="min-h-[250px] justify-end gap-0.5 overflow-hidden rounded-[24px] p-4 pt-28 active:opacity-80"
        onPress={onOpen}
      >
        <Cover travelogue={travelogue} isShaded />
        <Text variant="title" numberOfLines={2} className="text-white">
          {title}
        </Text>
        <Text variant="secondary" className="font-medium text-white">
          {details}
        </Text>
      </Touchable>
      <IconButton
        variant="plain"
        icon={Ellipsis}
        color="white"
        label={t('journal.list.options', { title })}
        className="absolute right-[26px] top-2.5 bg-black/30"
        onPress={onShowOptions}
      />
    </View>
  );
}
