import type { TFunction } from 'i18next';
import type { WidgetsDependencies } from '@/lib/interfaces/widgets';

export function createWidgetsAdapters(_t: TFunction): WidgetsDependencies {
  return {};
}
