import {
  useMutation,
  type UseMutationResult,
  useQuery,
  useQueryClient,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { ZIP_MIME_TYPE } from '@/lib/storage/bundle-format';
import type { DataContents } from '@/lib/storage/contents';
import { splitPath } from '@/lib/storage/paths';
import type { SnapshotStatus, StorageMode } from '@/lib/storage/snapshot-status';
import { deleteAllData } from '@/runtime/delete-all-data';
import { describeStoredData } from '@/services/bundle/describe-contents';
import { useHomeStore } from '@/stores/home-store';
import { useInsightsStore } from '@/stores/insights-store';
import { useMapStore } from '@/stores/map-store';
import { useDependencies, useServices } from './contexts';
import { useIsForeground } from './use-app-state';
import { useDatabaseQuery } from './use-database';

const STATUS_KEY = ['snapshotStatus'];

export function useSnapshotStatus(): UseQueryResult<SnapshotStatus> {
  const { snapshots } = useServices().storage;
  const queryClient = useQueryClient();
  const isForeground = useIsForeground();
  useEffect(() => {
    const reload = (): void => void queryClient.invalidateQueries({ queryKey: STATUS_KEY });
    // The user may have signed in to iCloud while the app was away.
    if (isForeground) reload();
    return snapshots.subscribe(reload);
  }, [snapshots, queryClient, isForeground]);
  return useQuery({ queryKey: STATUS_KEY, queryFn: snapshots.getStatus });
}

export function useSetStorageMode(): UseMutationResult<void, Error, StorageMode> {
  const { snapshots } = useServices().storage;
  return useMutation({ mutationFn: (mode: StorageMode) => snapshots.setMode(mode) });
}

export function usePrepareSnapshot(): () => void {
  const { snapshots } = useServices().storage;
  return () => void snapshots.prepare();
}

/** Shares a copy of the snapshot at the given path. */
export function useShareSnapshot(): UseMutationResult<void, Error, string> {
  const { fileSystem, shareSheet } = useDependencies();
  return useMutation({
    async mutationFn(path: string) {
      const copyPath = `${fileSystem.cacheDirectory}/exports/${splitPath(path).name}`;
      await fileSystem.copy(path, copyPath);
      await shareSheet.shareFile(copyPath, ZIP_MIME_TYPE);
    },
    meta: { errorMessageKey: 'storage.export.failedMessage' },
  });
}

export function useStoredContents(): UseQueryResult<DataContents> {
  return useDatabaseQuery(['storedContents'], describeStoredData);
}

/** Creates the bundle and opens the share sheet. `progress` goes from 0 to 1. */
export function useExport(): { exporting: UseMutationResult<void, Error, void>; progress: number } {
  const { storage } = useServices();
  const { shareSheet } = useDependencies();
  const [progress, setProgress] = useState(0);
  const exporting = useMutation({
    async mutationFn() {
      setProgress(0);
      await shareSheet.shareFile(await storage.exportBundle(setProgress), ZIP_MIME_TYPE);
    },
    meta: { errorMessageKey: null },
  });
  return { exporting, progress };
}

/** On success the app shows onboarding, because its flag is one of the deleted preferences. */
export function useDeleteAllData(): UseMutationResult<void, Error, void> {
  const services = useServices();
  const dependencies = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteAllData(services, dependencies),
    async onSuccess() {
      useHomeStore.setState(useHomeStore.getInitialState());
      useInsightsStore.setState(useInsightsStore.getInitialState());
      useMapStore.setState(useMapStore.getInitialState());
      await queryClient.resetQueries();
    },
    meta: { errorMessageKey: null },
  });
}
