import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';

interface DetailStateProps {
  kind: 'visit' | 'trip';
  query: UseQueryResult<unknown>;
}

/** The screen of a visit or trip that is loading, failed to load or no longer exists. */
export function DetailState({ kind, query }: DetailStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Screen>
      <QueryState query={query} skeletonHeights={[132, 56, 208, 96]}>
        {() => (
          <EmptyState title={t(`editing.missing.${kind}`)} message={t('editing.missing.message')}>
            <Button
              variant="secondary"
              label={t('editing.missing.action')}
              onPress={() => navigation.goBack()}
            />
          </EmptyState>
        )}
      </QueryState>
    </Screen>
  );
}
