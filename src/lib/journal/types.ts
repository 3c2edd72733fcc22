import type { DayKey } from '@/lib/time/days';
import type { TimelineVisit } from '@/lib/timeline/types';

/** Both days are included. */
export interface DayRange {
  from: DayKey;
  to: DayKey;
}

export interface Travelogue extends DayRange {
  id: string;
  title: string;
  /** A file name in the photo directory. Null shows generated artwork. */
  coverUri: string | null;
}

export interface TravelogueSummary extends Travelogue {
  placeCount: number;
  photoCount: number;
}

export interface StoredPhoto {
  /** A file name in the photo directory. */
  photoUri: string;
  photoAspectRatio: number;
}

export interface TextBlock {
  type: 'text';
  id: string;
  text: string;
}

export interface PhotoBlock extends StoredPhoto {
  type: 'photo';
  id: string;
  /** The caption. */
  text: string;
}

export interface VisitBlock {
  type: 'visit';
  id: string;
  visitId: string | null;
  /** Null when the visit has been deleted. */
  visit: TimelineVisit | null;
}

export type Block = TextBlock | PhotoBlock | VisitBlock;

export interface TravelogueContent extends Travelogue {
  blocks: Block[];
}

/** What the user has typed since the editor opened. */
export interface TextEdits {
  title?: string;
  /** By block id. */
  blockTexts: Record<string, string>;
}
