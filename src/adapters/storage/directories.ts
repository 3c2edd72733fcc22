import { DocumentDirectoryPath, LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

export const DATA_DIRECTORY =
  Platform.OS === 'ios'
    ? `${LibraryDirectoryPath}/Application Support`
    : `${DocumentDirectoryPath}/data`;

/** On Android this must match the `include` path of the manifest's backup rules. */
export const BACKUP_DIRECTORY =
  Platform.OS === 'ios' ? `${LibraryDirectoryPath}/Backup` : `${DocumentDirectoryPath}/backup`;

/**
 * Returns the directory of the database and photos, which no system backup includes. On iOS the
 * exclusion is set at each launch and also covers the libraries that store data there. On
 * Android the manifest's backup rules leave it out.
 */
export async function prepareDataDirectory(): Promise<string> {
  await mkdir(DATA_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  return DATA_DIRECTORY;
}
