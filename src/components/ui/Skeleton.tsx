import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

/** Stands in for content while it loads: one block for each of `heights`. */
export function Skeleton({ heights }: { heights: number[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} className="gap-2.5">
      {heights.map((height, index) => (
        <View key={index} className="rounded-card bg-muted" style={{ height }} />
      ))}
    </View>
  );
}
