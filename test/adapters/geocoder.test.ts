import { createGeocoder } from '@/adapters/lookups/geocoder';
import { ORIGIN } from '../support/samples';

const reverseGeocodeWith = reply =>
  createGeocoder({ reverseGeocode: async () => reply }).reverseGeocode(ORIGIN);

it('turns missing and empty address fields into null', async () => {
  const result = await reverseGeocodeWith({
    status: 'found',
    addresses: [{ latitude: 1, longitude: 2, name: '', countryCode: 'gb' }],
  });

  expect(result.value).toEqual({
    lat: 1,
    lon: 2,
    name: null,
    city: null,
    region: null,
    countryCode: 'GB',
  });
});

it.each(['not_found', 'retryable', 'unavailable'])('passes on the status %s', async status => {
  expect(await reverseGeocodeWith({ status, addresses: [] })).toEqual({ status });
});
