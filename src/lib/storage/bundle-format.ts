import { z } from 'zod';
import type { ArchiveEntry } from '@/lib/interfaces/storage';
import { instant, PHOTO_NAME_PATTERN, RECORD_KINDS, type RecordKind } from './bundle-records';
import { BYTES_PER_MB } from './limits';

export const BUNDLE_FORMAT = 'roamleaf-bundle';
export const BUNDLE_VERSION = 1;
export const ZIP_MIME_TYPE = 'application/zip';
export const MANIFEST_PATH = 'manifest.json';
export const PHOTO_PREFIX = 'photos/';
export const RECORDS_PER_PAGE = 500;

const MAXIMUM_ENTRY_COUNT = 100_000;
const MAXIMUM_MANIFEST_BYTES = BYTES_PER_MB;
const MAXIMUM_ENTRY_BYTES = 50 * BYTES_PER_MB;
const MAXIMUM_RECORD_BYTES = 250 * BYTES_PER_MB;
const MAXIMUM_TOTAL_BYTES = 20_000 * BYTES_PER_MB;
const MAXIMUM_RECORD_COUNT = 2_000_000;

export type BundleProblem =
  'notBundle' | 'damaged' | 'newerVersion' | 'unexpectedFiles' | 'tooLarge' | 'empty';

export class BundleError extends Error {
  readonly problem: BundleProblem;

  constructor(problem: BundleProblem, detail: string, cause?: unknown) {
    super(`Bundle refused with problem=${problem}: ${detail}`, { cause });
    this.name = 'BundleError';
    this.problem = problem;
  }
}

const headerSchema = z.object({ format: z.literal(BUNDLE_FORMAT), version: z.int().positive() });
const manifestSchema = headerSchema.extend({
  exportedAt: instant,
  recordCounts: z.partialRecord(z.enum(RECORD_KINDS), z.int().nonnegative()),
});

export type Manifest = z.infer<typeof manifestSchema>;

function getPagePath(kind: RecordKind, pageIndex: number): string {
  return `records/${kind}-${String(pageIndex + 1).padStart(4, '0')}.json`;
}

export function listPagePaths({ recordCounts }: Manifest, kind: RecordKind): string[] {
  const pageCount = Math.ceil((recordCounts[kind] ?? 0) / RECORDS_PER_PAGE);
  return Array.from({ length: pageCount }, (_, pageIndex) => getPagePath(kind, pageIndex));
}

export function findManifestEntry(entries: ArchiveEntry[]): ArchiveEntry {
  const entry = entries.find(({ path }) => path === MANIFEST_PATH);
  if (entry === undefined || entry.size > MAXIMUM_MANIFEST_BYTES)
    throw new BundleError('notBundle', `${MANIFEST_PATH} is missing or too large`);
  return entry;
}

export function parseManifest(json: unknown): Manifest {
  const header = headerSchema.safeParse(json);
  if (!header.success) throw new BundleError('notBundle', header.error.message);
  if (header.data.version > BUNDLE_VERSION)
    throw new BundleError('newerVersion', `version=${header.data.version}`);
  const manifest = manifestSchema.safeParse(json);
  if (!manifest.success) throw new BundleError('damaged', manifest.error.message);
  const recordCount = countRecords(manifest.data);
  if (recordCount > MAXIMUM_RECORD_COUNT)
    throw new BundleError('tooLarge', `recordCount=${recordCount}`);
  return manifest.data;
}

export function countRecords({ recordCounts }: Manifest): number {
  return Object.values(recordCounts).reduce((sum, count) => sum + count, 0);
}

/** Checks the declared paths and sizes before extraction, and returns the pages and the photos. */
export function classifyEntries(
  entries: ArchiveEntry[],
  manifest: Manifest,
): { pages: ArchiveEntry[]; photos: ArchiveEntry[] } {
  const pagePaths = new Set(RECORD_KINDS.flatMap(kind => listPagePaths(manifest, kind)));
  const pages = entries.filter(({ path }) => pagePaths.has(path));
  const photos = entries.filter(({ path }) => isPhotoPath(path));
  const distinctPathCount = new Set(entries.map(({ path }) => path)).size;
  if (pages.length + photos.length + 1 !== entries.length || distinctPathCount !== entries.length)
    throw new BundleError('unexpectedFiles', 'an entry has an unknown or repeated path');
  if (
    entries.length > MAXIMUM_ENTRY_COUNT ||
    entries.some(({ size }) => size > MAXIMUM_ENTRY_BYTES) ||
    sumSizes(pages) > MAXIMUM_RECORD_BYTES ||
    sumSizes(entries) > MAXIMUM_TOTAL_BYTES
  ) {
    throw new BundleError('tooLarge', `${entries.length} entries of ${sumSizes(entries)} bytes`);
  }
  if (pages.length !== pagePaths.size)
    throw new BundleError('damaged', `found ${pages.length} of ${pagePaths.size} pages`);
  return { pages, photos };
}

function isPhotoPath(path: string): boolean {
  return path.startsWith(PHOTO_PREFIX) && PHOTO_NAME_PATTERN.test(path.slice(PHOTO_PREFIX.length));
}

function sumSizes(entries: ArchiveEntry[]): number {
  return entries.reduce((sum, { size }) => sum + size, 0);
}
