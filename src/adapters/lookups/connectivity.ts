import NetInfo from '@react-native-community/netinfo';
import { createEmitter } from '@/lib/async/emitter';
import type { Connectivity } from '@/lib/interfaces/lookups';

export function createConnectivity(): Connectivity {
  const changes = createEmitter();
  let isOnline = true;
  // By default NetInfo probes a Google host every minute. This must precede any other call.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => {
    const wasOnline = isOnline;
    isOnline = isConnected !== false;
    if (isOnline !== wasOnline) changes.emit();
  });
  return { isOnline: () => isOnline, subscribe: changes.subscribe };
}
