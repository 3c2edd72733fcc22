import { Linking } from 'react-native';
import type { LinkSource } from '@/lib/interfaces/widgets';
import type { Spec } from '../specs/NativeRoamleafSystem';

/**
 * React Native starts before a scene connects, so `Linking` never learns of a link that launched
 * the app. The scene delegate holds each link instead, until it is taken here.
 */
export function createIosLinkSource(system: Spec): LinkSource {
  return {
    getInitialUrl: () => system.takePendingUrl(),
    subscribe(listener) {
      const subscription = system.onUrlReceived(async () => {
        const url = await system.takePendingUrl();
        if (url !== null) listener(url);
      });
      return () => subscription.remove();
    },
  };
}

export const androidLinkSource: LinkSource = {
  getInitialUrl: async () => (await Linking.getInitialURL()) ?? null,
  subscribe(listener) {
    const subscription = Linking.addEventListener('url', ({ url }) => listener(url));
    return () => subscription.remove();
  },
};
