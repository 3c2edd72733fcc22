import type { FeatureContext, FeatureLifecycle } from './feature';

export type StorageFeature = FeatureLifecycle;

export function createStorageFeature(_context: FeatureContext): StorageFeature {
  return {};
}
