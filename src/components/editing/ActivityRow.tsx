import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import type { ActivityLabel } from '@/lib/timeline/types';

export function ActivityRow({
  activity,
  onPress,
}: {
  activity: ActivityLabel;
  onPress: () => void;
}): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <Touchable
      aria-label={`${t('editing.activity')}, ${activity.name}`}
      className="min-h-[52px] flex-row items-center gap-2 px-3.5 py-2 active:bg-muted active:opacity-100"
      onPress={onPress}
    >
      <Text>{t('editing.activity')}</Text>
      <Text
        numberOfLines={2}
        className="flex-1 text-right"
      >{`${activity.symbol} ${activity.name}`}</Text>
      <ChevronRight size={18} color={colors.mutedForeground} />
    </Touchable>
  );
}
