import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { useVisitsInRange } from '@/hooks/use-journal';
import { getDayOfSpan } from '@/lib/journal/day-range';
import type { TravelogueContent } from '@/lib/journal/types';
import { DayVisits } from './DayVisits';

const DAYS_PER_PAGE = 14;

interface VisitPickerSheetProps extends Pick<SheetProps, 'isOpen' | 'onClose'> {
  travelogue: TravelogueContent;
  /** Receives the ids in time order. */
  onAddVisits: (visitIds: string[]) => void;
  onEditDates: () => void;
}

export function VisitPickerSheet({
  isOpen,
  onClose,
  travelogue,
  onAddVisits,
  onEditDates,
}: VisitPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const query = useVisitsInRange(travelogue, isOpen);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const [dayCount, setDayCount] = useState(DAYS_PER_PAGE);
  const visits = query.data ?? [];
  const days = [...new Set(visits.map(visit => getDayOfSpan(visit, travelogue)))];
  const addedIds = new Set(travelogue.blocks.map(block => block.type === 'visit' && block.visitId));
  const availableIds = visits.map(visit => visit.id).filter(id => !addedIds.has(id));
  const chosenIds = availableIds.filter(id => selectedIds.includes(id));

  function addVisits(visitIds: string[]): void {
    setSelectedIds([]);
    onClose();
    onAddVisits(visitIds);
  }

  function selectVisits(visitIds: string[], isSelected: boolean): void {
    const otherIds = selectedIds.filter(id => !visitIds.includes(id));
    setSelectedIds(isSelected ? [...otherIds, ...visitIds] : otherIds);
  }

  const addButton = (
    <Button
      size="large"
      haptic="success"
      label={
        chosenIds.length > 0
          ? t('journal.visits.add', { count: chosenIds.length })
          : t('journal.editor.addAllVisits')
      }
      variant={chosenIds.length > 0 ? 'primary' : 'secondary'}
      className="px-3"
      onPress={() => addVisits(chosenIds.length > 0 ? chosenIds : availableIds)}
    />
  );
  return (
    <Sheet
      isTall
      isOpen={isOpen}
      onClose={onClose}
      title={t('journal.add.visit')}
      footer={availableIds.length > 0 && addButton}
    >
      <QueryState query={query} skeletonHeights={[180, 180]}>
        {() =>
          days
            .slice(0, dayCount)
            .map(day => (
              <DayVisits
                key={day}
                day={day}
                visits={visits.filter(visit => getDayOfSpan(visit, travelogue) === day)}
                availableIds={availableIds}
                selectedIds={chosenIds}
                onSelect={selectVisits}
              />
            ))
        }
      </QueryState>
      {days.length > dayCount && (
        <Button
          variant="link"
          label={t('journal.visits.moreDays')}
          onPress={() => setDayCount(dayCount + DAYS_PER_PAGE)}
        />
      )}
      {query.data?.length === 0 && (
        <EmptyState
          title={t('journal.visits.emptyTitle')}
          message={t('journal.visits.emptyMessage')}
        >
          <Button
            variant="secondary"
            label={t('journal.visits.changeDates')}
            onPress={onEditDates}
          />
        </EmptyState>
      )}
    </Sheet>
  );
}
