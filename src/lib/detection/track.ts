import type { Track } from './types';

export function createTrack(): Track {
  return {
    lastSample: null,
    isStill: false,
    heldSamples: [],
    candidate: [],
    stay: null,
    trip: null,
    settledUntil: 0,
  };
}

/** Copies every part that the stages mutate. Samples and points are immutable and shared. */
export function copyTrack(track: Track): Track {
  const { stay, trip } = track;
  return {
    ...track,
    heldSamples: track.heldSamples.slice(),
    candidate: track.candidate.slice(),
    stay: stay && { ...stay, exitSamples: stay.exitSamples.slice() },
    trip: trip && {
      ...trip,
      points: trip.points.slice(),
      distanceByTransport: { ...trip.distanceByTransport },
    },
  };
}
