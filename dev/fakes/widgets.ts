import type { WidgetsDependencies } from '@/lib/interfaces/widgets';
import type { FakeContext } from './context';

export type WidgetsFakes = WidgetsDependencies;

export function createWidgetsFakes(_context: FakeContext): WidgetsFakes {
  return {};
}
