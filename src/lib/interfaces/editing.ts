export type EditingDependencies = object;
