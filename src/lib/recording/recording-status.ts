import type { LocationAccess } from '@/lib/interfaces/location-source';

export type RecordingStatus =
  | 'starting'
  | 'paused'
  | 'permissionUndetermined'
  | 'serviceDisabled'
  | 'permissionDenied'
  | 'approximate'
  | 'clockBehind'
  | 'saveFailed'
  | 'whenInUse'
  | 'powerSaving'
  | 'recording';

/** The status that the user's choices and the phone's settings allow. */
export function getAccessStatus(access: LocationAccess, isPaused: boolean): RecordingStatus {
  if (isPaused) return 'paused';
  if (!access.isServiceEnabled) return 'serviceDisabled';
  if (access.permission === 'undetermined') return 'permissionUndetermined';
  if (access.permission === 'denied') return 'permissionDenied';
  if (!access.isPrecise) return 'approximate';
  if (access.permission === 'whenInUse') return 'whenInUse';
  return access.isPowerSaving ? 'powerSaving' : 'recording';
}

export function isRecording(status: RecordingStatus): boolean {
  return status === 'recording' || status === 'powerSaving' || status === 'whenInUse';
}
