import Merge from 'lucide-react-native/icons/merge';
import Scissors from 'lucide-react-native/icons/scissors';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { type AppliedEdit, useDeleteVisit } from '@/hooks/use-editing';
import type { VisitDetail } from '@/lib/editing/types';
import { MergeSheet } from './MergeSheet';
import { SplitSheet } from './SplitSheet';
import { Tile } from './Tile';
import { useUndoToast } from './use-undo-toast';

interface VisitActionsProps {
  detail: VisitDetail;
  /** Merge and split act on the stored visit, so they wait until the changes are saved. */
  hasChanges: boolean;
  onDone: () => void;
}

export function VisitActions({ detail, hasChanges, onDone }: VisitActionsProps): ReactElement {
  const { t } = useTranslation();
  const showUndoToast = useUndoToast();
  const deletion = useDeleteVisit(detail.visit.id);
  const [openSheet, setOpenSheet] = useState<'merge' | 'split' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  function finishEdit(kind: 'merge' | 'split' | 'delete', edit: AppliedEdit): void {
    closeSheet();
    showUndoToast(t(`editing.${kind}.done`), edit);
    onDone();
  }

  return (
    <>
      <View className="flex-row gap-2.5">
        <Tile
          icon={Merge}
          label={t('editing.merge.action')}
          disabled={hasChanges || (detail.previous === null && detail.next === null)}
          onPress={() => setOpenSheet('merge')}
        />
        <Tile
          icon={Scissors}
          label={t('editing.split.action')}
          disabled={hasChanges}
          onPress={() => setOpenSheet('split')}
        />
        <Tile
          isDestructive
          icon={Trash}
          label={t('common.delete')}
          disabled={!deletion.isIdle && !deletion.isError}
          onPress={() =>
            deletion.mutate(undefined, { onSuccess: edit => finishEdit('delete', edit) })
          }
        />
      </View>
      {hasChanges && (
        <Text variant="secondary" tone="muted" className="text-center">
          {t('editing.saveFirst')}
        </Text>
      )}
      <MergeSheet
        isOpen={openSheet === 'merge'}
        detail={detail}
        onMerged={edit => finishEdit('merge', edit)}
        onClose={closeSheet}
      />
      <SplitSheet
        isOpen={openSheet === 'split'}
        detail={detail}
        onSplit={edit => finishEdit('split', edit)}
        onClose={closeSheet}
      />
    </>
  );
}
