import { Platform } from 'react-native';
import type { StorageDependencies } from '@/lib/interfaces/storage';
import { ANDROID_SNAPSHOT_LIMIT_BYTES } from '@/lib/storage/limits';
import NativeRoamleafSystem from '../specs/NativeRoamleafSystem';
import { archiver } from './archiver';
import { databaseFiles } from './database-files';
import { documentPicker } from './document-picker';
import { fileSystem } from './file-system';
import { shareSheet } from './share-sheet';

export function createStorageAdapters(): StorageDependencies {
  const isIos = Platform.OS === 'ios';
  return {
    fileSystem,
    shareSheet,
    documentPicker,
    archiver,
    databaseFiles,
    cloudBackup: {
      provider: isIos ? 'iCloud' : 'google',
      maximumBytes: isIos ? null : ANDROID_SNAPSHOT_LIMIT_BYTES,
      isAccountAvailable: () => NativeRoamleafSystem.isCloudAccountAvailable(),
    },
  };
}
