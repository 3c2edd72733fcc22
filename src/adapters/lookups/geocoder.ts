import type {
  NativeAddress,
  NativeGeocoderReply,
  Spec,
} from '@/adapters/specs/NativeRoamleafGeocoder';
import type { Address, Geocoder, LookupResult } from '@/lib/interfaces/lookups';

export function createGeocoder(nativeGeocoder: Spec): Geocoder {
  return {
    async reverseGeocode({ lat, lon }) {
      const result = await toResult(nativeGeocoder.reverseGeocode(lat, lon));
      if (result.status !== 'found') return result;
      const [address] = result.value;
      return address === undefined ? { status: 'not_found' } : { status: 'found', value: address };
    },
    searchPlaces: (query, { lat, lon }) => toResult(nativeGeocoder.searchPlaces(query, lat, lon)),
  };
}

async function toResult(request: Promise<NativeGeocoderReply>): Promise<LookupResult<Address[]>> {
  const { status, addresses } = await request;
  if (status === 'found') return { status, value: addresses.map(toAddress) };
  return { status: status === 'not_found' || status === 'unavailable' ? status : 'retryable' };
}

function toAddress(address: NativeAddress): Address {
  return {
    lat: address.latitude,
    lon: address.longitude,
    name: address.name || null,
    city: address.city || null,
    region: address.region || null,
    countryCode: address.countryCode?.toUpperCase() || null,
  };
}
