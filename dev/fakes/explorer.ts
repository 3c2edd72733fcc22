import type { ExplorerDependencies } from '@/lib/interfaces/explorer';
import type { FakeContext } from './context';

export type ExplorerFakes = ExplorerDependencies;

export function createExplorerFakes(_context: FakeContext): ExplorerFakes {
  return {};
}
