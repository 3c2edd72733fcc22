import type { i18n as I18n } from 'i18next';
import type { ReactElement } from 'react';
import { I18nextProvider } from 'react-i18next';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { QueryProvider } from '@/components/app/QueryProvider';
import { UiPlatformContext } from '@/components/ui/theme';
import { ToastProvider } from '@/components/ui/Toast';
import type { UiPlatform } from '@/lib/interfaces/device';
import type { WidgetChooserProps } from '@/lib/interfaces/widgets';
import { WidgetChooserScreen } from '@/screens/widgets/WidgetChooserScreen';

interface WidgetChooserRootProps extends WidgetChooserProps {
  i18n: I18n;
  uiPlatform: UiPlatform;
}

/** A second React root: Android's launcher opens it in its own activity, without the app. */
export function WidgetChooserRoot({
  i18n,
  uiPlatform,
  ...props
}: WidgetChooserRootProps): ReactElement {
  return (
    <SafeAreaProvider>
      <I18nextProvider i18n={i18n}>
        <UiPlatformContext value={uiPlatform}>
          <ToastProvider>
            <QueryProvider>
              <WidgetChooserScreen {...props} />
            </QueryProvider>
          </ToastProvider>
        </UiPlatformContext>
      </I18nextProvider>
    </SafeAreaProvider>
  );
}
