import { createTimeSlicer } from '@/lib/async/time-slicer';
import {
  type ArchiveEntry,
  CorruptArchiveError,
  type FileSystem,
  type StorageDependencies,
} from '@/lib/interfaces/storage';
import {
  BundleError,
  classifyEntries,
  countRecords,
  findManifestEntry,
  listPagePaths,
  type Manifest,
  MANIFEST_PATH,
  parseManifest,
} from '@/lib/storage/bundle-format';
import { type BundleRecords, RECORD_KINDS, RECORD_SCHEMAS } from '@/lib/storage/bundle-records';
import { createProgressCounter, type ProgressListener } from '@/lib/storage/progress';
import { runInWorkDirectory } from '@/lib/storage/work-directory';

/** The validated records of a bundle. Its photos are still in the zip. */
export interface Bundle {
  zipPath: string;
  exportedAt: number;
  records: BundleRecords;
  photos: ArchiveEntry[];
}

interface ReadOptions {
  signal?: AbortSignal;
  onProgress?: ProgressListener;
}

/** Rejects with a `BundleError` when the file is at fault. It changes no stored data. */
export function readBundle(
  dependencies: StorageDependencies,
  zipPath: string,
  options: ReadOptions = {},
): Promise<Bundle> {
  const { fileSystem, archiver } = dependencies;
  return runInWorkDirectory(fileSystem, async directory => {
    const entries = await archiver.listEntries(zipPath).catch(rethrowArchiveError);
    await extractVerified(dependencies, zipPath, [findManifestEntry(entries)], directory);
    const manifest = parseManifest(await readJson(fileSystem, `${directory}/${MANIFEST_PATH}`));
    const { pages, photos } = classifyEntries(entries, manifest);
    const { visits, trips, travelogues, healthDays, sleepSegments } = manifest.recordCounts;
    if (![visits, trips, travelogues, healthDays, sleepSegments].some(Boolean))
      throw new BundleError('empty', 'it has no visits, trips, travelogues or health data');

    await extractVerified(dependencies, zipPath, pages, directory);
    const records = await readRecords(fileSystem, directory, manifest, options);
    return { zipPath, exportedAt: manifest.exportedAt, records, photos };
  });
}

/** Extracts `entries`, and checks that each has the size that the archive declared. */
export async function extractVerified(
  { fileSystem, archiver }: StorageDependencies,
  zipPath: string,
  entries: ArchiveEntry[],
  directory: string,
): Promise<void> {
  if (entries.length === 0) return;
  const paths = entries.map(entry => entry.path);
  await archiver.extractEntries(zipPath, paths, directory).catch(rethrowArchiveError);
  for (const { path, size } of entries) {
    const extractedPath = `${directory}/${path}`;
    if (
      !(await fileSystem.exists(extractedPath)) ||
      (await fileSystem.getSize(extractedPath)) !== size
    )
      throw new BundleError('damaged', `path=${path} does not have the declared size=${size}`);
  }
}

function rethrowArchiveError(error: unknown): never {
  throw error instanceof CorruptArchiveError
    ? new BundleError('damaged', error.message, error)
    : error;
}

/** Undefined, which no schema accepts, when the file is not valid JSON. */
async function readJson(fileSystem: FileSystem, path: string): Promise<unknown> {
  const text = await fileSystem.readText(path);
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

async function readRecords(
  fileSystem: FileSystem,
  directory: string,
  manifest: Manifest,
  { signal, onProgress }: ReadOptions,
): Promise<BundleRecords> {
  const yieldIfDue = createTimeSlicer(signal);
  const addProgress = createProgressCounter(countRecords(manifest), onProgress);
  const recordsByKind: Record<string, object[]> = {};
  for (const kind of RECORD_KINDS) {
    const pageSchema = RECORD_SCHEMAS[kind].array();
    const records: object[] = [];
    for (const pagePath of listPagePaths(manifest, kind)) {
      await yieldIfDue();
      const page = pageSchema.safeParse(await readJson(fileSystem, `${directory}/${pagePath}`));
      if (!page.success) throw new BundleError('damaged', `invalid path=${pagePath}`, page.error);
      for (const record of page.data) records.push(record);
      addProgress(page.data.length);
    }
    if (records.length !== (manifest.recordCounts[kind] ?? 0))
      throw new BundleError('damaged', `${records.length} ${kind} do not match recordCounts`);
    recordsByKind[kind] = records;
  }
  return recordsByKind as BundleRecords;
}
