import fc from 'fast-check';
import { coveredCells, places, tags } from '@/db/schema';
import { decodePath } from '@/lib/geo/path';
import { STARTER_ACTIVITIES, TRANSPORT_TAGS } from '@/lib/labels/starter-labels';
import { MINUTE_MS } from '@/lib/time/durations';
import {
  createGoogleActivity,
  createGoogleCommute,
  createGooglePath,
  createGoogleVisit,
  formatAndroidExport,
  formatLatLng,
  formatTime,
  importOnNewPhone,
  listSpans,
} from '../../support/import-files';
import { parseTime } from '../../support/samples';

const importSegments = (segments, extras) =>
  importOnNewPhone(formatAndroidExport(segments, extras));
const listRoutePoints = trip => decodePath(trip.pathJson).flatMap(section => section.points);

describe('visits', () => {
  it('stores the visits in time order, whatever the file order', async () => {
    const { visits } = await importSegments(createGoogleCommute().reverse());

    expect(listSpans(visits)).toEqual(['07:00-08:00', '08:20-17:00', '17:20-19:00']);
  });

  it('gives visits with the same place id one place', async () => {
    const { visits } = await importSegments([
      createGoogleVisit('07:00', '08:00', { placeId: 'park' }),
      createGoogleVisit('09:00', '10:00', { placeId: 'park', eastM: 300 }),
    ]);

    expect(visits[0].placeId).toBe(visits[1].placeId);
  });

  it('keeps adjacent places with different ids separate', async () => {
    const { summary } = await importSegments([
      createGoogleVisit('07:00', '08:00'),
      createGoogleVisit('09:00', '10:00', { eastM: 20 }),
    ]);

    expect(summary.placeCount).toBe(2);
  });

  it('groups visits without a place id by position', async () => {
    const { summary } = await importSegments([
      createGoogleVisit('07:00', '08:00', { placeId: undefined }),
      createGoogleVisit('09:00', '10:00', { placeId: undefined, eastM: 5000 }),
      createGoogleVisit('11:00', '12:00', { placeId: undefined, eastM: 10 }),
    ]);

    expect(summary.placeCount).toBe(2);
  });

  it('leaves a new place unnamed until its look-up', async () => {
    const { database } = await importSegments([
      createGoogleVisit('07:00', '08:00', { semanticType: 'UNKNOWN' }),
    ]);

    expect(await database.select().from(places)).toMatchObject([
      { name: null, lookupStatus: 'pending', countryCode: 'GB' },
    ]);
  });

  it("gives Google's home place the Home activity", async () => {
    const { visits } = await importSegments([
      createGoogleVisit('07:00', '08:00', { semanticType: 'INFERRED_HOME' }),
    ]);

    expect(visits[0].activityId).toBe(STARTER_ACTIVITIES.home.id);
  });

  it.each([0, 1])('keeps the outer of two nested visits when it has level %i', async level => {
    const { visits, summary } = await importSegments([
      createGoogleVisit('10:00', '11:00', { hierarchyLevel: 1 - level, eastM: 20 }),
      createGoogleVisit('09:00', '12:00', { hierarchyLevel: level }),
    ]);

    expect(listSpans(visits)).toEqual(['09:00-12:00']);
    expect(summary.skipped.nestedCount).toBe(1);
  });

  it('skips and counts a visit without an end', async () => {
    const { visits, summary } = await importSegments([
      createGoogleVisit('07:00', '08:00'),
      { ...createGoogleVisit('09:00', '10:00'), endTime: undefined },
    ]);

    expect(listSpans(visits)).toEqual(['07:00-08:00']);
    expect(summary.skipped.incompleteCount).toBe(1);
  });

  it('skips and counts a visit that ends in the future', async () => {
    const { summary } = await importSegments([
      createGoogleVisit('07:00', '08:00'),
      createGoogleVisit('09:00', '999:00'),
    ]);

    expect(summary).toMatchObject({ visitCount: 1, skipped: { misdatedCount: 1 } });
  });
});

