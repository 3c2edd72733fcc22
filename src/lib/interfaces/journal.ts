export type JournalDependencies = object;
