/** Paths are absolute, without a URI scheme. Store only relative ones: iOS moves the container. */
export interface FileSystem {
  /** Kept until deleted, and excluded from system backups. Photos are in its `photos` directory. */
  dataDirectory: string;
  /** The only directory that the share sheet can read on Android. */
  cacheDirectory: string;
  exists(path: string): Promise<boolean>;
  getSize(path: string): Promise<number>;
  /** The names in `directory`; none if it does not exist. */
  listNames(directory: string): Promise<string[]>;
  /** The whole file, or up to `length` bytes from `position`. */
  readBytes(path: string, range?: { position: number; length: number }): Promise<Uint8Array>;
  /** Creates the parent directories and replaces an existing file. */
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

export type StorageDependencies = object;
