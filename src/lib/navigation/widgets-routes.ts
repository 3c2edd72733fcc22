export type WidgetsRouteParams = {
  Widgets: undefined;
  Shortcuts: undefined;
};
