import Calendar from 'lucide-react-native/icons/calendar';
import ImageIcon from 'lucide-react-native/icons/image';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { useFormatter } from '@/hooks/contexts';
import { formatDayRange } from '@/lib/journal/day-range';
import type { Travelogue } from '@/lib/journal/types';
import { MAXIMUM_TRAVELOGUE_TITLE_LENGTH } from '@/lib/labels/limits';
import { Cover } from './Cover';
import { InlineInput } from './InlineInput';

interface EditorHeaderProps {
  travelogue: Travelogue;
  onChangeTitle: (title: string) => void;
  onEditCover: () => void;
  onEditDates: () => void;
}

export function EditorHeader({
  travelogue,
  onChangeTitle,
  onEditCover,
  onEditDates,
}: EditorHeaderProps): ReactElement {
  const { t } = useTranslation();
  const dates = formatDayRange(travelogue, useFormatter());
  return (
    <View className="px-4 pb-2.5">
      <View className="aspect-[2/1] items-end justify-end overflow-hidden rounded-card p-2.5">
        <Cover travelogue={travelogue} />
        <Button
          variant="neutral"
          icon={ImageIcon}
          label={t('journal.cover.title')}
          className="px-3.5"
          onPress={onEditCover}
        />
      </View>
      <InlineInput
        label={t('journal.editor.title')}
        value={travelogue.title}
        placeholder={t('journal.editor.titlePlaceholder')}
        maxLength={MAXIMUM_TRAVELOGUE_TITLE_LENGTH}
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        className="mt-1 text-[24px] font-bold leading-[30px] tracking-[-0.4px]"
        onChangeText={onChangeTitle}
      />
      <Button
        variant="neutral"
        icon={Calendar}
        label={dates}
        aria-label={t('journal.dates.change', { dates })}
        className="max-w-full self-start px-3.5"
        onPress={onEditDates}
      />
    </View>
  );
}
