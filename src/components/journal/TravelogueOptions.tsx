import { useNavigation } from '@react-navigation/native';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { ListGroup } from '@/components/ui/ListGroup';
import { Sheet } from '@/components/ui/Sheet';
import { useDeleteTravelogue } from '@/hooks/use-journal';
import type { Travelogue } from '@/lib/journal/types';
import { ActionRow } from './ActionRow';

interface TravelogueOptionsProps {
  /** Null while the sheet is closed. */
  travelogue: Travelogue | null;
  onClose: () => void;
}

/** The sheet that shares a travelogue from the list, or deletes it after a confirmation. */
export function TravelogueOptions({ travelogue, onClose }: TravelogueOptionsProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const deletion = useDeleteTravelogue();
  const [travelogueToDelete, setTravelogueToDelete] = useState<Travelogue | null>(null);
  const closeConfirmation = (): void => setTravelogueToDelete(null);
  return (
    <>
      <Sheet isOpen={travelogue !== null} title={travelogue?.title} onClose={onClose}>
        {travelogue && (
          <ListGroup>
            <ActionRow
              icon={Share}
              title={t('journal.share')}
              onPress={() => {
                onClose();
                navigation.navigate('TravelogueShare', { travelogueId: travelogue.id });
              }}
            />
            <ActionRow
              isDestructive
              icon={Trash}
              title={t('journal.list.delete')}
              onPress={() => {
                onClose();
                setTravelogueToDelete(travelogue);
              }}
            />
          </ListGroup>
        )}
      </Sheet>
      <ConfirmSheet
        isDestructive
        isOpen={travelogueToDelete !== null}
        title={t('journal.list.deleteTitle', { title: travelogueToDelete?.title })}
        message={t('journal.list.deleteMessage')}
        confirmLabel={t('common.delete')}
        isBusy={deletion.isPending}
        onConfirm={() =>
          travelogueToDelete &&
          deletion.mutate(travelogueToDelete.id, { onSettled: closeConfirmation })
        }
        onCancel={closeConfirmation}
      />
    </>
  );
}
