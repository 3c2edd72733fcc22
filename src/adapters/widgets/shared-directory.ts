import { DocumentDirectoryPath, mkdir, pathForGroup } from '@dr.pogodin/react-native-fs';
import { Platform } from 'react-native';

const APP_GROUP = 'group.app.roamleaf';

/**
 * Returns the directory that native code also uses: `SharedStorage.swift` and `ShortcutActivity.kt`
 * name the same paths. It has a `commands` subdirectory, and no system backup includes it.
 */
export async function prepareSharedDirectory(): Promise<string> {
  const root = Platform.OS === 'ios' ? await pathForGroup(APP_GROUP) : DocumentDirectoryPath;
  const directory = `${root}/shared`;
  await mkdir(directory, { NSURLIsExcludedFromBackupKey: true });
  await mkdir(`${directory}/commands`);
  return directory;
}
