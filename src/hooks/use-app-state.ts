import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useDependencies } from './contexts';

export function useIsForeground(): boolean {
  return useSyncExternalStore(subscribeToAppState, () => AppState.currentState !== 'background');
}

export function useIsOnline(): boolean {
  const { connectivity } = useDependencies();
  return useSyncExternalStore(connectivity.subscribe, connectivity.isOnline);
}

function subscribeToAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}
