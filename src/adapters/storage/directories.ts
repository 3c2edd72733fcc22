import { DocumentDirectoryPath, LibraryDirectoryPath, mkdir } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

/**
 * Returns the directory of the database and photos, which no system backup includes. On iOS the
 * exclusion is set at each launch and also covers the libraries that store data there. On
 * Android the manifest's backup rules leave it out.
 */
export async function prepareDataDirectory(): Promise<string> {
  const directory =
    Platform.OS === 'ios'
      ? `${LibraryDirectoryPath}/Application Support`
      : `${DocumentDirectoryPath}/data`;
  await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  return directory;
}
