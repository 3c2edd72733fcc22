export type CalendarDependencies = object;
