import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryState } from '@/components/ui/QueryState';
import { useFormatter } from '@/hooks/contexts';
import { useNow } from '@/hooks/use-now';
import { useWidgetSeries } from '@/hooks/use-widgets';
import { createFaceBuilder, getWidgetName } from '@/lib/widgets/faces';
import type { WidgetFace } from '@/lib/widgets/snapshot';
import type { WidgetConfig } from '@/lib/widgets/widget-config';
import { WIDGET_HEIGHT } from './WidgetPreview';

interface LiveFaceProps {
  config: WidgetConfig;
  children: (face: WidgetFace, name: string) => ReactElement;
}

/** Loads the face that the home screen would show for `config` now. */
export function LiveFace({ config, children }: LiveFaceProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { now } = useNow();
  return (
    <QueryState query={useWidgetSeries(config)} skeletonHeights={[WIDGET_HEIGHT]}>
      {series =>
        children(createFaceBuilder(series, { t, formatter })(now), getWidgetName(series, t))
      }
    </QueryState>
  );
}
