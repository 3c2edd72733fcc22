export type ExplorerDependencies = object;