describe('offsets', () => {
  const visit = {
    ...createGoogleVisit('07:00', '08:00'),
    startTime: '2025-07-01T09:00:00.000+02:00',
    endTime: '2025-07-01T10:00:00.000+02:00',
  };

  it('keeps the offsets of the timestamps', async () => {
    const { visits } = await importSegments([visit]);

    expect(visits).toMatchObject([{ startOffsetMin: 120, endOffsetMin: 120 }]);
  });

  it('prefers the explicit offset fields', async () => {
    const { visits } = await importSegments([{ ...visit, endTimeTimezoneUtcOffsetMinutes: -300 }]);

    expect(visits).toMatchObject([{ startOffsetMin: 120, endOffsetMin: -300 }]);
  });

  it('takes the offsets of UTC timestamps from the coordinates', async () => {
    const span = { startTime: '2025-07-01T09:00:00Z', endTime: '2025-07-01T10:00:00Z' };

    const { visits } = await importSegments([{ ...visit, ...span }]);

    expect(visits).toMatchObject([{ startOffsetMin: 60, endOffsetMin: 60 }]);
  });

  it('reports the local days of the first and the last record', async () => {
    const { summary } = await importSegments([
      { ...visit, startTime: '2025-07-01T00:30:00+02:00' },
      createGoogleVisit('07:00', '08:00'),
    ]);

    expect(summary.days).toEqual({ first: '2025-07-01', last: '2026-01-14' });
  });
});

describe('trips', () => {
  it('links each trip to the visits at its ends', async () => {
    const { visits, trips } = await importSegments(createGoogleCommute());

    expect(trips).toMatchObject([
      { fromVisitId: visits[0].id, toVisitId: visits[1].id },
      { fromVisitId: visits[1].id, toVisitId: visits[2].id },
    ]);
  });

  it('joins consecutive activities into one trip with the main transport', async () => {
    const { trips } = await importSegments([
      createGoogleActivity('08:00', '08:20', { distanceMeters: 900 }),
      createGoogleActivity('08:25', '08:35', { type: 'IN_SUBWAY', distanceMeters: 6000 }),
    ]);

    expect(listSpans(trips)).toEqual(['08:00-08:35']);
    expect(trips).toMatchObject([{ distanceM: 6900, transportTagId: TRANSPORT_TAGS.train.id }]);
  });

  it('keeps activities that are hours apart as separate trips', async () => {
    const { trips } = await importSegments([
      createGoogleActivity('08:00', '08:20'),
      createGoogleActivity('14:00', '14:20'),
    ]);

    expect(listSpans(trips)).toEqual(['08:00-08:20', '14:00-14:20']);
  });

  it('classifies an unknown transport type by speed', async () => {
    const { trips } = await importSegments([
      createGoogleActivity('08:00', '08:05', { type: 'UNKNOWN_ACTIVITY_TYPE' }),
    ]);

    expect(trips).toMatchObject([{ distanceM: 1400, transportTagId: TRANSPORT_TAGS.cycling.id }]);
  });

  it('creates one custom tag for a transport type without a built-in one', async () => {
    const { database, trips } = await importSegments([
      createGoogleActivity('08:00', '08:20', { type: 'IN_FERRY' }),
      createGoogleActivity('14:00', '14:20', { type: 'IN_FERRY' }),
    ]);

    const ferry = (await database.select().from(tags)).find(tag => tag.name === 'Ferry');
    expect(trips.map(trip => trip.transportTagId)).toEqual([ferry.id, ferry.id]);
  });

  it('assigns path points to the activity by time', async () => {
    const { trips } = await importSegments([
      createGoogleActivity('08:00', '08:20'),
      createGooglePath([
        ['08:10', 700, 400],
        ['09:30', 9000, 9000],
      ]),
    ]);

    expect(listRoutePoints(trips[0])).toHaveLength(3);
  });

  it('counts path points outside every visit and activity', async () => {
    const { summary } = await importSegments([
      createGoogleVisit('07:00', '08:00'),
      createGooglePath([
        ['07:30', 0, 0],
        ['09:30', 900, 0],
      ]),
    ]);

    expect(summary.skipped.unassignedCount).toBe(1);
  });

  it('drops a path point that no vehicle could reach', async () => {
    const { trips } = await importSegments([
      createGoogleActivity('08:00', '08:20'),
      createGooglePath([['08:10', 0, 3_000_000]]),
    ]);

    expect(trips[0].distanceM).toBe(1400);
  });

  it('uses raw positions for an activity without path points', async () => {
    const position = { LatLng: formatLatLng(700, 400), timestamp: formatTime('08:10') };

    const { trips } = await importSegments([createGoogleActivity('08:00', '08:20')], {
      rawSignals: [{ wifiScan: {} }, { position }],
    });

    expect(listRoutePoints(trips[0])).toHaveLength(3);
  });

  it.each([
    ['IN_TRAIN', 4],
    ['FLYING', 0],
  ])('%s over 30 km covers %i cells', async (type, cellCount) => {
    const { database } = await importSegments([
      createGoogleActivity('08:00', '08:20', { type, toM: 30_000 }),
      createGooglePath([['08:10', 15_000, 0]]),
    ]);

    expect(await database.select().from(coveredCells)).toHaveLength(cellCount);
  });
});

