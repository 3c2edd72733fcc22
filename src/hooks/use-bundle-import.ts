import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { BundleError, type BundleProblem } from '@/lib/storage/bundle-format';
import type { BundlePreview, BundleSummary } from '@/lib/storage/contents';
import { describeBundle } from '@/services/bundle/describe-contents';
import { importBundle } from '@/services/bundle/import-bundle';
import { planHistory } from '@/services/bundle/plan-history';
import { type Bundle, readBundle } from '@/services/bundle/read-bundle';
import { useDependencies, useServices } from './contexts';

export type BundleImport =
  | { status: 'reading'; progress: number }
  | { status: 'preview'; preview: BundlePreview; confirm: () => void }
  | { status: 'merging' }
  | { status: 'done'; summary: BundleSummary }
  | { status: 'refused'; problem: BundleProblem }
  | { status: 'failed'; retry: () => void };

interface OpenedBundle {
  bundle: Bundle;
  preview: BundlePreview;
}

/** Reads the cached zip at `path`, merges it once confirmed, and removes it on unmount. */
export function useBundleImport(path: string): BundleImport {
  const { database } = useServices();
  const dependencies = useDependencies();
  const { reading, progress, retry } = useBundleReader(path);
  const merging = useMutation({
    mutationFn: (bundle: Bundle) => importBundle(database, dependencies, bundle),
    meta: { errorMessageKey: null },
  });
  const { fileSystem } = dependencies;
  // The system also clears the cache, so a failed removal loses nothing.
  useEffect(() => () => void fileSystem.remove(path).catch(() => undefined), [fileSystem, path]);

  if (reading.isError) return describeFailure(reading.error, retry);
  if (!reading.isSuccess) return { status: 'reading', progress };
  const confirm = (): void => merging.mutate(reading.data.bundle);
  if (merging.isError) return describeFailure(merging.error, confirm);
  if (merging.isSuccess) return { status: 'done', summary: merging.data };
  if (merging.isPending) return { status: 'merging' };
  return { status: 'preview', preview: reading.data.preview, confirm };
}

/** A mutation and not a query: each commit would make a query read the whole file again. */
function useBundleReader(path: string): {
  reading: UseMutationResult<OpenedBundle, Error, AbortSignal>;
  progress: number;
  retry: () => void;
} {
  const { database } = useServices();
  const dependencies = useDependencies();
  const [progress, setProgress] = useState(0);
  const [attempt, setAttempt] = useState(0);
  const reading = useMutation({
    async mutationFn(signal: AbortSignal) {
      const bundle = await readBundle(dependencies, path, { signal, onProgress: setProgress });
      const { visitCounts } = await planHistory(database, bundle, dependencies.clock.getTime());
      const { exportedAt } = bundle;
      return { bundle, preview: { exportedAt, contents: describeBundle(bundle), visitCounts } };
    },
    meta: { errorMessageKey: null },
  });
  const { mutate } = reading;
  useEffect(() => {
    const controller = new AbortController();
    mutate(controller.signal);
    return () => controller.abort();
  }, [mutate, attempt]);
  return { reading, progress, retry: () => setAttempt(attempt + 1) };
}

function describeFailure(error: Error, retry: () => void): BundleImport {
  return error instanceof BundleError
    ? { status: 'refused', problem: error.problem }
    : { status: 'failed', retry };
}
