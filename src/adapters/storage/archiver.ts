import { getFSInfo } from '@dr.pogodin/react-native-fs';
import { listContents, unzip, zip } from 'react-native-zip-archive';
import { type Archiver, CorruptArchiveError } from '@/lib/interfaces/storage';
import { BYTES_PER_MB } from '@/lib/storage/limits';

const LOW_SPACE_BYTES = 100 * BYTES_PER_MB;

// The library reports a truncated archive, a wrong checksum and a full disk with the same codes.
export const archiver: Archiver = {
  async createZip(directory, zipPath) {
    await zip(directory, zipPath);
  },
  async listEntries(zipPath) {
    try {
      const entries = await listContents(zipPath);
      return entries.filter(entry => !entry.isDirectory).map(({ path, size }) => ({ path, size }));
    } catch (error) {
      throw new CorruptArchiveError(zipPath, error);
    }
  },
  async extractEntries(zipPath, entries, directory) {
    try {
      await unzip(zipPath, directory, { entries });
    } catch (error) {
      const isDiskFull = (await getFSInfo()).freeSpace < LOW_SPACE_BYTES;
      throw isDiskFull ? error : new CorruptArchiveError(zipPath, error);
    }
  },
};
