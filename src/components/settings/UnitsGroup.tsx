import Ruler from 'lucide-react-native/icons/ruler';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { IconTile } from '@/components/ui/ListRow';
import { useDependencies } from '@/hooks/contexts';
import { useSettings, useUpdateSettings } from '@/hooks/use-settings';
import { PALETTE } from '@/lib/theme/colors';
import { UnitRow } from './UnitRow';

export function UnitsGroup(): ReactElement {
  const { t } = useTranslation();
  const deviceLocale = useDependencies().getLocale();
  const { data: settings } = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <ListGroup title={t('settings.units.title')}>
      <UnitRow
        title={t('settings.units.distance')}
        leading={<IconTile icon={Ruler} color={PALETTE.teal} />}
        units={['km', 'mi']}
        chosenUnit={settings?.distanceUnit ?? null}
        deviceUnit={deviceLocale.distanceUnit}
        onChange={distanceUnit => updateSettings.mutate({ distanceUnit })}
      />
      <UnitRow
        title={t('settings.units.temperature')}
        leading={<IconTile icon={Thermometer} color={PALETTE.orange} />}
        units={['celsius', 'fahrenheit']}
        chosenUnit={settings?.temperatureUnit ?? null}
        deviceUnit={deviceLocale.temperatureUnit}
        onChange={temperatureUnit => updateSettings.mutate({ temperatureUnit })}
      />
    </ListGroup>
  );
}
