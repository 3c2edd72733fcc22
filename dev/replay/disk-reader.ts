import { open, readFile, stat } from 'node:fs/promises';
import type { FileReader } from '@/services/history-import/read-file';

/** Reads the computer's files in ranges, as the phone's file system does. */
export const diskReader: FileReader = {
  getSize: async path => (await stat(path)).size,
  async readBytes(path, range) {
    if (range === undefined) return readFile(path);
    const file = await open(path);
    try {
      const bytes = new Uint8Array(range.length);
      const { bytesRead } = await file.read(bytes, 0, range.length, range.position);
      return bytes.subarray(0, bytesRead);
    } finally {
      await file.close();
    }
  },
};
