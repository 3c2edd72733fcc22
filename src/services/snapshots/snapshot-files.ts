import type { FileSystem } from '@/lib/interfaces/storage';

/** The only entry of a snapshot's zip. */
export const SNAPSHOT_ENTRY_PATH = 'roamleaf.sqlite';

const FILE_NAME_PATTERN = /^snapshot-(\d+)-(\d+)\.zip$/;

export interface SnapshotFile {
  path: string;
  /** Orders the snapshots, which `preparedAt` cannot do if the clock has changed. */
  generation: number;
  preparedAt: number;
}

export function getSnapshotPath(
  { backupDirectory }: FileSystem,
  generation: number,
  preparedAt: number,
): string {
  return `${backupDirectory}/snapshot-${generation}-${Math.floor(preparedAt)}.zip`;
}

/** Outside the backup directory, so that no later snapshot or change of mode removes it. */
export function getRejectedSnapshotPath({ dataDirectory }: FileSystem): string {
  return `${dataDirectory}/rejected-snapshot.zip`;
}

/** Newest first. There are two only if the app stopped while replacing one. */
export async function listSnapshots(fileSystem: FileSystem): Promise<SnapshotFile[]> {
  const names = await fileSystem.listNames(fileSystem.backupDirectory);
  return names
    .flatMap(name => {
      const match = FILE_NAME_PATTERN.exec(name);
      if (match === null) return [];
      const path = `${fileSystem.backupDirectory}/${name}`;
      return [{ path, generation: Number(match[1]), preparedAt: Number(match[2]) }];
    })
    .sort((left, right) => right.generation - left.generation);
}
