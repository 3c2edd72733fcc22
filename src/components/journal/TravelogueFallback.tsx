import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';

/** The screen for a travelogue that is loading, has failed to load or no longer exists. */
export function TravelogueFallback({ query }: { query: UseQueryResult }): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <QueryState query={query} skeletonHeights={[180, 44, 64, 64]}>
        {() => <EmptyState title={t('journal.gone.title')} message={t('journal.gone.message')} />}
      </QueryState>
    </Screen>
  );
}
