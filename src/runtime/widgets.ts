import type { FeatureContext, FeatureLifecycle } from './feature';

export type WidgetsFeature = FeatureLifecycle;

export function createWidgetsFeature(_context: FeatureContext): WidgetsFeature {
  return {};
}
