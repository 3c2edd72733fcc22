import type { BuiltInTransport } from '@/lib/detection/transport';
import { PALETTE } from '@/lib/theme/colors';

/** Google's types without a built-in tag become custom transport tags. */
export const CUSTOM_TRANSPORT_TAGS = {
  ferry: { name: 'Ferry', color: PALETTE.indigo },
  boat: { name: 'Boat', color: PALETTE.blue },
  cableCar: { name: 'Cable car', color: PALETTE.red },
  skiing: { name: 'Skiing', color: PALETTE.pink },
};

export type ImportedTransport = BuiltInTransport | keyof typeof CUSTOM_TRANSPORT_TAGS;

const GOOGLE_TYPES: [ImportedTransport, string[]][] = [
  ['walking', ['WALKING', 'ON_FOOT', 'RUNNING', 'HIKING', 'WALKING_NORDIC']],
  ['cycling', ['CYCLING', 'ON_BICYCLE']],
  ['driving', ['IN_PASSENGER_VEHICLE', 'IN_VEHICLE', 'IN_ROAD_VEHICLE', 'IN_TAXI', 'MOTORCYCLING']],
  ['bus', ['IN_BUS']],
  ['train', ['IN_TRAIN', 'IN_SUBWAY', 'IN_TRAM', 'IN_RAIL_VEHICLE']],
  ['flying', ['FLYING']],
  ['ferry', ['IN_FERRY']],
  ['boat', ['BOATING', 'SAILING', 'KAYAKING', 'ROWING']],
  ['cableCar', ['IN_CABLECAR', 'IN_GONDOLA_LIFT', 'IN_FUNICULAR']],
  ['skiing', ['SKIING', 'SNOWBOARDING']],
];

/** `googleType` is in Android's spelling. Null for an unknown type. */
export function findTransport(googleType: string): ImportedTransport | null {
  return GOOGLE_TYPES.find(([, types]) => types.includes(googleType))?.[0] ?? null;
}
