import { writeFile } from '@dr.pogodin/react-native-fs';
import type { WidgetHost } from '@/lib/interfaces/widgets';
import type { Spec } from '../specs/NativeRoamleafSystem';
import { prepareSharedDirectory } from './shared-directory';

export function createIosWidgetHost(system: Spec): WidgetHost {
  return {
    async publish(snapshot) {
      const path = `${await prepareSharedDirectory()}/widgets.json`;
      await writeFile(path, JSON.stringify(snapshot), 'utf8');
      system.reloadWidgets();
    },
  };
}
