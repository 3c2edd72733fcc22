import { type ReactElement, type ReactNode, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { FormatterContext, useDependencies } from '@/hooks/contexts';
import { useSettings } from '@/hooks/use-settings';
import { applyUnitSettings, createFormatter } from '@/lib/format/formatter';

export function FormatterProvider({ children }: { children: ReactNode }): ReactElement {
  const { t } = useTranslation();
  const { getLocale } = useDependencies();
  const { distanceUnit = null, temperatureUnit = null } = useSettings().data ?? {};
  const formatter = useMemo(
    () => createFormatter(applyUnitSettings(getLocale(), { distanceUnit, temperatureUnit }), t),
    [getLocale, distanceUnit, temperatureUnit, t],
  );
  return <FormatterContext value={formatter}>{children}</FormatterContext>;
}
