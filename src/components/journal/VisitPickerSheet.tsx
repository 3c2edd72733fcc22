import Circle from 'lucide-react-native/icons/circle';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet, type SheetProps } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { useFormatter } from '@/hooks/contexts';
import { useVisitsInRange } from '@/hooks/use-journal';
import { getDayOfSpan } from '@/lib/journal/day-range';
import { describeVisitBlock, getVisitName } from '@/lib/journal/describe-visit-block';
import type { TravelogueContent } from '@/lib/journal/types';
import type { DayKey } from '@/lib/time/days';
import type { TimelineVisit } from '@/lib/timeline/types';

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
    <Sheet isTall isOpen={isOpen} onClose={onClose} title={t('journal.add.visit')}>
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
      {availableIds.length > 0 && addButton}
    </Sheet>
  );
}

interface DayVisitsProps {
  day: DayKey;
  visits: TimelineVisit[];
  /** The visits that the travelogue does not have yet. */
  availableIds: string[];
  selectedIds: string[];
  onSelect: (visitIds: string[], isSelected: boolean) => void;
}

function DayVisits({
  day,
  visits,
  availableIds,
  selectedIds,
  onSelect,
}: DayVisitsProps): ReactElement {
  const { t } = useTranslation();
  const colors = useThemeColors();
  const formatter = useFormatter();
  const date = formatter.formatDay(day, 'weekdayDayMonth');
  const dayIds = visits.map(visit => visit.id).filter(id => availableIds.includes(id));
  const isDaySelected = dayIds.every(id => selectedIds.includes(id));
  const action = t(isDaySelected ? 'journal.visits.clearDay' : 'journal.visits.selectDay');

  function renderRow(visit: TimelineVisit): ReactElement {
    const time = formatter.formatTime(visit.start, visit.startOffsetMin);
    const isSelected = selectedIds.includes(visit.id);
    const row = {
      title: getVisitName(visit, t),
      subtitle: describeVisitBlock(visit, time, formatter),
      leading: <Avatar symbol={visit.activity.symbol} color={visit.activity.color} size={36} />,
    };
    return dayIds.includes(visit.id) ? (
      <ListRow
        key={visit.id}
        {...row}
        isSelected={isSelected}
        trailing={
          !isSelected && <Circle size={20} color={colors.mutedForeground} strokeWidth={1.5} />
        }
        onPress={() => onSelect([visit.id], !isSelected)}
      />
    ) : (
      <ListRow key={visit.id} {...row} value={t('journal.visits.added')} />
    );
  }

  return (
    <View>
      <View className="min-h-11 flex-row items-center pl-1">
        <Text role="heading" variant="label" className="flex-1">
          {date}
        </Text>
        {dayIds.length > 0 && (
          <Button
            variant="link"
            haptic="selection"
            label={action}
            aria-label={`${action}, ${date}`}
            className="px-2"
            onPress={() => onSelect(dayIds, !isDaySelected)}
          />
        )}
      </View>
      <ListGroup>{visits.map(renderRow)}</ListGroup>
    </View>
  );
}
