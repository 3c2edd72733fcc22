import type { FeatureContext, FeatureLifecycle } from './feature';

export type CalendarFeature = FeatureLifecycle;

export function createCalendarFeature(_context: FeatureContext): CalendarFeature {
  return {};
}
