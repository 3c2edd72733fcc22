import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { QueryProvider } from '@/components/app/QueryProvider';
import { UiPlatformContext } from '@/components/ui/theme';
import { ToastProvider } from '@/components/ui/Toast';
import { DependenciesContext } from '@/hooks/contexts';
import { useStartup } from '@/hooks/use-startup';
import { AppGate } from '@/navigation/AppGate';
import type { Runtime } from '@/runtime/runtime';

interface AppProps {
  runtime: Runtime;
}

export function App({ runtime }: AppProps): ReactElement {
  const isDark = useColorScheme() === 'dark';
  return (
    <GestureHandlerRootView>
      <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <I18nextProvider i18n={runtime.i18n}>
          <DependenciesContext value={runtime.dependencies}>
            <UiPlatformContext value={runtime.dependencies.uiPlatform}>
              <ToastProvider>
                <QueryProvider>
                  <AppContent runtime={runtime} />
                </QueryProvider>
              </ToastProvider>
            </UiPlatformContext>
          </DependenciesContext>
        </I18nextProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function AppContent({ runtime }: AppProps): ReactElement {
  return <AppGate startup={useStartup(runtime)} />;
}
