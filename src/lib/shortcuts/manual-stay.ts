import { changeTrack, createDetectorState, detectVisits } from '@/lib/detection/detect-visits';
import {
  addSample,
  confirmDeparture,
  endVisit,
  startTripFromVisit,
  startVisit,
} from '@/lib/detection/segmenter';
import { CORE_RADIUS_M, EXIT_DURATION_MS } from '@/lib/detection/thresholds';
import { createSampleAt } from '@/lib/detection/trip-builder';
import type { DetectionResult, DetectorState, Sample } from '@/lib/detection/types';
import type { Coordinate } from '@/lib/geo/coordinate';

/** Where the user was at the instant `ts`. */
export interface Fix extends Coordinate {
  ts: number;
}

/**
 * Ends the visit or trip in progress and starts a stay at `fix`, which the detector ends like any
 * other. The last event is the start of that stay.
 */
export function startManualStay(previous: DetectorState, fix: Fix): DetectionResult {
  const stop: Sample = { ...createSampleAt(fix, fix.ts), event: 'stationary' };
  const arrival = detectVisits(previous, [stop], fix.ts);
  const { state, events } = changeTrack(arrival.state, (track, trackEvents) => {
    // The user vouches for this position, so neither a jump nor a departure awaits confirmation.
    for (const sample of track.heldSamples.splice(0)) addSample(track, sample, trackEvents);
    confirmDeparture(track, fix.ts + EXIT_DURATION_MS, trackEvents);
    if (track.stay !== null) endVisit(track, fix.ts, false, trackEvents);

    const center = { lat: fix.lat, lon: fix.lon, weight: 1 / CORE_RADIUS_M ** 2 };
    startVisit(track, { center, start: fix.ts, end: fix.ts }, trackEvents);
    track.lastSample = stop;
    track.isStill = true;
  });
  return { state, events: [...arrival.events, ...events] };
}

export interface Replay {
  /** The start of the trip that led to the stay, if there is one. */
  origin: Fix | null;
  /** The samples from `origin`, or else from the stay, onwards. */
  samples: Sample[];
  until: number;
}

export interface ManualStayResult {
  /** Its last event is the start of the stay. */
  arrival: DetectionResult;
  /** What followed the start. */
  remainder: DetectionResult;
}

/** Detects again over samples that were already read, as if the stay at `fix` had been known. */
export function replayManualStay(fix: Fix, { origin, samples, until }: Replay): ManualStayResult {
  const departure = changeTrack(createDetectorState(), track => {
    if (origin !== null) startTripFromVisit(track, origin, origin.ts);
  });
  const earlierSamples = samples.filter(sample => sample.ts <= fix.ts);
  const laterSamples = samples.filter(sample => sample.ts > fix.ts);
  const { state, events } = startManualStay(
    detectVisits(departure.state, earlierSamples, 0).state,
    fix,
  );
  return {
    arrival: { state, events: events.slice(-1) },
    remainder: detectVisits(state, laterSamples, until),
  };
}
