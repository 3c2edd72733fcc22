import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import type { Queryable } from '@/db/database';
import {
  appendBlocks,
  deleteBlock,
  deleteEmptyTextBlocks,
  moveBlock,
} from '@/db/repositories/travelogue-blocks';
import { updateTravelogue } from '@/db/repositories/travelogues';
import { createId } from '@/lib/create-id';
import type { Block, DayRange, TravelogueContent } from '@/lib/journal/types';
import { addVisitBlocks, restoreBlock } from '@/services/journal/edit-travelogue';
import { useDependencies, useServices } from './contexts';
import { getTravelogueQueryKey } from './use-journal';

export interface TravelogueEditor {
  setDates(range: DayRange): void;
  setCover(coverUri: string | null, onSaved?: () => void): void;
  /** Returns the new block's id. */
  addText(): string;
  addVisits(visitIds: string[]): void;
  moveBlock(block: Block, toIndex: number): void;
  removeBlock(block: Block, onRemoved: () => void): void;
  restoreBlock(block: Block, index: number): void;
}

/** The changes other than typing. Each is stored at once; a failure is shown as a toast. */
export function useTravelogueEditor(travelogueId: string): TravelogueEditor {
  const { database, journal } = useServices();
  const { clock } = useDependencies();
  const queryClient = useQueryClient();
  const { mutate: applyEdit } = useMutation({
    mutationFn: (write: (transaction: Queryable) => Promise<void>) =>
      database.runTransaction(async transaction => {
        await write(transaction);
        await updateTravelogue(transaction, travelogueId, { updatedAt: clock.getTime() });
      }),
    // Reverts an optimistic move.
    onError: () => queryClient.invalidateQueries({ queryKey: getTravelogueQueryKey(travelogueId) }),
  });

  useEffect(
    () => () => {
      // This commit also tells the other screens about the typed text, which was saved silently.
      // If it fails, the empty blocks merely stay.
      database
        .runTransaction(transaction => deleteEmptyTextBlocks(transaction, travelogueId))
        .catch(() => undefined);
    },
    [database, travelogueId],
  );

  return {
    setDates: ({ from, to }) =>
      applyEdit(transaction => updateTravelogue(transaction, travelogueId, { from, to })),
    setCover(coverUri, onSuccess) {
      journal.scheduleCleanUp();
      applyEdit(transaction => updateTravelogue(transaction, travelogueId, { coverUri }), {
        onSuccess,
      });
    },
    addText() {
      const block = { id: createId(), type: 'text', text: '' } as const;
      applyEdit(transaction => appendBlocks(transaction, travelogueId, [block]));
      return block.id;
    },
    addVisits: visitIds =>
      applyEdit(transaction => addVisitBlocks(transaction, travelogueId, visitIds)),
    moveBlock(block, toIndex) {
      // A dropped block must not jump back while its new position is being stored.
      queryClient.setQueryData<TravelogueContent>(getTravelogueQueryKey(travelogueId), content => {
        if (content === undefined) return undefined;
        const blocks = content.blocks.filter(({ id }) => id !== block.id);
        blocks.splice(toIndex, 0, block);
        return { ...content, blocks };
      });
      applyEdit(transaction => moveBlock(transaction, travelogueId, block.id, toIndex));
    },
    removeBlock(block, onSuccess) {
      journal.scheduleCleanUp();
      applyEdit(transaction => deleteBlock(transaction, block.id), { onSuccess });
    },
    restoreBlock: (block, index) =>
      applyEdit(transaction => restoreBlock(transaction, travelogueId, block, index)),
  };
}
