import type { HealthDependencies } from '@/lib/interfaces/health';
import type { FakeContext } from './context';

export type HealthFakes = HealthDependencies;

export function createHealthFakes(_context: FakeContext): HealthFakes {
  return {};
}
