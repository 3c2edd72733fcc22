import type { JournalDependencies } from '@/lib/interfaces/journal';
import type { FakeContext } from './context';

export type JournalFakes = JournalDependencies;

export function createJournalFakes(_context: FakeContext): JournalFakes {
  return {};
}
