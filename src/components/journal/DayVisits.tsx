import Circle from 'lucide-react-native/icons/circle';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { useFormatter } from '@/hooks/contexts';
import { describeVisitBlock, getVisitName } from '@/lib/journal/describe-visit-block';
import type { DayKey } from '@/lib/time/days';
import { getStartDay } from '@/lib/timeline/start-day';
import type { TimelineVisit } from '@/lib/timeline/types';

interface DayVisitsProps {
  day: DayKey;
  visits: TimelineVisit[];
  /** The visits that the travelogue does not have yet. */
  availableIds: string[];
  selectedIds: string[];
  onSelect: (visitIds: string[], isSelected: boolean) => void;
}

/** One day of the visit picker. */
export function DayVisits({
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
    const startDay = getStartDay(visit);
    const arrival =
      startDay === day ? time : `${formatter.formatDay(startDay, 'dayMonthShort')}, ${time}`;
    const isSelected = selectedIds.includes(visit.id);
    const row = {
      title: getVisitName(visit, t),
      subtitle: describeVisitBlock(visit, arrival, formatter),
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
