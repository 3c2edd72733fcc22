import { Platform } from 'react-native';
import type { EditingDependencies } from '@/lib/interfaces/editing';
import { DialogPicker, InlinePicker } from './date-time-pickers';

export function createEditingAdapters(): EditingDependencies {
  return { DateTimePicker: Platform.OS === 'android' ? DialogPicker : InlinePicker };
}
