import type { TFunction } from 'i18next';
import type { JournalDependencies } from '@/lib/interfaces/journal';

export function createJournalAdapters(_t: TFunction): JournalDependencies {
  return {};
}
