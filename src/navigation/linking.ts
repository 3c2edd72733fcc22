import type { LinkingOptions } from '@react-navigation/native';
import type { LinkSource } from '@/lib/interfaces/widgets';
import { LINK_PREFIX, parseLinkPath } from '@/lib/navigation/links';
import type { RootStackParams } from '@/lib/navigation/routes';

export function createLinking(linkSource: LinkSource): LinkingOptions<RootStackParams> {
  return {
    prefixes: [LINK_PREFIX],
    // With an initial route, a link to the running app pushes its screen instead of resetting.
    config: { initialRouteName: 'Home', screens: {} },
    getInitialURL: () => linkSource.getInitialUrl(),
    subscribe: listener => linkSource.subscribe(listener),
    getStateFromPath(path) {
      const route = parseLinkPath(path);
      return route === null ? undefined : { routes: [{ name: 'Home' }, route] };
    },
  };
}
