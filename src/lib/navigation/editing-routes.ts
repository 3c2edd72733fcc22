import type { PlaceChoice } from '@/lib/editing/types';
import type { Coordinate } from '@/lib/geo/coordinate';
import type { DayKey, TimeRange } from '@/lib/time/days';

/** `PickOnMap` returns its result to the screen that opened it as `pickedPlace`. */
export type EditingRouteParams = {
  VisitDetail: { visitId: string; pickedPlace?: PlaceChoice };
  NewVisit: { day: DayKey; range?: TimeRange; pickedPlace?: PlaceChoice };
  PickOnMap: { near: Coordinate | null; returnTo: 'VisitDetail' | 'NewVisit' };
  TripDetail: { tripId: string };
};
