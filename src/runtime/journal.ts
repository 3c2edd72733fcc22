import type { FeatureContext, FeatureLifecycle } from './feature';

export type JournalFeature = FeatureLifecycle;

export function createJournalFeature(_context: FeatureContext): JournalFeature {
  return {};
}
