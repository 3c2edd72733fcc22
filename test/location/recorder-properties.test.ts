import fc from 'fast-check';
import { listTrips } from '@/db/repositories/trips';
import { listVisits } from '@/db/repositories/visits';
import { readHistory } from '../../dev/replay/read-history';
import { replayTrace } from '../../dev/replay/replay-trace';
import { createTestPhone, openTestDatabase } from '../support/phone';
import { createSample, parseTime } from '../support/samples';

const RUN_OPTIONS = { seed: 20_260_114, numRuns: 60 };

const stepArbitrary = fc.record({
  intervalS: fc.oneof(
    fc.integer({ min: 1, max: 120 }),
    fc.integer({ min: 120, max: 900 }),
    fc.constant(20_000),
  ),
  stepM: fc.oneof(
    { weight: 3, arbitrary: fc.integer({ min: -40, max: 40 }) },
    { weight: 2, arbitrary: fc.integer({ min: -400, max: 400 }) },
    { weight: 1, arbitrary: fc.integer({ min: -9000, max: 9000 }) },
  ),
  accuracyM: fc.constantFrom(null, 5, 20, 65, 150, 900),
  speedMps: fc.constantFrom(null, -1, 0, 1.4, 12),
  event: fc.constantFrom(null, null, null, 'stationary', 'moving'),
  isLate: fc.constantFrom(false, false, false, false, true),
});

/** Random walks with noise, silence, jumps and late deliveries. */
const traceArbitrary = fc
  .array(stepArbitrary, { minLength: 10, maxLength: 60, size: 'max' })
  .map(steps => {
    const samples = [];
    let [time, eastM] = [parseTime('00:00'), 0];
    for (const { intervalS, stepM, isLate, ...fields } of steps) {
      [time, eastM] = [time + intervalS * 1000, eastM + stepM];
      samples.splice(
        samples.length - (isLate ? 1 : 0),
        0,
        createSample({ time, eastM, ...fields }),
      );
    }
    return samples;
  });

async function replay(samples, batchSize = 200, restartsAfterBatch = false) {
  const phone = await createTestPhone();
  await replayTrace(phone, samples, { batchSize, restartsAfterBatch });
  return openTestDatabase(phone);
}

function checkTraces(checkTrace) {
  return fc.assert(
    fc.asyncProperty(traceArbitrary, fc.integer({ min: 1, max: 9 }), checkTrace),
    RUN_OPTIONS,
  );
}

it('never stores overlapping visits or trips', () =>
  checkTraces(async samples => {
    const database = await replay(samples);
    const spans = [...(await listVisits(database)), ...(await listTrips(database))].sort(
      (left, right) => left.start - right.start,
    );

    spans
      .slice(1)
      .forEach((span, index) =>
        expect(span.start).toBeGreaterThanOrEqual(spans[index].end ?? Infinity),
      );
  }));

it('ends each visit at least five minutes after its start', () =>
  checkTraces(async samples => {
    const visits = await listVisits(await replay(samples));

    for (const visit of visits)
      expect((visit.end ?? Infinity) - visit.start).toBeGreaterThanOrEqual(300_000);
  }));

it('joins each trip to its visits', () =>
  checkTraces(async samples => {
    const database = await replay(samples);
    const visits = new Map((await listVisits(database)).map(visit => [visit.id, visit]));

    for (const { start, end, fromVisitId, toVisitId } of await listTrips(database)) {
      expect([visits.get(fromVisitId)?.end ?? start, visits.get(toVisitId)?.start ?? end]).toEqual([
        start,
        end,
      ]);
    }
  }));

it('does not depend on the batch size or on restarts', () =>
  checkTraces(async (samples, batchSize) => {
    expect(await readHistory(await replay(samples, batchSize, true))).toEqual(
      await readHistory(await replay(samples)),
    );
  }));

it('does not depend on duplicates', () =>
  checkTraces(async (samples, delay) => {
    const withDuplicates = samples.flatMap((sample, index) => [
      sample,
      samples[Math.max(0, index - delay + 1)],
    ]);

    expect(await readHistory(await replay(withDuplicates))).toEqual(
      await readHistory(await replay(samples)),
    );
  }));
