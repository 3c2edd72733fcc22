import type { Clock } from '@/lib/interfaces/clock';

export interface FakeClock extends Clock {
  /** Moves the clock, forwards or back, and fires the timers that are then due. */
  setTime(time: number): void;
  advance(durationMs: number): void;
  setTimeZone(timeZone: string): void;
}

/** A clock that moves only when told to. */
export function createFakeClock(initialTime: number, initialTimeZone: string): FakeClock {
  const timers = new Set<{ dueAt: number; callback: () => void }>();
  let now = initialTime;
  let timeZone = initialTimeZone;

  function setTime(time: number): void {
    now = time;
    for (const timer of [...timers]) {
      if (timer.dueAt <= now && timers.delete(timer)) timer.callback();
    }
  }

  return {
    getTime: () => now,
    getTimeZone: () => timeZone,
    schedule(callback, delayMs) {
      const timer = { dueAt: now + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    setTime,
    advance: durationMs => setTime(now + durationMs),
    setTimeZone(nextTimeZone) {
      timeZone = nextTimeZone;
    },
  };
}
