import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '@/components/ui/EmptyState';

export function EmptyDay({ isToday }: { isToday: boolean }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      title={t('timeline.empty.title')}
      message={t(isToday ? 'timeline.empty.today' : 'timeline.empty.past')}
    />
  );
}
