export type StorageRouteParams = {
  Storage: undefined;
  Export: undefined;
  /** `path` is a zip in the cache directory, which the screen removes when it closes. */
  BundleImport: { path: string };
  DeleteAllData: undefined;
};
