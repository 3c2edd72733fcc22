export type SettingsRouteParams = {
  Settings: undefined;
  Privacy: undefined;
  About: undefined;
  Licenses: undefined;
};
