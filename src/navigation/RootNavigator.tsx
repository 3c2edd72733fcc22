import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { PortalHost } from '@rn-primitives/portal';
import type { ReactElement } from 'react';
import { MissingPlaceSheet } from '@/components/shortcuts/MissingPlaceSheet';
import { useThemeColors } from '@/components/ui/theme';
import { useDependencies } from '@/hooks/contexts';
import { useLifecycle } from '@/hooks/use-startup';
import { HomeScreen } from '@/screens/home/HomeScreen';
import { editingRoutes } from './editing-routes';
import { importRoutes } from './import-routes';
import { insightsRoutes } from './insights-routes';
import { journalRoutes } from './journal-routes';
import { libraryRoutes } from './library-routes';
import { createLinking } from './linking';
import { settingsRoutes } from './settings-routes';
import { storageRoutes } from './storage-routes';
import { widgetsRoutes } from './widgets-routes';
import { Stack } from './stack';

export function RootNavigator(): ReactElement {
  const { background, card, primary, border, foreground } = useThemeColors();
  const colors = { ...DefaultTheme.colors, background, card, primary, border, text: foreground };
  const { linkSource } = useDependencies();
  useLifecycle();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors }}
      documentTitle={{ enabled: false }}
      linking={linkSource === null ? undefined : createLinking(linkSource)}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Screen name="Home" component={HomeScreen} />
        {editingRoutes}
        {libraryRoutes}
        {insightsRoutes}
        {journalRoutes}
        {settingsRoutes}
        {widgetsRoutes}
        {storageRoutes}
        {importRoutes}
      </Stack.Navigator>
      <MissingPlaceSheet />
      <PortalHost />
    </NavigationContainer>
  );
}
