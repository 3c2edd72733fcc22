export type LibraryRouteParams = {
  PlaceDetail: { placeId: string };
  Tags: undefined;
  TagDetail: { tagId: string };
  Activities: undefined;
  Search: undefined;
};
