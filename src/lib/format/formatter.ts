import type { TFunction } from 'i18next';
import type { Coordinate } from '@/lib/geo/coordinate';
import type { DeviceLocale } from '@/lib/interfaces/device';
import { memoize } from '@/lib/memoize';
import { type DayKey, getWallMidnight, toWallTime } from '@/lib/time/days';
import { HOUR_MS, MINUTE_MS } from '@/lib/time/durations';
import { getFirstWeekday } from './first-weekday';

const METERS_PER_MILE = 1609.344;
const METERS_PER_FOOT = 0.3048;

const DATE_STYLES = {
  weekday: { weekday: 'long' },
  weekdayShort: { weekday: 'short' },
  weekdayNarrow: { weekday: 'narrow' },
  weekdayDayMonth: { weekday: 'long', day: 'numeric', month: 'long' },
  weekdayDayMonthShort: { weekday: 'short', day: 'numeric', month: 'short' },
  dayOfMonth: { day: 'numeric' },
  dayMonth: { day: 'numeric', month: 'long' },
  dayMonthShort: { day: 'numeric', month: 'short' },
  dayMonthYear: { day: 'numeric', month: 'long', year: 'numeric' },
  dayMonthYearShort: { day: 'numeric', month: 'short', year: 'numeric' },
  month: { month: 'long' },
  monthShort: { month: 'short' },
  monthYear: { month: 'long', year: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

export type DateStyle = keyof typeof DATE_STYLES;

export interface Formatter {
  locale: DeviceLocale;
  /** 0 is Sunday. */
  firstWeekday: number;
  /** The clock time at the instant `time` where the UTC offset was `offsetMin`. */
  formatTime(time: number, offsetMin: number): string;
  formatDay(day: DayKey, style: DateStyle): string;
  /** Hours and minutes; whole hours from 100 hours on. */
  formatDuration(durationMs: number): string;
  /** Whole hours, or minutes below one hour. */
  formatRoundedDuration(durationMs: number): string;
  formatDistance(distanceM: number): string;
  formatSpeed(speedKph: number): string;
  formatTemperature(tempC: number): string;
  formatNumber(value: number, fractionDigitCount?: number): string;
  formatCoordinate(coordinate: Coordinate): string;
  /** The name, or "Unnamed place (lat, lon)". */
  formatPlaceName(place: Coordinate & { name: string | null }): string;
}

/** The device's locale with the units that the user chose in Settings. */
export function applyUnitSettings(
  locale: DeviceLocale,
  settings: { [Unit in 'distanceUnit' | 'temperatureUnit']: DeviceLocale[Unit] | null },
): DeviceLocale {
  return {
    ...locale,
    distanceUnit: settings.distanceUnit ?? locale.distanceUnit,
    temperatureUnit: settings.temperatureUnit ?? locale.temperatureUnit,
  };
}

export function createFormatter(locale: DeviceLocale, t: TFunction): Formatter {
  // Month and weekday names follow the app's language; their order follows the device's region.
  const dateLanguageTag = `en-${locale.countryCode}`;
  const getDateFormat = memoize(
    (style: DateStyle) =>
      new Intl.DateTimeFormat(dateLanguageTag, { ...DATE_STYLES[style], timeZone: 'UTC' }),
  );
  const getNumberFormat = memoize(
    (maximumFractionDigits: number) =>
      new Intl.NumberFormat(locale.languageTag, { maximumFractionDigits }),
  );
  const timeFormat = new Intl.DateTimeFormat(dateLanguageTag, {
    hour: locale.uses24HourClock ? '2-digit' : 'numeric',
    minute: '2-digit',
    hourCycle: locale.uses24HourClock ? 'h23' : 'h12',
    timeZone: 'UTC',
  });
  const formatNumber = (value: number, fractionDigitCount = 0): string =>
    getNumberFormat(fractionDigitCount).format(value);
  const isMetric = locale.distanceUnit === 'km';

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.round(durationMs / MINUTE_MS);
    const [hours, minutes] = [Math.floor(totalMinutes / 60), totalMinutes % 60];
    if (hours === 0) return t('common.units.minutes', { minutes });
    if (minutes > 0 && hours < 100) return t('common.units.hoursMinutes', { hours, minutes });
    return t('common.units.hours', { hours: formatNumber(totalMinutes / 60) });
  }

  function formatDistance(distanceM: number): string {
    const distance = distanceM / (isMetric ? 1000 : METERS_PER_MILE);
    if (distance >= (isMetric ? 0.995 : 0.1)) {
      return t(`common.units.${locale.distanceUnit}`, {
        value: formatNumber(distance, distance < 100 ? 1 : 0),
      });
    }
    const value = formatNumber(Math.round(distanceM / (isMetric ? 1 : METERS_PER_FOOT) / 10) * 10);
    return t(isMetric ? 'common.units.m' : 'common.units.ft', { value });
  }

  return {
    locale,
    firstWeekday: getFirstWeekday(locale.countryCode),
    formatTime: (time, offsetMin) => timeFormat.format(toWallTime(time, offsetMin)),
    formatDay: (day, style) => getDateFormat(style).format(getWallMidnight(day)),
    formatDuration,
    formatRoundedDuration: durationMs =>
      formatDuration(
        durationMs < HOUR_MS ? durationMs : Math.round(durationMs / HOUR_MS) * HOUR_MS,
      ),
    formatDistance,
    formatSpeed: speedKph =>
      t(`common.units.${locale.distanceUnit}PerHour`, {
        value: formatNumber(isMetric ? speedKph : (speedKph * 1000) / METERS_PER_MILE),
      }),
    formatTemperature: tempC =>
      `${Math.round(locale.temperatureUnit === 'celsius' ? tempC : tempC * 1.8 + 32)}°`,
    formatNumber,
    formatCoordinate,
    formatPlaceName: place =>
      place.name ?? t('common.unnamedPlaceAt', { coordinate: formatCoordinate(place) }),
  };
}

function formatCoordinate({ lat, lon }: Coordinate): string {
  return `(${lat.toFixed(4)}, ${lon.toFixed(4)})`;
}
