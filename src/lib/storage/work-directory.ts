import { createId } from '@/lib/create-id';
import type { FileSystem } from '@/lib/interfaces/storage';

/** Runs `callback` with a new directory in the cache, and removes that directory afterwards. */
export async function runInWorkDirectory<T>(
  fileSystem: FileSystem,
  callback: (directory: string) => Promise<T>,
): Promise<T> {
  const directory = `${getWorkRoot(fileSystem)}/${createId()}`;
  try {
    return await callback(directory);
  } finally {
    // A failed clean-up must not hide the result. `removeWorkDirectories` repeats it.
    await fileSystem.remove(directory).catch(() => undefined);
  }
}

/** Removes what a killed process left. Call it only at start-up, before any work has begun. */
export function removeWorkDirectories(fileSystem: FileSystem): Promise<void> {
  return fileSystem.remove(getWorkRoot(fileSystem));
}

function getWorkRoot({ cacheDirectory }: FileSystem): string {
  return `${cacheDirectory}/work`;
}
