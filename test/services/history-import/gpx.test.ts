import { parseTimestamp } from '@/lib/history-import/parse-values';
import { TRANSPORT_TAGS } from '@/lib/labels/starter-labels';
import { DAY_MS, MINUTE_MS } from '@/lib/time/durations';
import { formatGpx, importOnNewPhone, listSpans } from '../../support/import-files';
import { createJourney, createSample, parseTime } from '../../support/samples';

/** A sample each minute. */
function createDwell(time, durationMin, eastM) {
  return Array.from({ length: durationMin + 1 }, (_, index) =>
    createSample({ time: parseTime(time) + index * MINUTE_MS, eastM }),
  );
}

const WALK = createJourney({ time: '08:00', fromM: 0, toM: 1400 });
const COMMUTE = [...createDwell('07:29', 30, 0), ...WALK, ...createDwell('08:17', 43, 1400)];
const COMMUTE_VISITS = ['07:29-08:00', '08:16-09:00'];

it('detects the visits and closes the last one', async () => {
  const { visits } = await importOnNewPhone(formatGpx(COMMUTE));

  expect(listSpans(visits)).toEqual(COMMUTE_VISITS);
});

it('links the trip to the detected visits', async () => {
  const { visits, trips } = await importOnNewPhone(formatGpx(COMMUTE));

  expect(trips).toMatchObject([{ fromVisitId: visits[0].id, toVisitId: visits[1].id }]);
});

it('stores a track with no stop as one trip with null ends', async () => {
  const { visits, trips } = await importOnNewPhone(formatGpx(WALK));

  expect(visits).toEqual([]);
  expect(trips).toMatchObject([
    {
      fromVisitId: null,
      toVisitId: null,
      distanceM: 1400,
      transportTagId: TRANSPORT_TAGS.walking.id,
    },
  ]);
});

it('sorts points by time', async () => {
  const { visits } = await importOnNewPhone(formatGpx([...COMMUTE].reverse()));

  expect(listSpans(visits)).toEqual(COMMUTE_VISITS);
});

it('takes offsets from the coordinates', async () => {
  const inJuly = COMMUTE.map(sample => ({ ...sample, ts: sample.ts - 190 * DAY_MS }));

  const { visits, trips } = await importOnNewPhone(formatGpx(inJuly));

  expect([visits[0].startOffsetMin, trips[0].endOffsetMin]).toEqual([60, 60]);
});

describe('a new segment', () => {
  it('ends the trip when recording resumes later and elsewhere', async () => {
    const laterWalk = createJourney({ time: '10:00', fromM: 2000, toM: 3400 });

    const { visits, trips } = await importOnNewPhone(formatGpx(WALK, laterWalk));

    expect(listSpans([...visits, ...trips])).toEqual(['08:00-08:16', '10:00-10:16']);
  });

  it('continues the trip after a short loss of signal', async () => {
    const { trips } = await importOnNewPhone(formatGpx(WALK.slice(0, 10), WALK.slice(12)));

    expect(listSpans(trips)).toEqual(['08:00-08:16']);
  });

  it('makes a pause at one place a visit', async () => {
    const walkBack = createJourney({ time: '10:00', fromM: 1400, toM: 0 });

    const { visits } = await importOnNewPhone(formatGpx(WALK, walkBack));

    expect(listSpans(visits)).toEqual(['08:16-10:00']);
  });

  it('makes no visit of days between two tracks at one place', async () => {
    const walkBack = createJourney({ time: '80:00', fromM: 1400, toM: 0 });

    const { visits } = await importOnNewPhone(formatGpx(WALK, walkBack));

    expect(visits).toEqual([]);
  });
});

it.each([
  ['untimedCount', { ts: null }],
  ['misdatedCount', { ts: Date.parse('1901-12-13') }],
  ['incompleteCount', { lat: 91 }],
  ['incompleteCount', { lat: '51,5' }],
  ['incompleteCount', { lon: '' }],
])('adds to %s for a point with %j', async (countName, fields) => {
  const { summary } = await importOnNewPhone(formatGpx(WALK, [{ ...WALK[0], ...fields }]));

  expect(summary.skipped[countName]).toBe(1);
});

it('counts waypoints and route points without importing them', async () => {
  const point = 'lat="10" lon="10"><time>2026-01-14T08:05:00Z</time>';
  const gpx = formatGpx(WALK).replace(
    '<trk>',
    `<wpt ${point}</wpt><rte><rtept ${point}</rtept></rte><trk>`,
  );

  const { summary } = await importOnNewPhone(gpx);

  expect(summary).toMatchObject({ tripCount: 1, skipped: { plannedCount: 2 } });
});

it.each([
  ['GPX 1.0', '<speed>9</speed>'],
  ['a GPX 1.1 extension', '<extensions><gpxtpx:speed>9</gpxtpx:speed></extensions>'],
])('reads the speed of %s', async (_, element) => {
  const { trips } = await importOnNewPhone(
    formatGpx(WALK).replaceAll('</time>', `</time>${element}`),
  );

  expect(trips[0].automaticTransport).toBe('driving');
});

it.each([
  ['no declaration or namespace', gpx => gpx.replace(/^.*\n<gpx[^>]*>/, '<gpx>')],
  ['prefixed element names', gpx => gpx.replace(/<(\/?)(\w)/g, '<$1g:$2')],
  ['blank lines before the declaration', gpx => `\n\n${gpx}`],
  ['times in CDATA sections', gpx => gpx.replace(/<time>(.*?)</g, '<time><![CDATA[$1]]><')],
])('reads a file with %s', async (_, changeText) => {
  const { visits } = await importOnNewPhone(changeText(formatGpx(COMMUTE)));

  expect(listSpans(visits)).toEqual(COMMUTE_VISITS);
});

describe('parseTimestamp', () => {
  it.each([
    ['2024-12-18T01:44:09', '2024-12-18T01:44:09.000Z', null],
    ['2024-12-18T01:44:09.2073437Z', '2024-12-18T01:44:09.207Z', null],
    ['2024-12-18T01:44:09.5+07:00', '2024-12-17T18:44:09.500Z', 420],
    ['2024-12-18T01:44:09-0330', '2024-12-18T05:14:09.000Z', -210],
  ])('reads %s', (text, expectedTime, offsetMin) => {
    expect(parseTimestamp(text)).toEqual({ time: Date.parse(expectedTime), offsetMin });
  });

  it.each([
    '2023-02-30T10:00:00Z',
    '2023-13-01T10:00:00Z',
    '01/02/2023 10:00',
    '2023-01-01T10:00:00+25:00',
  ])('rejects %s', text => expect(parseTimestamp(text)).toBeNull());
});
