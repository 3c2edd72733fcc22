import { exists, mkdir, moveFile } from '@dr.pogodin/react-native-fs';
import type { DatabaseFiles } from '@/lib/interfaces/storage';
import { splitPath } from '@/lib/storage/paths';
import { prepareDataDirectory } from './directories';
import { LIVE_DATABASE_PATH, openSqlFile } from './sql-driver';

export const databaseFiles: DatabaseFiles = {
  hasLiveDatabase: () => exists(LIVE_DATABASE_PATH),
  async copyLiveDatabase(path) {
    await mkdir(splitPath(path).directory);
    // In WAL mode a second connection reads one committed state without blocking the first.
    const driver = await openSqlFile(LIVE_DATABASE_PATH);
    try {
      await driver.executeStatement('vacuum into ?', [path]);
    } finally {
      await driver.close();
    }
  },
  async installLiveDatabase(path) {
    await prepareDataDirectory();
    await moveFile(path, LIVE_DATABASE_PATH);
  },
  openFile: openSqlFile,
};
