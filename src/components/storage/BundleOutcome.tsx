import { StackActions, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Equal from 'lucide-react-native/icons/equal';
import FileArchive from 'lucide-react-native/icons/file-archive';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useDependencies, useFormatter } from '@/hooks/contexts';
import type { BundlePreview, BundleSummary, VisitCounts } from '@/lib/storage/contents';
import { PALETTE } from '@/lib/theme/colors';
import { getDayInZone } from '@/lib/time/days';
import { useHomeStore } from '@/stores/home-store';
import { ContentsSummary } from './ContentsSummary';
import { ScreenIntro } from './ScreenIntro';

type CountName = keyof VisitCounts | Exclude<keyof BundleSummary, 'visitCounts'>;

interface BundlePreviewViewProps {
  preview: BundlePreview;
  onConfirm: () => void;
}

export function BundlePreviewView({ preview, onConfirm }: BundlePreviewViewProps): ReactElement {
  const { t } = useTranslation();
  const { formatDay } = useFormatter();
  const day = getDayInZone(preview.exportedAt, useDependencies().clock.getTimeZone());
  return (
    <>
      <ScreenIntro
        icon={FileArchive}
        color={PALETTE.indigo}
        title={t('storage.bundle.heading')}
        message={t('storage.bundle.exportedOn', { day: formatDay(day, 'dayMonthYear') })}
      />
      <ContentsSummary contents={preview.contents} />
      <CountGroup
        title={t('storage.bundle.outcome')}
        footer={t('storage.bundle.previewFooter')}
        counts={preview.visitCounts}
      />
      <Button
        size="large"
        className="mt-2"
        haptic="success"
        label={t('storage.bundle.action')}
        onPress={onConfirm}
      />
    </>
  );
}

export function BundleSummaryView({ summary }: { summary: BundleSummary }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const selectSegment = useHomeStore(state => state.selectSegment);
  const { visitCounts, ...otherCounts } = summary;
  const { added, ...skippedCounts } = visitCounts;
  const addedCounts = { added, ...otherCounts };
  const hasAdded = Object.values(addedCounts).some(count => count > 0);

  function openTimeline(): void {
    selectSegment('timeline');
    navigation.dispatch(StackActions.popTo('Home'));
  }

  return (
    <>
      <ScreenIntro
        icon={hasAdded ? CircleCheck : Equal}
        color={hasAdded ? PALETTE.green : PALETTE.grey}
        title={t(hasAdded ? 'storage.bundle.doneTitle' : 'storage.bundle.unchangedTitle')}
        message={t(hasAdded ? 'storage.bundle.doneMessage' : 'storage.bundle.unchangedMessage')}
      />
      <CountGroup title={t('storage.bundle.added')} counts={addedCounts} />
      <CountGroup
        title={t('storage.bundle.skipped')}
        footer={visitCounts.overlapping > 0 ? t('storage.bundle.overlapFooter') : undefined}
        counts={skippedCounts}
      />
      <Button
        size="large"
        className="mt-2"
        label={t('storage.bundle.openTimeline')}
        onPress={openTimeline}
      />
    </>
  );
}

interface CountGroupProps {
  title: string;
  footer?: string;
  counts: Partial<Record<CountName, number>>;
}

/** One row for each count above zero. */
function CountGroup({ title, footer, counts }: CountGroupProps): ReactElement | null {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();
  const rows = (Object.entries(counts) as [CountName, number][]).filter(([, count]) => count > 0);
  if (rows.length === 0) return null;
  return (
    <ListGroup title={title} footer={footer}>
      {rows.map(([name, count]) => (
        <ListRow
          key={name}
          title={t(`storage.bundle.counts.${name}`)}
          value={formatNumber(count)}
        />
      ))}
    </ListGroup>
  );
}
