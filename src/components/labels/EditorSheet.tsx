import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Sheet } from '@/components/ui/Sheet';

export interface EditorState<Draft> {
  draft: Draft;
  changeDraft: (changes: Partial<Draft>) => void;
}

interface EditorSheetProps<Draft> {
  isOpen: boolean;
  title: string;
  initialDraft: Draft;
  onClose: () => void;
  children: (editor: EditorState<Draft>) => ReactNode;
}

/** A sheet that holds a form's draft, and asks before a dismissal discards changes to it. */
export function EditorSheet<Draft>(props: EditorSheetProps<Draft>): ReactElement {
  const { isOpen, title, initialDraft, onClose, children } = props;
  const { t } = useTranslation();
  const [editedDraft, setEditedDraft] = useState<Draft | null>(null);
  const [isConfirming, setIsConfirming] = useState(false);
  // A sheet that reopens while it is still closing must not show the previous draft.
  const [opening, setOpening] = useState({ isOpen, count: 0 });
  if (opening.isOpen !== isOpen) {
    setOpening({ isOpen, count: opening.count + 1 });
    setEditedDraft(null);
    setIsConfirming(false);
  }

  return (
    <>
      <Sheet
        isOpen={isOpen && !isConfirming}
        title={title}
        onClose={editedDraft === null ? onClose : () => setIsConfirming(true)}
      >
        <DraftProvider
          key={opening.count}
          initialDraft={editedDraft ?? initialDraft}
          onChange={setEditedDraft}
        >
          {children}
        </DraftProvider>
      </Sheet>
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming}
        title={t('common.discard.title')}
        message={t('common.discard.message')}
        confirmLabel={t('common.discard.confirm')}
        cancelLabel={t('common.discard.cancel')}
        onConfirm={onClose}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}

type DraftProviderProps<Draft> = Pick<EditorSheetProps<Draft>, 'initialDraft' | 'children'> & {
  onChange: (draft: Draft) => void;
};

/** Keeps the draft inside the portal, where a text field receives each change in the same render. */
function DraftProvider<Draft>(props: DraftProviderProps<Draft>): ReactNode {
  const [draft, setDraft] = useState(props.initialDraft);
  return props.children({
    draft,
    changeDraft(changes) {
      setDraft({ ...draft, ...changes });
      props.onChange({ ...draft, ...changes });
    },
  });
}
