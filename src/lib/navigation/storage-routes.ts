export type StorageRouteParams = {
  Storage: undefined;
  BundleImport: { path: string };
};
