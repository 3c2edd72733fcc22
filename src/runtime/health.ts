import type { FeatureContext, FeatureLifecycle } from './feature';

export type HealthFeature = FeatureLifecycle;

export function createHealthFeature(_context: FeatureContext): HealthFeature {
  return {};
}
