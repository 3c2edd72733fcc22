import type { EditingDependencies } from '@/lib/interfaces/editing';
import type { FakeContext } from './context';

export type EditingFakes = EditingDependencies;

export function createEditingFakes(_context: FakeContext): EditingFakes {
  return {};
}
