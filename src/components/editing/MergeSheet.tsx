import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { FieldError } from '@/components/ui/FieldError';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useFormatter } from '@/hooks/contexts';
import { type AppliedEdit, useMergeVisits } from '@/hooks/use-editing';
import type { VisitDetail } from '@/lib/editing/types';
import { MAXIMUM_NOTE_LENGTH } from '@/lib/labels/limits';
import { getStartDay } from '@/lib/timeline/start-day';
import { formatSpanEnds } from './format-span';

interface MergeSheetProps {
  isOpen: boolean;
  detail: VisitDetail;
  onMerged: (edit: AppliedEdit) => void;
  onClose: () => void;
}

export function MergeSheet({ isOpen, detail, onMerged, onClose }: MergeSheetProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { visit } = detail;
  const merge = useMergeVisits(visit.id);

  function mergeWith(neighborId: string): void {
    if (merge.isPending) return;
    merge.mutate(neighborId, {
      onSuccess: result => result.status === 'merged' && onMerged(result.edit),
    });
  }

  return (
    <Sheet
      isOpen={isOpen}
      title={t('editing.merge.title')}
      onClose={() => {
        merge.reset();
        onClose();
      }}
    >
      <Text tone="muted" className="px-1">
        {t('editing.merge.message', { place: formatter.formatPlaceName(visit.place) })}
      </Text>
      {(['previous', 'next'] as const).map(side => {
        const neighbor = detail[side];
        return (
          neighbor && (
            <ListGroup key={side} title={t(`editing.merge.${side}`)}>
              <ListRow
                leading={
                  <Avatar symbol={neighbor.activity.symbol} color={neighbor.activity.color} />
                }
                title={formatter.formatPlaceName(neighbor.place)}
                subtitle={formatSpanEnds(neighbor, getStartDay(visit), formatter, t).join('–')}
                onPress={() => mergeWith(neighbor.id)}
              />
            </ListGroup>
          )
        );
      })}
      {merge.data?.status === 'notesTooLong' && (
        <FieldError
          className="px-1"
          message={t('editing.merge.notesTooLong', { maximum: MAXIMUM_NOTE_LENGTH })}
        />
      )}
    </Sheet>
  );
}
