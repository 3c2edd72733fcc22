import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { GlassSurface } from '@/components/ui/GlassSurface';
import { Illustration } from '@/components/ui/Illustration';
import { useMapStore } from '@/stores/map-store';

export function NoPinsNotice(): ReactElement {
  const { t } = useTranslation();
  const { filters, clearFilters } = useMapStore();
  const isFiltered = Object.values(filters).some(value => value !== null);
  const cause = isFiltered ? 'noMatches' : 'empty';
  return (
    <GlassSurface radius={24} className="mx-4">
      <EmptyState
        isCompact
        artwork={<Illustration size={72} />}
        title={t(`explorer.${cause}.title`)}
        message={t(`explorer.${cause}.message`)}
      >
        {isFiltered && (
          <Button variant="secondary" label={t('explorer.filters.clear')} onPress={clearFilters} />
        )}
      </EmptyState>
    </GlassSurface>
  );
}
