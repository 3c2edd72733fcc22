export const WEATHER_CONDITIONS = [
  'clear',
  'partlyCloudy',
  'overcast',
  'fog',
  'drizzle',
  'freezingDrizzle',
  'rain',
  'freezingRain',
  'showers',
  'snow',
  'snowShowers',
  'thunderstorm',
  'unknown',
] as const;

export type WeatherCondition = (typeof WEATHER_CONDITIONS)[number];

const WMO_CODES: Record<WeatherCondition, number[]> = {
  clear: [0, 1],
  partlyCloudy: [2],
  overcast: [3],
  fog: [45, 48],
  drizzle: [51, 53, 55],
  freezingDrizzle: [56, 57],
  rain: [61, 63, 65],
  freezingRain: [66, 67],
  showers: [80, 81, 82],
  snow: [71, 73, 75, 77],
  snowShowers: [85, 86],
  thunderstorm: [95, 96, 99],
  unknown: [],
};

export function getWeatherCondition(wmoCode: number): WeatherCondition {
  return WEATHER_CONDITIONS.find(condition => WMO_CODES[condition].includes(wmoCode)) ?? 'unknown';
}
