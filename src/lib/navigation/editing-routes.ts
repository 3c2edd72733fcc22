export type EditingRouteParams = {
  VisitDetail: { visitId: string };
  TripDetail: { tripId: string };
};
