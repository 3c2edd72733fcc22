export type RootStackParams = {
  Home: undefined;
};

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's way to type `useNavigation`.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Merges into the library's interface.
    interface RootParamList extends RootStackParams {}
  }
}
