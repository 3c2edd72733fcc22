import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SheetProps } from '@/components/ui/Sheet';
import { useCreateTravelogue } from '@/hooks/use-journal';
import { useNow } from '@/hooks/use-now';
import { DatesSheet } from './DatesSheet';

/** Asks for the days of a new travelogue, creates it and opens the editor. */
export function NewTravelogueSheet({
  isOpen,
  onClose,
}: Pick<SheetProps, 'isOpen' | 'onClose'>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { today } = useNow();
  const creation = useCreateTravelogue();
  const openEditor = (travelogueId: string): void => {
    onClose();
    navigation.navigate('TravelogueEditor', { travelogueId });
  };
  return (
    <DatesSheet
      isOpen={isOpen}
      title={t('journal.list.new')}
      initialRange={{ from: today, to: today }}
      confirmLabel={t('journal.list.start')}
      isBusy={creation.isPending}
      onConfirm={range =>
        creation.mutate({ ...range, title: t('journal.untitled') }, { onSuccess: openEditor })
      }
      onClose={onClose}
    />
  );
}
