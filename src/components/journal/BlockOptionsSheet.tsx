import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ImageIcon from 'lucide-react-native/icons/image';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useShowToast } from '@/components/ui/Toast';
import type { TravelogueEditor } from '@/hooks/use-travelogue-editor';
import type { Block } from '@/lib/journal/types';
import { ActionRow } from './ActionRow';

interface BlockOptionsSheetProps {
  blocks: Block[];
  /** Null while the sheet is closed. */
  blockId: string | null;
  editor: TravelogueEditor;
  onUseAsCover: (photoUri: string) => void;
  onClose: () => void;
}

export function BlockOptionsSheet({
  blocks,
  blockId,
  editor,
  onUseAsCover,
  onClose,
}: BlockOptionsSheetProps): ReactElement {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const index = blocks.findIndex(({ id }) => id === blockId);
  const block = blocks[index];
  const typeName = block && t(`journal.block.${block.type}`);

  function moveBlock(movedBlock: Block, toIndex: number): void {
    onClose();
    editor.moveBlock(movedBlock, toIndex);
    AccessibilityInfo.announceForAccessibility(t('journal.block.moved', { number: toIndex + 1 }));
  }

  function removeBlock(removedBlock: Block): void {
    onClose();
    editor.removeBlock(removedBlock, () =>
      showToast({
        message: t('journal.block.removed', { type: typeName }),
        action: {
          label: t('common.undo'),
          onPress: () => editor.restoreBlock(removedBlock, index),
        },
      }),
    );
  }

  return (
    <Sheet isOpen={block !== undefined} title={typeName} onClose={onClose}>
      {block && (
        <ListGroup footer={blocks.length > 1 ? t('journal.block.dragHint') : undefined}>
          {index > 0 && (
            <ActionRow
              icon={ArrowUp}
              title={t('journal.block.moveUp')}
              onPress={() => moveBlock(block, index - 1)}
            />
          )}
          {index < blocks.length - 1 && (
            <ActionRow
              icon={ArrowDown}
              title={t('journal.block.moveDown')}
              onPress={() => moveBlock(block, index + 1)}
            />
          )}
          {block.type === 'photo' && (
            <ActionRow
              icon={ImageIcon}
              title={t('journal.block.useAsCover')}
              onPress={() => {
                onClose();
                onUseAsCover(block.photoUri);
              }}
            />
          )}
          <ActionRow
            isDestructive
            icon={Trash}
            title={t('journal.block.remove')}
            onPress={() => removeBlock(block)}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
