import type { HealthDependencies } from '@/lib/interfaces/health';
import { healthSource } from './health-source';

export function createHealthAdapters(): HealthDependencies {
  return { healthSource };
}
