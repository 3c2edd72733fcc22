import type { TFunction } from 'i18next';
import type { HealthDependencies } from '@/lib/interfaces/health';

export function createHealthAdapters(_t: TFunction): HealthDependencies {
  return {};
}
