import type { TFunction } from 'i18next';
import type { StorageDependencies } from '@/lib/interfaces/storage';

export function createStorageAdapters(_t: TFunction): StorageDependencies {
  return {};
}
