import type { BuiltInTransport } from '@/lib/detection/transport';
import type { Coordinate } from '@/lib/geo/coordinate';
import type { PathSection } from '@/lib/geo/path';
import type { WeatherReport } from '@/lib/interfaces/lookups';
import type { TagKind } from '@/lib/labels/tags';

/** An interval with the UTC offsets where it began and ended. `end` is null while it lasts. */
export interface Span {
  start: number;
  end: number | null;
  startOffsetMin: number;
  endOffsetMin: number | null;
}

export interface ClosedSpan extends Span {
  end: number;
  endOffsetMin: number;
}

export interface PlaceLabel extends Coordinate {
  id: string;
  name: string | null;
  city: string | null;
  countryCode: string | null;
}

export interface ActivityLabel {
  id: string;
  name: string;
  symbol: string;
  color: string;
  isDefault: boolean;
}

export interface TagLabel {
  id: string;
  name: string;
  kind: TagKind;
  color: string;
}

export interface TimelineVisit extends Span {
  id: string;
  isEndEstimated: boolean;
  rating: number | null;
  note: string;
  place: PlaceLabel;
  activity: ActivityLabel;
  tags: TagLabel[];
  weather: WeatherReport | null;
  weatherStatus: 'pending' | 'done' | 'unavailable';
}

export interface TimelineTrip extends ClosedSpan {
  id: string;
  distanceM: number;
  path: PathSection[];
  transport: { id: string; name: string; builtInTransport: BuiltInTransport | null };
}

interface RowBase {
  key: string;
  /** What is still in progress ends now. */
  span: ClosedSpan;
}

export type TimelineRow = RowBase &
  (
    | { type: 'visit'; visit: TimelineVisit }
    | { type: 'trip'; trip: TimelineTrip }
    | { type: 'moving' }
    | { type: 'gap' }
    | { type: 'offsetChange'; changeMin: number }
  );
