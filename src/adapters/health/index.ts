import type { TFunction } from 'i18next';
import type { HealthDependencies } from '@/lib/interfaces/health';
import { healthSource } from './health-source';

export function createHealthAdapters(_t: TFunction): HealthDependencies {
  return { healthSource };
}
