export type SettingsRouteParams = {
  Settings: undefined;
  Privacy: undefined;
};
