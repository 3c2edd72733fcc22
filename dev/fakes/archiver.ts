import { type UnzipFileFilter, type Unzipped, unzipSync, zipSync } from 'fflate';
import { type ArchiveEntry, type Archiver, CorruptArchiveError } from '@/lib/interfaces/storage';
import type { FakeFileSystem } from './file-system';

/** Reads and writes real zip files, with fflate. */
export function createFakeArchiver(fileSystem: FakeFileSystem): Archiver {
  async function unzipFile(zipPath: string, filter: UnzipFileFilter): Promise<Unzipped> {
    const bytes = await fileSystem.readBytes(zipPath);
    try {
      return unzipSync(bytes, { filter });
    } catch (error) {
      throw new CorruptArchiveError(zipPath, error);
    }
  }

  return {
    async createZip(directory, zipPath) {
      const entries = [...fileSystem.files]
        .filter(([path]) => path.startsWith(`${directory}/`))
        .map(([path, bytes]) => [path.slice(directory.length + 1), bytes]);
      await fileSystem.writeBytes(zipPath, zipSync(Object.fromEntries(entries)));
    },
    async listEntries(zipPath) {
      const entries: ArchiveEntry[] = [];
      await unzipFile(zipPath, ({ name, originalSize }) => {
        if (!name.endsWith('/')) entries.push({ path: name, size: originalSize });
        return false;
      });
      return entries;
    },
    async extractEntries(zipPath, entryPaths, directory) {
      const extracted = await unzipFile(zipPath, ({ name }) => entryPaths.includes(name));
      for (const [path, bytes] of Object.entries(extracted))
        await fileSystem.writeBytes(`${directory}/${path}`, bytes);
    },
  };
}
