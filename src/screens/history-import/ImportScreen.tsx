import FolderOpen from 'lucide-react-native/icons/folder-open';
import Undo2 from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ImportFailureView } from '@/components/history-import/ImportFailureView';
import { ImportGuide } from '@/components/history-import/ImportGuide';
import { ImportHeading } from '@/components/history-import/ImportHeading';
import { ImportProgressView } from '@/components/history-import/ImportProgressView';
import { ImportSummaryView } from '@/components/history-import/ImportSummaryView';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Illustration } from '@/components/ui/Illustration';
import { Screen } from '@/components/ui/Screen';
import { useDiscardPrompt } from '@/hooks/use-discard-prompt';
import { useHistoryImport } from '@/hooks/use-history-import';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const { state, isPicking, pickFile, cancel } = useHistoryImport();
  const leavePrompt = useDiscardPrompt(state.status === 'running');
  const pickButton = {
    size: 'large',
    isBusy: isPicking,
    onPress() {
      // The previous import may have finished while its prompt was open.
      leavePrompt.keepEditing();
      pickFile();
    },
  } as const;

  return (
    // The key scrolls each state to its top.
    <Screen key={state.status} title={t('historyImport.title')}>
      {state.status === 'cancelled' && (
        <Banner
          icon={Undo2}
          title={t('historyImport.cancelled')}
          message={t('historyImport.nothingChanged')}
        />
      )}
      {(state.status === 'idle' || state.status === 'cancelled') && (
        <>
          <ImportHeading
            artwork={<Illustration size={112} />}
            title={t('historyImport.intro.title')}
            message={t('historyImport.intro.message')}
          />
          <Button {...pickButton} icon={FolderOpen} label={t('historyImport.chooseFile')} />
          <ImportGuide />
        </>
      )}
      {state.status === 'running' && (
        <>
          <ImportProgressView
            fileName={state.fileName}
            progress={state.progress}
            onCancel={cancel}
          />
          <ConfirmSheet
            isOpen={leavePrompt.isOpen}
            isDestructive
            title={t('historyImport.leave.title')}
            message={t('historyImport.leave.message')}
            confirmLabel={t('historyImport.leave.confirm')}
            cancelLabel={t('historyImport.leave.cancel')}
            onConfirm={leavePrompt.discard}
            onCancel={leavePrompt.keepEditing}
          />
        </>
      )}
      {state.status === 'finished' && (
        <ImportSummaryView summary={state.summary}>
          <Button {...pickButton} variant="secondary" label={t('historyImport.importAnother')} />
        </ImportSummaryView>
      )}
      {state.status === 'failed' && (
        <>
          <ImportFailureView fileName={state.fileName} failure={state.failure} />
          <Button {...pickButton} icon={FolderOpen} label={t('historyImport.chooseAnother')} />
          <ImportGuide />
        </>
      )}
    </Screen>
  );
}
