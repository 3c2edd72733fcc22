export type ImportRouteParams = {
  Import: undefined;
};
