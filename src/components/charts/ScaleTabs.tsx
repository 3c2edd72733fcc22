import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { TREND_SCALES, type TrendScale } from '@/lib/insights/trend-target';

interface ScaleTabsProps {
  /** Null selects no tab. */
  scale: TrendScale | null;
  onChange: (scale: TrendScale) => void;
}

export function ScaleTabs({ scale, onChange }: ScaleTabsProps): ReactElement {
  const { t } = useTranslation();
  return (
    <SegmentedControl
      options={TREND_SCALES.map(value => ({ value, label: t(`insights.scale.${value}`) }))}
      value={scale}
      onChange={value => value && onChange(value)}
    />
  );
}
