import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { updateTravelogue } from '@/db/repositories/travelogues';
import type { TextEdits } from '@/lib/journal/types';
import { saveTextEdits } from '@/services/journal/edit-travelogue';
import { useDependencies, useServices } from './contexts';

const NO_EDITS: TextEdits = { blockTexts: {} };

export interface TravelogueText {
  edits: TextEdits;
  hasSaveFailed: boolean;
  setTitle(title: string): void;
  setBlockText(blockId: string, text: string): void;
  /** Stores `edits` again and refreshes every query. */
  saveNow(onSaved?: () => void): void;
}

/**
 * Holds what the user types and stores it after every keystroke. Those commits are silent, so
 * typing refreshes no query. Each one writes all of `edits`, and so repairs an earlier failure.
 */
export function useTravelogueText(travelogueId: string): TravelogueText {
  const { t } = useTranslation();
  const { database } = useServices();
  const { clock } = useDependencies();
  const [edits, setEdits] = useState(NO_EDITS);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);
  const { mutate: saveEdits } = useMutation({
    mutationFn: (input: { edits: TextEdits; isSilent: boolean }) =>
      database.runTransaction(
        async transaction => {
          await saveTextEdits(transaction, travelogueId, input.edits, t('journal.untitled'));
          await updateTravelogue(transaction, travelogueId, { updatedAt: clock.getTime() });
        },
        { isSilent: input.isSilent },
      ),
    onSettled: (_result, error) => setHasSaveFailed(error !== null),
    meta: { errorMessageKey: null },
  });

  useEffect(() => {
    if (edits !== NO_EDITS) saveEdits({ edits, isSilent: true });
  }, [edits, saveEdits]);

  return {
    edits,
    hasSaveFailed,
    setTitle: title => setEdits(current => ({ ...current, title })),
    setBlockText: (blockId, text) =>
      setEdits(current => ({ ...current, blockTexts: { ...current.blockTexts, [blockId]: text } })),
    saveNow(onSaved) {
      if (edits === NO_EDITS) onSaved?.();
      else saveEdits({ edits, isSilent: false }, { onSuccess: onSaved });
    },
  };
}
