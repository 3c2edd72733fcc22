import { useMutation, type UseMutationResult, useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { getAccessStatus, type RecordingStatus } from '@/lib/recording/recording-status';
import { useDependencies, useServices } from './contexts';
import { useIsForeground } from './use-app-state';

export function useRecordingStatus(): RecordingStatus {
  const { recorder } = useServices();
  return useSyncExternalStore(recorder.subscribe, recorder.getStatus);
}

export function useSetRecordingPaused(): UseMutationResult<void, Error, boolean> {
  const { recorder } = useServices();
  return useMutation({ mutationFn: (isPaused: boolean) => recorder.setPaused(isPaused) });
}

/** What the phone's settings allow, for onboarding, where the recorder is not running yet. */
export function useAccessStatus(): RecordingStatus {
  const { locationSource } = useDependencies();
  const isForeground = useIsForeground();
  const { data: access, refetch } = useQuery({
    queryKey: ['locationAccess', isForeground],
    queryFn: () => locationSource.getAccess(),
    gcTime: 0,
  });
  useEffect(
    () => locationSource.subscribeToAccess(() => void refetch()),
    [locationSource, refetch],
  );
  return access === undefined ? 'starting' : getAccessStatus(access, false);
}

/** Shows the system's location prompts, and resolves with what the answer allows. */
export function useRequestLocation(): UseMutationResult<RecordingStatus, Error, void> {
  const { locationSource } = useDependencies();
  return useMutation({
    async mutationFn() {
      await locationSource.requestPermission();
      return getAccessStatus(await locationSource.getAccess(), false);
    },
    meta: { errorMessageKey: 'onboarding.location.requestFailed' },
  });
}

export function useRetryRecording(): () => void {
  const { recorder } = useServices();
  return () => void recorder.refresh();
}

export function useAcceptClock(): UseMutationResult<void, Error, void> {
  const { recorder } = useServices();
  return useMutation({ mutationFn: () => recorder.acceptClock() });
}
