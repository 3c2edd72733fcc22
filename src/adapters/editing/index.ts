import type { TFunction } from 'i18next';
import type { EditingDependencies } from '@/lib/interfaces/editing';

export function createEditingAdapters(_t: TFunction): EditingDependencies {
  return {};
}
