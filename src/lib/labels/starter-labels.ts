import type { BuiltInTransport } from '@/lib/detection/transport';
import { PALETTE } from '@/lib/theme/colors';

// The ids are the same on every phone, so that an imported bundle merges with these rows.
const createFixedId = (suffix: string): string => `00000000-0000-4000-8000-000000000${suffix}`;

export const STARTER_ACTIVITIES = {
  home: { id: createFixedId('a01'), name: 'Home', symbol: '🏠', color: PALETTE.orange },
  work: { id: createFixedId('a02'), name: 'Work', symbol: '💼', color: PALETTE.blue },
  food: { id: createFixedId('a03'), name: 'Food', symbol: '🍜', color: PALETTE.red },
  exercise: { id: createFixedId('a04'), name: 'Exercise', symbol: '🏃', color: PALETTE.green },
  social: { id: createFixedId('a05'), name: 'Social', symbol: '🥂', color: PALETTE.pink },
  shopping: { id: createFixedId('a06'), name: 'Shopping', symbol: '🛍️', color: PALETTE.purple },
  outdoors: { id: createFixedId('a07'), name: 'Outdoors', symbol: '🌳', color: PALETTE.yellow },
  travel: { id: createFixedId('a08'), name: 'Travel', symbol: '✈️', color: PALETTE.indigo },
  other: { id: createFixedId('a09'), name: 'Other', symbol: '📍', color: PALETTE.grey },
};

export const DEFAULT_ACTIVITY_ID = STARTER_ACTIVITIES.other.id;

export const TRANSPORT_TAGS: Record<BuiltInTransport, { id: string; name: string; color: string }> =
  {
    walking: { id: createFixedId('b01'), name: 'Walking', color: PALETTE.green },
    cycling: { id: createFixedId('b02'), name: 'Cycling', color: PALETTE.teal },
    driving: { id: createFixedId('b03'), name: 'Driving', color: PALETTE.grey },
    bus: { id: createFixedId('b04'), name: 'Bus', color: PALETTE.orange },
    train: { id: createFixedId('b05'), name: 'Train', color: PALETTE.blue },
    flying: { id: createFixedId('b06'), name: 'Flying', color: PALETTE.purple },
  };
