import type { StorageDependencies } from '@/lib/interfaces/storage';
import type { FakeContext } from './context';

export type StorageFakes = StorageDependencies;

export function createStorageFakes(_context: FakeContext): StorageFakes {
  return {};
}
