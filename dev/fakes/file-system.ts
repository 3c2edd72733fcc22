import { strFromU8, strToU8 } from 'fflate';
import type { FileSystem } from '@/lib/interfaces/storage';
import { toFileUri } from '@/lib/storage/paths';

export interface FakeFileSystem extends FileSystem {
  /** The contents by absolute path. A directory exists while it contains a file. */
  files: Map<string, Uint8Array>;
}

export function createFakeFileSystem(files = new Map<string, Uint8Array>()): FakeFileSystem {
  const listPathsUnder = (directory: string): string[] =>
    [...files.keys()].filter(path => path.startsWith(`${directory}/`));

  function getFile(path: string): Uint8Array {
    const bytes = files.get(path);
    if (bytes === undefined) throw new Error(`ENOENT: no file at path=${path}`);
    return bytes;
  }

  return {
    files,
    dataDirectory: '/data',
    cacheDirectory: '/cache',
    backupDirectory: '/backup',
    exists: async path => files.has(path) || listPathsUnder(path).length > 0,
    getSize: async path => getFile(path).length,
    async listNames(directory) {
      const relativePaths = listPathsUnder(directory).map(path => path.slice(directory.length + 1));
      return [...new Set(relativePaths.map(path => path.replace(/\/.*/, '')))];
    },
    readBytes: async (path, range) =>
      getFile(path).slice(range?.position, range && range.position + range.length),
    readText: async path => strFromU8(getFile(path)),
    writeBytes: async (path, bytes) => void files.set(path, bytes),
    writeText: async (path, text) => void files.set(path, strToU8(text)),
    copy: async (fromPath, toPath) => void files.set(toPath, getFile(fromPath)),
    async move(fromPath, toPath) {
      files.set(toPath, getFile(fromPath));
      files.delete(fromPath);
    },
    async remove(path) {
      for (const removedPath of [path, ...listPathsUnder(path)]) files.delete(removedPath);
    },
    getUri: toFileUri,
  };
}
