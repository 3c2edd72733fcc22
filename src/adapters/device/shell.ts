import { Linking, Platform } from 'react-native';
import BootSplash from 'react-native-bootsplash';
import type { AppShell } from '@/lib/interfaces/device';

export const appShell: AppShell = {
  hideSplash: () => void BootSplash.hide({ fade: true }),
  openSettings: () => void Linking.openSettings(),
  openLocationSettings() {
    if (Platform.OS === 'android')
      void Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
    else void Linking.openSettings();
  },
};
