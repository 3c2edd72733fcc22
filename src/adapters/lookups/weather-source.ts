import axios, { isAxiosError } from 'axios';
import { z } from 'zod';
import type { Coordinate } from '@/lib/geo/coordinate';
import type { Clock } from '@/lib/interfaces/clock';
import type { LookupResult, WeatherReport, WeatherSource } from '@/lib/interfaces/lookups';
import { DAY_MS, SECOND_MS } from '@/lib/time/durations';
import { getWeatherCondition } from '@/lib/weather/conditions';

/** Forecast servers keep about three months; older hours come from the archive. */
const FORECAST_HISTORY_MS = 60 * DAY_MS;
const BAD_REQUEST = 400;

const seriesSchema = z.array(z.number().nullable());
const replySchema = z.object({
  hourly: z.object({
    time: z.array(z.number()),
    temperature_2m: seriesSchema,
    relative_humidity_2m: seriesSchema,
    wind_speed_10m: seriesSchema,
    weather_code: seriesSchema,
  }),
});

export interface WeatherServerOptions {
  forecastUrl: string;
  archiveUrl?: string;
  timeoutMs?: number;
}

type WeatherResult = LookupResult<WeatherReport>;

/** A client of the Open-Meteo protocol. */
export function createWeatherSource(
  { forecastUrl, archiveUrl, timeoutMs = 10 * SECOND_MS }: WeatherServerOptions,
  clock: Clock,
): WeatherSource {
  async function requestHour(
    baseURL: string,
    path: string,
    coordinate: Coordinate,
    hour: number,
  ): Promise<WeatherResult> {
    try {
      const response = await axios.get<unknown>(path, {
        baseURL,
        params: createParams(coordinate, hour),
        timeout: timeoutMs,
      });
      return parseReply(response.data, hour);
    } catch (error) {
      return classifyFailure(error, clock.getTime());
    }
  }

  return {
    async fetchWeather(coordinate, hour) {
      const requestForecast = (): Promise<WeatherResult> =>
        requestHour(forecastUrl, '/v1/forecast', coordinate, hour);
      if (!archiveUrl) return requestForecast();
      if (clock.getTime() - hour > FORECAST_HISTORY_MS)
        return requestHour(archiveUrl, '/v1/archive', coordinate, hour);

      const forecast = await requestForecast();
      if (forecast.status !== 'not_found') return forecast;
      const archived = await requestHour(archiveUrl, '/v1/archive', coordinate, hour);
      // An archive refuses the most recent days, which the forecast server may still fill in.
      return archived.status === 'unavailable' ? forecast : archived;
    },
  };
}

/** Coordinates are rounded to about a kilometre, because servers keep them in their logs. */
function createParams({ lat, lon }: Coordinate, hour: number): Record<string, string> {
  const isoHour = new Date(hour).toISOString().slice(0, 16);
  return {
    latitude: lat.toFixed(2),
    longitude: lon.toFixed(2),
    hourly: 'temperature_2m,relative_humidity_2m,wind_speed_10m,weather_code',
    start_hour: isoHour,
    end_hour: isoHour,
    timezone: 'GMT',
    timeformat: 'unixtime',
  };
}

function parseReply(body: unknown, hour: number): WeatherResult {
  const reply = replySchema.safeParse(body);
  if (!reply.success) return { status: 'retryable' };
  const { hourly } = reply.data;
  const index = hourly.time.indexOf(hour / SECOND_MS);
  const tempC = hourly.temperature_2m[index] ?? null;
  const humidityPct = hourly.relative_humidity_2m[index] ?? null;
  const windKph = hourly.wind_speed_10m[index] ?? null;
  const wmoCode = hourly.weather_code[index] ?? null;
  if (tempC === null || humidityPct === null || windKph === null || wmoCode === null)
    return { status: 'not_found' };
  return {
    status: 'found',
    value: { condition: getWeatherCondition(wmoCode), tempC, humidityPct, windKph },
  };
}

function classifyFailure(error: unknown, now: number): WeatherResult {
  const response = isAxiosError(error) ? error.response : undefined;
  if (response?.status === BAD_REQUEST) return { status: 'unavailable' };
  // Retry-After is either seconds or an HTTP date.
  const retryAfter = String(response?.headers['retry-after']);
  const retryAfterMs = Number(retryAfter) * SECOND_MS || Date.parse(retryAfter) - now;
  return retryAfterMs > 0 ? { status: 'retryable', retryAfterMs } : { status: 'retryable' };
}
