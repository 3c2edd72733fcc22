import type { YieldIfDue } from '@/lib/async/time-slicer';
import { createId } from '@/lib/create-id';
import { changeTrack, createDetectorState, detectVisits } from '@/lib/detection/detect-visits';
import { addSample, interruptTrack } from '@/lib/detection/segmenter';
import { EXIT_DURATION_MS, MAXIMUM_SPEED_MPS, VISIT_RADIUS_M } from '@/lib/detection/thresholds';
import type {
  DetectedTrip,
  DetectionEvent,
  DetectionResult,
  Sample,
  Track,
} from '@/lib/detection/types';
import { getDistanceM } from '@/lib/geo/coordinate';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '@/lib/time/durations';
import { ImportError } from './import-error';
import type { PointStore, TrackPoint } from './point-store';
import type { ImportedHistory } from './types';

const BATCH_SIZE = 500;

/** Runs the recorder's detector over `points`, with a state of its own, and closes the last visit. */
export async function detectHistory(
  points: PointStore,
  yieldIfDue: YieldIfDue,
): Promise<ImportedHistory> {
  const history: ImportedHistory = { visits: [], trips: [] };
  let state = createDetectorState();
  let batch: TrackPoint[] = [];
  let previous: TrackPoint | undefined;

  function applyResult(result: DetectionResult): void {
    state = result.state;
    for (const event of result.events) appendEvent(history, event);
  }
  function detectBatch({ endsRecording }: { endsRecording: boolean }): void {
    applyResult(detectVisits(state, batch, 0));
    if (endsRecording) applyResult(changeTrack(state, endRecording));
    batch = [];
  }

  for (const hourPoints of points.iterateHours()) {
    for (const point of hourPoints) {
      const endsRecording = previous !== undefined && isRecordingBreak(previous, point);
      if (endsRecording || batch.length === BATCH_SIZE) {
        detectBatch({ endsRecording });
        await yieldIfDue();
      }
      batch.push(point);
      previous = point;
    }
  }
  detectBatch({ endsRecording: true });
  if (history.visits.length + history.trips.length === 0) throw new ImportError('tooShort');
  return history;
}

/** False if no vehicle could cover the distance in time. Google rounds times to the minute. */
export function isReachable(from: Sample, to: Sample): boolean {
  const durationMs = Math.max(MINUTE_MS, to.ts - from.ts);
  return getDistanceM(from, to) <= (MAXIMUM_SPEED_MPS * durationMs) / SECOND_MS;
}

/** A new segment continues the old one after a short pause, or at the same place within a day. */
function isRecordingBreak(previous: TrackPoint, next: TrackPoint): boolean {
  if (previous.segmentIndex === next.segmentIndex) return false;
  const isSamePlace = getDistanceM(previous, next) <= VISIT_RADIUS_M;
  return next.ts - previous.ts > (isSamePlace ? DAY_MS : EXIT_DURATION_MS);
}

function endRecording(track: Track, events: DetectionEvent[]): void {
  // No later sample will confirm the ones that the outlier filter is holding.
  for (const sample of track.heldSamples.splice(0)) {
    if (isReachable(track.lastSample ?? sample, sample)) addSample(track, sample, events);
  }
  interruptTrack(track, track.lastSample?.ts ?? 0, events);
}

function appendEvent(history: ImportedHistory, event: DetectionEvent): void {
  const { visits } = history;
  if (event.type === 'visitStarted') {
    const id = createId();
    if (event.trip !== null) appendTrip(history, event.trip, id);
    visits.push({
      ...event.center,
      id,
      start: event.start,
      end: event.start,
      startOffsetMin: null,
      endOffsetMin: null,
      isEndEstimated: false,
      googlePlaceId: null,
      activityId: null,
    });
  } else if (event.type === 'visitEnded') {
    const visit = visits[visits.length - 1];
    if (visit === undefined) throw new Error('visitEnded must follow visitStarted');
    visit.end = event.end;
    visit.isEndEstimated = event.isEstimated;
  } else {
    appendTrip(history, event.trip, null);
  }
}

function appendTrip(
  { visits, trips }: ImportedHistory,
  { startsAtVisit, ...trip }: DetectedTrip,
  toVisitId: string | null,
): void {
  const points = trip.path.flatMap(section => section.points);
  const [origin, destination] = [points[0], points[points.length - 1]];
  if (origin === undefined || destination === undefined) return;
  trips.push({
    ...trip,
    id: createId(),
    startOffsetMin: null,
    endOffsetMin: null,
    fromVisitId: (startsAtVisit ? visits[visits.length - 1]?.id : null) ?? null,
    toVisitId,
    origin,
    destination,
    automaticTransport: trip.transport,
  });
}
