export interface ScoreTableSource {
  /** Resolves with the unvalidated file. Rejects when the server is slow, unreachable or refuses. */
  downloadTable(): Promise<unknown>;
}

export interface ExplorerDependencies {
  /** Null when the build has no address for the table. */
  scoreTableSource: ScoreTableSource | null;
}
