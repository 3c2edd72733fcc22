import { ErrorCodes, listContents, unzip, zip } from 'react-native-zip-archive';
import { type Archiver, CorruptArchiveError } from '@/lib/interfaces/storage';

const CONTENT_ERROR_CODES: unknown[] = [
  ErrorCodes.CORRUPT_ARCHIVE,
  ErrorCodes.UNSAFE_PATH,
  ErrorCodes.WRONG_PASSWORD,
];

export const archiver: Archiver = {
  async createZip(directory, zipPath) {
    await zip(directory, zipPath);
  },
  async listEntries(zipPath) {
    const entries = await listContents(zipPath).catch(error => rethrowError(zipPath, error));
    return entries.filter(entry => !entry.isDirectory).map(({ path, size }) => ({ path, size }));
  },
  async extractEntries(zipPath, entries, directory) {
    await unzip(zipPath, directory, { entries }).catch(error => rethrowError(zipPath, error));
  },
};

function rethrowError(zipPath: string, error: { code?: string }): never {
  throw CONTENT_ERROR_CODES.includes(error.code) ? new CorruptArchiveError(zipPath, error) : error;
}
