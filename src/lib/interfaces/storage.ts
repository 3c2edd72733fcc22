import type { SqlDriver } from './sql-driver';

/** Paths are absolute, without a URI scheme. Store only relative ones: iOS moves the container. */
export interface FileSystem {
  /** Kept until deleted, and excluded from system backups. Photos are in its `photos` directory. */
  dataDirectory: string;
  /** The only directory that the share sheet can read on Android. */
  cacheDirectory: string;
  /** The only directory that the platform's backup includes. */
  backupDirectory: string;
  exists(path: string): Promise<boolean>;
  getSize(path: string): Promise<number>;
  /** The names in `directory`; none if it does not exist. */
  listNames(directory: string): Promise<string[]>;
  /** The whole file, or up to `length` bytes from `position`. */
  readBytes(path: string, range?: { position: number; length: number }): Promise<Uint8Array>;
  /** Decodes the whole file as UTF-8. */
  readText(path: string): Promise<string>;
  /** This and the next three create the parent directories and replace an existing file. */
  writeBytes(path: string, bytes: Uint8Array): Promise<void>;
  writeText(path: string, text: string): Promise<void>;
  copy(fromPath: string, toPath: string): Promise<void>;
  move(fromPath: string, toPath: string): Promise<void>;
  /** Removes a file or a whole directory, if it exists. */
  remove(path: string): Promise<void>;
  /** A URI that `Image` can show. */
  getUri(path: string): string;
}

export interface ShareSheet {
  /** Resolves when the sheet closes, also if the user cancelled. */
  shareFile(path: string, mimeType: string): Promise<void>;
}

export interface DocumentPicker {
  /** Copies the chosen file into the cache directory. Null when the user cancels. */
  pickFile(): Promise<{ path: string; name: string } | null>;
}

export interface ArchiveEntry {
  path: string;
  /** The uncompressed bytes that the archive declares. */
  size: number;
}

/** The file is not a zip, or it is truncated, encrypted or fails a checksum. */
export class CorruptArchiveError extends Error {
  constructor(zipPath: string, cause: unknown) {
    super(`Cannot read the archive at zipPath=${zipPath}`, { cause });
    this.name = 'CorruptArchiveError';
  }
}

export interface Archiver {
  /** Compresses the contents of `directory`. The parent directory of `zipPath` must exist. */
  createZip(directory: string, zipPath: string): Promise<void>;
  /** The files in the archive, without its directories. */
  listEntries(zipPath: string): Promise<ArchiveEntry[]>;
  extractEntries(zipPath: string, entryPaths: string[], directory: string): Promise<void>;
}

/** Whole-file operations on SQLite databases. The live one is what `openSqlDriver` opens. */
export interface DatabaseFiles {
  hasLiveDatabase(): Promise<boolean>;
  /** Writes the committed state of the live database to `path`, which must not exist. */
  copyLiveDatabase(path: string): Promise<void>;
  /** Makes the closed database at `path` the live one. There must be no live database yet. */
  installLiveDatabase(path: string): Promise<void>;
  /** Opens a database other than the live one. */
  openFile(path: string): Promise<SqlDriver>;
}

/** The platform's own backup, which copies `FileSystem.backupDirectory` on its own schedule. */
export interface CloudBackup {
  provider: 'iCloud' | 'google';
  /** Above this size the platform backs up nothing. Null when it has no limit for one app. */
  maximumBytes: number | null;
  isAccountAvailable(): Promise<boolean>;
}

export interface StorageDependencies {
  fileSystem: FileSystem;
  shareSheet: ShareSheet;
  documentPicker: DocumentPicker;
  archiver: Archiver;
  databaseFiles: DatabaseFiles;
  cloudBackup: CloudBackup;
}
