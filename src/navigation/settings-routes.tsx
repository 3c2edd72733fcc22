import { AboutScreen } from '@/screens/settings/AboutScreen';
import { LicensesScreen } from '@/screens/settings/LicensesScreen';
import { PrivacyScreen } from '@/screens/settings/PrivacyScreen';
import { SettingsScreen } from '@/screens/settings/SettingsScreen';
import { Stack } from './stack';

export const settingsRoutes = (
  <Stack.Group>
    <Stack.Screen name="Settings" component={SettingsScreen} />
    <Stack.Screen name="Privacy" component={PrivacyScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    <Stack.Screen name="Licenses" component={LicensesScreen} />
  </Stack.Group>
);
