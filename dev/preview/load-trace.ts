import { getDayInZone } from '@/lib/time/days';
import { DAY_MS, MINUTE_MS } from '@/lib/time/durations';
import { resolveTimeZone } from '@/lib/time/time-zone';
import type { Services } from '@/runtime/services';
import { useHomeStore } from '@/stores/home-store';
import type { FakeDependencies } from '../fakes/dependencies';
import { parseTrace } from '../replay/parse-trace';

/** Records a CSV trace, moved by whole days to follow the history, and opens its first day. */
export async function loadTrace(
  phone: FakeDependencies,
  { recorder }: Services,
  csv: string,
): Promise<void> {
  const { clock, locationSource } = phone;
  const samples = parseTrace(csv).sort((left, right) => left.ts - right.ts);
  const [first, last] = [samples[0], samples.at(-1)];
  if (first === undefined || last === undefined) return;
  const shiftMs = Math.ceil((clock.getTime() - first.ts) / DAY_MS) * DAY_MS;

  // Pausing closes the open visit, which the trace does not continue.
  await recorder.setPaused(true);
  clock.setTimeZone(resolveTimeZone(last, clock.getTimeZone(), last.ts));
  locationSource.setPosition(last);
  await recorder.runExclusive(async () => {
    locationSource.deliver(samples.map(sample => ({ ...sample, ts: sample.ts + shiftMs })));
    clock.setTime(last.ts + shiftMs + 10 * MINUTE_MS);
  });
  await recorder.setPaused(false);
  useHomeStore.getState().selectDay(getDayInZone(first.ts + shiftMs, clock.getTimeZone()));
}
