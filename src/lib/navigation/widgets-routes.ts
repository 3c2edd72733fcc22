export type WidgetsRouteParams = {
  Widgets: undefined;
  /** Without `configId`, it creates a widget. */
  WidgetEditor: { configId?: string };
  Shortcuts: undefined;
  TodaySummary: undefined;
};
