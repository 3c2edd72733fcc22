export type WidgetsDependencies = object;
