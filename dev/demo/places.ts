import type { Address } from '@/lib/interfaces/lookups';
import type { STARTER_ACTIVITIES } from '@/lib/labels/starter-labels';

export interface DemoPlace extends Address {
  name: string;
  activity: keyof typeof STARTER_ACTIVITIES;
}

const CITIES = {
  sanFrancisco: { city: 'San Francisco', region: 'California', countryCode: 'US' },
  millValley: { city: 'Mill Valley', region: 'California', countryCode: 'US' },
  lisbon: { city: 'Lisbon', region: 'Lisbon', countryCode: 'PT' },
  porto: { city: 'Porto', region: 'Porto', countryCode: 'PT' },
  pinhao: { city: 'Pinhão', region: 'Vila Real', countryCode: 'PT' },
  tokyo: { city: 'Tokyo', region: 'Tokyo', countryCode: 'JP' },
  kyoto: { city: 'Kyoto', region: 'Kyoto', countryCode: 'JP' },
};

function definePlace(
  name: string,
  lat: number,
  lon: number,
  activity: DemoPlace['activity'],
  city: keyof typeof CITIES = 'sanFrancisco',
): DemoPlace {
  return { name, lat, lon, activity, ...CITIES[city] };
}

export const PLACES = {
  home: definePlace('Home', 37.7756, -122.4592, 'home'),
  studio: definePlace('Harbour Studio', 37.7744, -122.4376, 'work'),
  noodles: definePlace('Noodle Corner', 37.7703, -122.4436, 'food'),
  taqueria: definePlace('Taquería Luna', 37.7716, -122.4338, 'food'),
  bakery: definePlace('Fog & Flour Bakery', 37.7764, -122.453, 'food'),
  climbing: definePlace('Boulder Hall', 37.7692, -122.4522, 'exercise'),
  market: definePlace('Haight Street Market', 37.7709, -122.4484, 'shopping'),
  books: definePlace('Second Chapter Books', 37.7768, -122.442, 'shopping'),
  terrace: definePlace('Cypress Terrace', 37.7694, -122.4362, 'social'),
  friends: definePlace('Ines & Tomás', 37.7758, -122.4472, 'social'),
  conservatory: definePlace('Conservatory of Flowers', 37.7722, -122.4602, 'outdoors'),
  buenaVista: definePlace('Buena Vista Park', 37.7684, -122.4408, 'outdoors'),
  redwoods: definePlace('Muir Woods', 37.8921, -122.5712, 'outdoors', 'millValley'),
  homeAirport: definePlace('San Francisco Airport', 37.6163, -122.3863, 'travel'),
  lisbonAirport: definePlace('Lisbon Airport', 38.7701, -9.1283, 'travel', 'lisbon'),
  lisbonHotel: definePlace('Casa do Miradouro', 38.7128, -9.1302, 'travel', 'lisbon'),
  lisbonCafe: definePlace('Pastelaria Aurora', 38.7104, -9.1398, 'food', 'lisbon'),
  belem: definePlace('Belém Tower', 38.6922, -9.2157, 'outdoors', 'lisbon'),
  portoHotel: definePlace('Ribeira Guesthouse', 41.1412, -8.6129, 'travel', 'porto'),
  portoMarket: definePlace('Bolhão Market', 41.1492, -8.6071, 'shopping', 'porto'),
  vineyard: definePlace('Riverside Vineyard', 41.1903, -7.5451, 'social', 'pinhao'),
  tokyoAirport: definePlace('Haneda Airport', 35.5447, 139.7686, 'travel', 'tokyo'),
  tokyoHotel: definePlace('Hotel Yanaka', 35.7256, 139.7668, 'travel', 'tokyo'),
  tsukiji: definePlace('Tsukiji Outer Market', 35.6654, 139.7707, 'food', 'tokyo'),
  shrine: definePlace('Meiji Shrine', 35.6764, 139.6993, 'outdoors', 'tokyo'),
  kyotoInn: definePlace('Kamogawa Ryokan', 35.0037, 135.7722, 'travel', 'kyoto'),
  bamboo: definePlace('Arashiyama Bamboo Grove', 35.017, 135.6713, 'outdoors', 'kyoto'),
  nishiki: definePlace('Nishiki Market', 35.005, 135.7649, 'food', 'kyoto'),
};

export const DEMO_TIME_ZONE = 'America/Los_Angeles';
