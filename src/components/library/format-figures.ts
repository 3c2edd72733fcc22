import type { TFunction } from 'i18next';
import type { Formatter } from '@/lib/format/formatter';
import { HOUR_MS } from '@/lib/time/durations';

/** From here on, hours and minutes no longer fit a third of a narrow screen. */
const ROUNDING_THRESHOLD_MS = 10 * HOUR_MS;

export function formatStatDuration(durationMs: number, formatter: Formatter): string {
  return durationMs < ROUNDING_THRESHOLD_MS
    ? formatter.formatDuration(durationMs)
    : formatter.formatRoundedDuration(durationMs);
}

/** Exact in metres, where `formatDistance` would show the default 75 m as 80 m. */
export function formatRadius(radiusM: number, formatter: Formatter, t: TFunction): string {
  return formatter.locale.distanceUnit === 'km'
    ? t('common.units.m', { value: formatter.formatNumber(radiusM) })
    : formatter.formatDistance(radiusM);
}
