import type { TFunction } from 'i18next';
import type { ExplorerDependencies } from '@/lib/interfaces/explorer';

export function createExplorerAdapters(_t: TFunction): ExplorerDependencies {
  return {};
}
