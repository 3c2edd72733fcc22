export interface Clock {
  /** UTC milliseconds. */
  getTime(): number;
  /** The device's IANA zone. Hermes caches the offset of local `Date`, so never rely on that. */
  getTimeZone(): string;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels it. */
  schedule(callback: () => void, delayMs: number): () => void;
}
