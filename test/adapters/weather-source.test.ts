/** @jest-environment node */
import { createWeatherSource } from '@/adapters/lookups/weather-source';
import { DAY_MS } from '@/lib/time/durations';
import { createFakeClock } from '../../dev/fakes/clock';
import { startHttpServer } from '../support/http-server';
import { ORIGIN, parseTime } from '../support/samples';

const HOUR = parseTime('09:00');

function createBody(tempC) {
  const time = [HOUR / 1000 - 3600, HOUR / 1000];
  return JSON.stringify({
    hourly: {
      time,
      temperature_2m: [1, tempC],
      relative_humidity_2m: [1, 80],
      wind_speed_10m: [1, 12],
      weather_code: [0, 61],
    },
  });
}

async function fetchFrom(handleRequest, { now = HOUR, timeoutMs = 30_000 } = {}) {
  const server = await startHttpServer(handleRequest);
  const options = { forecastUrl: server.url, archiveUrl: server.url, timeoutMs };
  const result = await createWeatherSource(options, createFakeClock(now, 'UTC')).fetchWeather(
    ORIGIN,
    HOUR,
  );
  server.close();
  return { result, urls: server.requests.map(request => request.url) };
}

const replyWith =
  (status, body = '', headers = {}) =>
  (_, response) =>
    response.writeHead(status, headers).end(body);

it('reads the values of the requested hour', async () => {
  const { result } = await fetchFrom(replyWith(200, createBody(7.5)));

  expect(result).toEqual({
    status: 'found',
    value: { condition: 'rain', tempC: 7.5, humidityPct: 80, windKph: 12 },
  });
});

it('sends coordinates rounded to two decimals', async () => {
  const { urls } = await fetchFrom(replyWith(200, createBody(7.5)));

  expect(Object.fromEntries(urls[0].searchParams)).toMatchObject({
    latitude: '51.51',
    longitude: '-0.13',
    start_hour: '2026-01-14T09:00',
  });
});

it('asks the archive for an hour more than 60 days ago', async () => {
  const { urls } = await fetchFrom(replyWith(200, createBody(7.5)), { now: HOUR + 61 * DAY_MS });

  expect(urls.map(url => url.pathname)).toEqual(['/v1/archive']);
});

it('asks the archive after a null forecast', async () => {
  const { result } = await fetchFrom((request, response) =>
    response.end(createBody(request.url.includes('archive') ? 3 : null)),
  );

  expect(result.value.tempC).toBe(3);
});

it.each([
  ['null values', replyWith(200, createBody(null)), { status: 'not_found' }],
  ['invalid JSON', replyWith(200, '{"hourly":'), { status: 'retryable' }],
  ['400', replyWith(400, '{"error":true}'), { status: 'unavailable' }],
  [
    '429',
    replyWith(429, '', { 'Retry-After': '120' }),
    { status: 'retryable', retryAfterMs: 120_000 },
  ],
  ['503', replyWith(503), { status: 'retryable' }],
])('classifies a reply with %s', async (_, handleRequest, expected) => {
  expect((await fetchFrom(handleRequest)).result).toEqual(expected);
});

it('times out on a server that does not answer', async () => {
  expect((await fetchFrom(() => {}, { timeoutMs: 50 })).result).toEqual({ status: 'retryable' });
});
