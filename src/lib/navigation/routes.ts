import type { EditingRouteParams } from './editing-routes';
import type { ImportRouteParams } from './import-routes';
import type { InsightsRouteParams } from './insights-routes';
import type { JournalRouteParams } from './journal-routes';
import type { LibraryRouteParams } from './library-routes';
import type { SettingsRouteParams } from './settings-routes';
import type { StorageRouteParams } from './storage-routes';
import type { WidgetsRouteParams } from './widgets-routes';

export type RootStackParams = { Home: undefined } & EditingRouteParams &
  LibraryRouteParams &
  InsightsRouteParams &
  JournalRouteParams &
  SettingsRouteParams &
  WidgetsRouteParams &
  StorageRouteParams &
  ImportRouteParams;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges into the library's interface.
    interface RootParamList extends RootStackParams {}
  }
}
