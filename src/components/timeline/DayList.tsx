import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useEffect, useRef } from 'react';
import { View } from 'react-native';
import { useHubInset } from '@/components/hub/HubSwitcher';
import { ListCell } from '@/components/ui/ListCell';
import type { Now } from '@/hooks/use-now';
import type { DayKey } from '@/lib/time/days';
import { buildTimelineRows, type DayRecords } from '@/lib/timeline/build-rows';
import { summarizeDay } from '@/lib/timeline/summarize-day';
import type { TimelineRow } from '@/lib/timeline/types';
import { DayMenu } from './DayMenu';
import { DaySummaryCard } from './DaySummaryCard';
import { EmptyDay } from './EmptyDay';
import { GapRow } from './GapRow';
import { HomeOfferCard } from './HomeOfferCard';
import { OffsetChangeRow } from './OffsetChangeRow';
import { TimelineBanners } from './TimelineBanners';
import { MovingRow, TripRow } from './TripRow';
import { VisitRow } from './VisitRow';

/** Leaves room for the "Back to today" button above the switcher. */
const FLOATING_BUTTON_CLEARANCE = 56;

interface DayListProps extends Pick<Now, 'now' | 'today'> {
  day: DayKey;
  records: DayRecords;
}

export function DayList({ day, records, now, today }: DayListProps): ReactElement {
  const list = useRef<FlashListRef<TimelineRow>>(null);
  const hubInset = useHubInset();
  const rows = buildTimelineRows(day, records, now);
  const summary = summarizeDay(day, rows);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [day]);

  return (
    <FlashList
      ref={list}
      data={rows}
      extraData={day}
      keyExtractor={row => row.key}
      getItemType={row => row.type}
      renderItem={({ item }) => <Row row={item} day={day} />}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={{ paddingBottom: hubInset + FLOATING_BUTTON_CLEARANCE }}
      ListHeaderComponent={
        <View className="gap-2.5 px-4 pb-3">
          <TimelineBanners />
          <HomeOfferCard />
          {rows.length > 0 && (
            <View>
              <DaySummaryCard day={day} summary={summary} />
              <DayMenu day={day} hasOpenVisit={summary.visits.some(visit => visit.end === null)} />
            </View>
          )}
        </View>
      }
      ListEmptyComponent={<EmptyDay day={day} isToday={day === today} />}
    />
  );
}

function Row({ row, day }: { row: TimelineRow; day: DayKey }): ReactElement {
  switch (row.type) {
    case 'visit':
      return <VisitRow visit={row.visit} span={row.span} day={day} />;
    case 'trip':
      return <TripRow trip={row.trip} />;
    case 'moving':
      return <MovingRow span={row.span} />;
    case 'gap':
      return <GapRow span={row.span} day={day} />;
    case 'offsetChange':
      return <OffsetChangeRow changeMin={row.changeMin} />;
  }
}
