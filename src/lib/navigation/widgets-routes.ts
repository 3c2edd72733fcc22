import type { WidgetConfig } from '@/lib/widgets/widget-config';

export type WidgetsRouteParams = {
  Widgets: undefined;
  /** Without `config`, it creates a widget. */
  WidgetEditor: { config?: WidgetConfig };
  Shortcuts: undefined;
  TodaySummary: undefined;
};
