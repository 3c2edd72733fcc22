import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { useDiscardPrompt } from '@/hooks/use-discard-prompt';

/** Asks before the screen that renders it is left with unsaved changes. */
export function DiscardSheet({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }): ReactElement {
  const { t } = useTranslation();
  const prompt = useDiscardPrompt(hasUnsavedChanges);
  return (
    <ConfirmSheet
      isDestructive
      isOpen={prompt.isOpen}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={prompt.discard}
      onCancel={prompt.keepEditing}
    />
  );
}
