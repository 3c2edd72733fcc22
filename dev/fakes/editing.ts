import { createElement } from 'react';
import type { EditingDependencies } from '@/lib/interfaces/editing';

export type EditingFakes = EditingDependencies;

/** The picker draws nothing; a test fires its `change` event with a wall time. */
export function createEditingFakes(): EditingFakes {
  return {
    DateTimePicker: props =>
      createElement('DateTimePicker', { ...props, testID: 'date-time-picker' }),
  };
}