it('reads the iOS shape', async () => {
  const span = {
    startTime: '2025-07-07T08:00:00.000-04:00',
    endTime: '2025-07-07T08:20:00.000-04:00',
  };
  const activity = {
    start: 'geo:40.75,-73.98',
    end: 'geo:40.73,-73.99',
    distanceMeters: '2400.5',
    topCandidate: { type: 'in bus' },
  };
  const timelinePath = [{ point: 'geo:40.74,-73.97', durationMinutesOffsetFromStartTime: '10' }];
  const visit = {
    hierarchyLevel: '1',
    topCandidate: { placeID: 'a', placeLocation: 'geo:40.73,-73.99' },
  };

  const { visits, trips } = await importOnNewPhone(
    JSON.stringify([
      { ...span, activity },
      { ...span, timelinePath },
      { startTime: span.endTime, endTime: '2025-07-07T09:00:00.000-04:00', visit },
    ]),
  );

  expect(listSpans(visits)).toEqual(['12:20-13:00']);
  expect(trips).toMatchObject([{ distanceM: 2401, transportTagId: TRANSPORT_TAGS.bus.id }]);
  expect(listRoutePoints(trips[0])).toHaveLength(3);
});

it('runs the detector over an export that has only path points', async () => {
  const { trips } = await importSegments([
    createGooglePath([
      ['08:00', 0, 0],
      ['08:02', 0, 3_000_000],
      ['08:04', 400, 0],
    ]),
  ]);

  expect(trips).toMatchObject([{ distanceM: 400 }]);
});

it('stores no overlap for any arrangement of visits and activities', async () => {
  const segmentArbitrary = fc
    .tuple(fc.boolean(), fc.nat(300), fc.integer({ min: 1, max: 90 }))
    .map(([isVisit, startMin, durationMin]) => {
      const start = parseTime('06:00') + startMin * MINUTE_MS;
      const createSegment = isVisit ? createGoogleVisit : createGoogleActivity;
      return createSegment(start, start + durationMin * MINUTE_MS);
    });

  await fc.assert(
    fc.asyncProperty(
      fc.array(segmentArbitrary, { minLength: 1, maxLength: 12 }),
      async segments => {
        const { visits, trips } = await importSegments(segments);

        const records = [...visits, ...trips].sort((left, right) => left.start - right.start);
        expect(
          records.slice(1).filter((record, index) => record.start < records[index].end),
        ).toEqual([]);
      },
    ),
    { seed: 9, numRuns: 60 },
  );
});
