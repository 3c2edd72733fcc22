import type { YieldIfDue } from '@/lib/async/time-slicer';
import { createGoogleReader } from '@/lib/history-import/google-reader';
import { createGpxReader } from '@/lib/history-import/gpx-reader';
import { ImportError } from '@/lib/history-import/import-error';
import { BYTES_PER_MB, MAXIMUM_FILE_MB, MAXIMUM_RECORD_MB } from '@/lib/history-import/limits';
import type { HistoryReader } from '@/lib/history-import/types';
import type { FileSystem } from '@/lib/interfaces/storage';

/** Small enough for a phone to parse within one time slice. */
const CHUNK_BYTES = 16 * 1024;

export type FileReader = Pick<FileSystem, 'getSize' | 'readBytes'>;

interface ReadOptions {
  now: number;
  yieldIfDue: YieldIfDue;
  onProgress: (fraction: number) => void;
}

export async function isZipFile(fileSystem: FileReader, path: string): Promise<boolean> {
  const signature = await fileSystem.readBytes(path, { position: 0, length: 2 });
  return String.fromCharCode(...signature) === 'PK';
}

/** Streams the file into the reader for its format, and returns that reader. */
export async function readHistoryFile(
  fileSystem: FileReader,
  path: string,
  { now, yieldIfDue, onProgress }: ReadOptions,
): Promise<HistoryReader> {
  const size = await fileSystem.getSize(path);
  const decoder = new TextDecoder();
  let reader: HistoryReader | null = null;
  let lastRecord = { count: 0, position: 0 };

  for (let position = 0; position < size; position += CHUNK_BYTES) {
    await yieldIfDue();
    const bytes = await fileSystem.readBytes(path, { position, length: CHUNK_BYTES });
    const decoded = decoder.decode(bytes, { stream: true });
    const text: string = reader === null ? decoded.trimStart() : decoded;
    if (text !== '') {
      reader ??= createReader(text, now);
      reader.write(text);
    }
    // After the first chunk, so that an oversized Takeout file is named as one.
    if (size > MAXIMUM_FILE_MB * BYTES_PER_MB) throw new ImportError('tooLarge', `size=${size}`);

    const count = reader?.getRecordCount() ?? 0;
    if (count > lastRecord.count) lastRecord = { count, position };
    if (position - lastRecord.position > MAXIMUM_RECORD_MB * BYTES_PER_MB)
      throw new ImportError(count === 0 ? 'unrecognized' : 'recordTooLarge');
    onProgress(position / size);
  }
  if (reader === null) throw new ImportError('empty');
  return reader;
}

function createReader(text: string, now: number): HistoryReader {
  if (text.startsWith('{')) return createGoogleReader('android', now);
  if (text.startsWith('[')) return createGoogleReader('ios', now);
  if (text.startsWith('<')) return createGpxReader(now);
  throw new ImportError('unrecognized');
}
