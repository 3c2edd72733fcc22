export type StorageMode = 'local' | 'cloud';

/** Why cloud mode has fallen back to local storage. */
export type CloudProblem = 'noAccount' | 'failed' | 'tooLarge';

export interface SnapshotStatus {
  mode: StorageMode;
  latest: { preparedAt: number; sizeBytes: number } | null;
  problem: CloudProblem | null;
  isPreparing: boolean;
  /** A snapshot that this install found but could not restore. */
  rejectedPath: string | null;
}
