import { useTranslation } from 'react-i18next';
import { useShowToast } from '@/components/ui/Toast';
import { type AppliedEdit, useUndoEdit } from '@/hooks/use-editing';

/** Returns a function that reports an edit with an Undo button, which outlives the screen. */
export function useUndoToast(): (message: string, edit: AppliedEdit) => void {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { mutateAsync: undoEdit } = useUndoEdit();

  async function undo(edit: AppliedEdit): Promise<void> {
    // A failed write is reported by the mutation's own toast.
    const isUndone = await undoEdit(edit).catch(() => null);
    if (isUndone === false) showToast({ message: t('editing.undoFailed') });
  }

  return (message, edit) =>
    showToast({ message, action: { label: t('common.undo'), onPress: () => void undo(edit) } });
}
