import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { Card } from '@/components/ui/Card';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { useNow } from '@/hooks/use-now';
import type { EditImpact, VisitConflict } from '@/lib/editing/types';
import type { VisitDraft } from '@/lib/editing/visit-draft';
import type { Formatter } from '@/lib/format/formatter';
import { type DayKey, getDayInZone } from '@/lib/time/days';
import { MINUTE_MS } from '@/lib/time/durations';
import { formatSpanEnds } from './format-span';

const LISTED_CONFLICT_COUNT = 5;
const NO_IMPACT: EditImpact = { conflicts: [], removedTripCount: 0 };

interface TrimSheetProps {
  /** Null closes the sheet. */
  impact: EditImpact | null;
  draft: VisitDraft;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Shows what saving an overlapping visit will trim or delete. */
export function TrimSheet({ impact, draft, ...sheetProps }: TrimSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { now } = useNow();
  const { conflicts, removedTripCount } = impact ?? NO_IMPACT;
  const deletesVisit = conflicts.some(conflict => conflict.remainingSpans.length === 0);
  const isDestructive = deletesVisit || conflicts.length === 0;
  const day = getDayInZone(draft.start, draft.place.timeZone);
  const unlistedCount = conflicts.length - LISTED_CONFLICT_COUNT;
  const notes = [
    unlistedCount > 0 && t('editing.trim.unlisted', { count: unlistedCount }),
    removedTripCount > 0 && t('editing.trim.removedTrips', { count: removedTripCount }),
  ].filter(Boolean);
  return (
    <ConfirmSheet
      isOpen={impact !== null}
      isDestructive={isDestructive}
      title={t(`editing.trim.title.${getConflictKind(conflicts, draft)}`, {
        count: conflicts.length,
      })}
      message={describeOverlap(conflicts, draft, now, formatter, t)}
      confirmLabel={t(isDestructive ? 'editing.trim.deleteAndSave' : 'editing.trim.trimAndSave')}
      cancelLabel={t('common.discard.cancel')}
      {...sheetProps}
    >
      {conflicts.slice(0, LISTED_CONFLICT_COUNT).map(conflict => (
        <ConflictCard key={conflict.visit.id} conflict={conflict} day={day} />
      ))}
      {notes.length > 0 && (
        <Text variant="secondary" tone="muted" className="px-1">
          {notes.join(' ')}
        </Text>
      )}
    </ConfirmSheet>
  );
}

type ConflictKind = 'trip' | 'several' | 'covered' | 'around' | 'previous' | 'next';

function getConflictKind([conflict, ...others]: VisitConflict[], draft: VisitDraft): ConflictKind {
  if (conflict === undefined) return 'trip';
  if (others.length > 0) return 'several';
  if (conflict.remainingSpans.length === 0) return 'covered';
  if (conflict.remainingSpans.length === 2) return 'around';
  return conflict.visit.start < draft.start ? 'previous' : 'next';
}

function describeOverlap(
  conflicts: VisitConflict[],
  draft: VisitDraft,
  now: number,
  formatter: Formatter,
  t: TFunction,
): string {
  const [conflict, ...others] = conflicts;
  if (conflict === undefined) return t('editing.trim.coversTrip');
  if (others.length > 0) return t('editing.trim.overlapsSeveral');
  const { visit } = conflict;
  const overlapMs =
    Math.min(visit.end ?? now, draft.end ?? now) - Math.max(visit.start, draft.start);
  return t('editing.trim.overlaps', {
    place: formatter.formatPlaceName(visit.place),
    duration: formatter.formatDuration(Math.max(MINUTE_MS, overlapMs)),
  });
}

function ConflictCard({ conflict, day }: { conflict: VisitConflict; day: DayKey }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { visit, remainingSpans } = conflict;
  const placeName = formatter.formatPlaceName(visit.place);
  const oldTimes = formatSpanEnds(visit, day, formatter, t).join('–');
  const isDeleted = remainingSpans.length === 0;
  const newTimes = remainingSpans.map(span => formatSpanEnds(span, day, formatter, t).join('–'));
  const outcome = isDeleted ? t('editing.trim.deleted') : newTimes.join(', ');
  return (
    <Card
      accessible
      aria-label={t('editing.trim.conflictLabel', {
        place: placeName,
        before: oldTimes,
        after: outcome,
      })}
      className="flex-row items-center gap-3 p-3.5"
    >
      <Avatar symbol={visit.activity.symbol} color={visit.activity.color} />
      <View className="flex-1">
        <Text variant="label" numberOfLines={2}>
          {placeName}
        </Text>
        <View className="flex-row flex-wrap gap-x-2">
          <Text variant="secondary" tone="muted" isTabular className="line-through">
            {oldTimes}
          </Text>
          <Text
            variant="secondary"
            tone={isDeleted ? 'destructive' : 'primary'}
            isTabular
            className="font-bold"
          >
            {outcome}
          </Text>
        </View>
      </View>
    </Card>
  );
}
