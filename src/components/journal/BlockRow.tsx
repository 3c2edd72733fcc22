import GripVertical from 'lucide-react-native/icons/grip-vertical';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { IconButton } from '@/components/ui/IconButton';
import { useThemeColors, useUiPlatform } from '@/components/ui/theme';
import type { Block } from '@/lib/journal/types';
import { InlineInput } from './InlineInput';
import { Photo } from './Photo';
import { VisitBlockCard } from './VisitCard';

const DRAG_DELAY_MS = 220;
/** A photo and its caption must fit one page of the PDF together. */
const MAXIMUM_CAPTION_LENGTH = 300;

interface BlockContentProps {
  block: Block;
  /** Gives a text block the keyboard when it appears. */
  autoFocus: boolean;
  onChangeText: (blockId: string, text: string) => void;
  onBlur: (blockId: string) => void;
}

interface BlockRowProps extends BlockContentProps {
  index: number;
  onShowOptions: (blockId: string) => void;
}

/** A block with its handle: a tap on the handle opens the options, and a long press drags. */
export const BlockRow = memo(function BlockRow({
  index,
  onShowOptions,
  ...content
}: BlockRowProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const { playHaptic } = useUiPlatform();
  const startDrag = useReorderableDrag();
  const { id, type } = content.block;
  return (
    <View className="flex-row items-center bg-background py-[5px] pl-4">
      <View className="flex-1">
        <BlockContent {...content} />
      </View>
      <IconButton
        variant="plain"
        icon={GripVertical}
        color={colors.mutedForeground}
        label={t('journal.block.options', { number: index + 1, type: t(`journal.block.${type}`) })}
        delayLongPress={DRAG_DELAY_MS}
        onLongPress={() => {
          playHaptic('selection');
          startDrag();
        }}
        onPress={() => onShowOptions(id)}
      />
    </View>
  );
});

function BlockContent({ block, autoFocus, onChangeText, onBlur }: BlockContentProps): ReactElement {
  const { t } = useTranslation();
  switch (block.type) {
    case 'text':
      return (
        <InlineInput
          label={t('journal.editor.text')}
          placeholder={t('journal.editor.textPlaceholder')}
          value={block.text}
          autoFocus={autoFocus}
          className="text-[16px] leading-[24px]"
          onChangeText={text => onChangeText(block.id, text)}
          onBlur={() => onBlur(block.id)}
        />
      );
    case 'photo':
      return (
        <>
          <Photo block={block} />
          <InlineInput
            label={t('journal.editor.caption')}
            placeholder={t('journal.editor.captionPlaceholder')}
            value={block.text}
            maxLength={MAXIMUM_CAPTION_LENGTH}
            returnKeyType="done"
            submitBehavior="blurAndSubmit"
            className="-mb-2 px-1 text-[13px] leading-[18px]"
            onChangeText={text => onChangeText(block.id, text)}
          />
        </>
      );
    case 'visit':
      return <VisitBlockCard visit={block.visit} />;
  }
}
