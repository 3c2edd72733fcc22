import { createId } from '@/lib/create-id';
import type {
  CloudBackup,
  DocumentPicker,
  FileSystem,
  ShareSheet,
  StorageDependencies,
} from '@/lib/interfaces/storage';
import { splitPath } from '@/lib/storage/paths';
import { createFakeArchiver } from './archiver';
import type { FakeContext } from './context';
import { createFakeDatabaseFiles } from './database-files';
import { createFakeFileSystem, type FakeFileSystem } from './file-system';

export interface FakeShareSheet extends ShareSheet {
  sharedFiles: { path: string; name: string; mimeType: string; bytes: Uint8Array }[];
}

export interface FakeDocumentPicker extends DocumentPicker {
  /** What the user picks next. With null, they cancel. */
  nextFile: { name: string; bytes: Uint8Array } | null;
}

export interface FakeCloudBackup extends CloudBackup {
  hasAccount: boolean;
}

export interface StorageFakes extends StorageDependencies {
  fileSystem: FakeFileSystem;
  shareSheet: FakeShareSheet;
  documentPicker: FakeDocumentPicker;
  cloudBackup: FakeCloudBackup;
}

export function createStorageFakes({ connection }: FakeContext): StorageFakes {
  const fileSystem = createFakeFileSystem();
  const cloudBackup: FakeCloudBackup = {
    provider: 'iCloud',
    maximumBytes: null,
    hasAccount: true,
    isAccountAvailable: async () => cloudBackup.hasAccount,
  };
  return {
    fileSystem,
    shareSheet: createFakeShareSheet(fileSystem),
    documentPicker: createFakeDocumentPicker(fileSystem),
    archiver: createFakeArchiver(fileSystem),
    databaseFiles: createFakeDatabaseFiles(connection, fileSystem),
    cloudBackup,
  };
}

function createFakeShareSheet(fileSystem: FileSystem): FakeShareSheet {
  const sharedFiles: FakeShareSheet['sharedFiles'] = [];
  return {
    sharedFiles,
    async shareFile(path, mimeType) {
      if (!path.startsWith(`${fileSystem.cacheDirectory}/`))
        throw new Error(`Android cannot share path=${path}, which is outside cacheDirectory`);
      const bytes = await fileSystem.readBytes(path);
      sharedFiles.push({ path, name: splitPath(path).name, mimeType, bytes });
    },
  };
}

function createFakeDocumentPicker(fileSystem: FileSystem): FakeDocumentPicker {
  const picker: FakeDocumentPicker = {
    nextFile: null,
    async pickFile() {
      const file = picker.nextFile;
      if (file === null) return null;
      picker.nextFile = null;
      const path = `${fileSystem.cacheDirectory}/${createId()}/picked-file`;
      await fileSystem.writeBytes(path, file.bytes);
      return { path, name: file.name };
    },
  };
  return picker;
}
