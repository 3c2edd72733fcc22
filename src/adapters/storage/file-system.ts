import {
  CachesDirectoryPath,
  copyFile,
  exists,
  mkdir,
  moveFile,
  read,
  readdir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';
import { fromByteArray, toByteArray } from 'base64-js';
import type { FileSystem } from '@/lib/interfaces/storage';
import { splitPath, toFileUri } from '@/lib/storage/paths';
import { BACKUP_DIRECTORY, DATA_DIRECTORY } from './directories';

export const fileSystem: FileSystem = {
  dataDirectory: DATA_DIRECTORY,
  cacheDirectory: CachesDirectoryPath,
  backupDirectory: BACKUP_DIRECTORY,
  exists,
  getSize: async path => (await stat(path)).size,
  listNames: async directory => ((await exists(directory)) ? readdir(directory) : []),
  async readBytes(path, range) {
    if (range === undefined) return toByteArray(await readFile(path, 'base64'));
    // The library's Android module throws at the end of the file, and iOS reads all for length 0.
    const length = Math.min(range.length, (await stat(path)).size - range.position);
    if (length <= 0) return new Uint8Array();
    return toByteArray(await read(path, length, range.position, 'base64'));
  },
  readText: path => readFile(path, 'utf8'),
  async writeBytes(path, bytes) {
    await prepareTarget(path);
    await writeFile(path, fromByteArray(bytes), 'base64');
  },
  async writeText(path, text) {
    await prepareTarget(path);
    await writeFile(path, text, 'utf8');
  },
  async copy(fromPath, toPath) {
    await prepareTarget(toPath);
    await copyFile(fromPath, toPath);
  },
  async move(fromPath, toPath) {
    await prepareTarget(toPath);
    await moveFile(fromPath, toPath);
  },
  remove: removePath,
  getUri: toFileUri,
};

async function removePath(path: string): Promise<void> {
  if (await exists(path)) await unlink(path);
}

/** iOS cannot copy or move onto an existing file, and neither platform creates parents. */
async function prepareTarget(path: string): Promise<void> {
  await mkdir(splitPath(path).directory);
  await removePath(path);
}
