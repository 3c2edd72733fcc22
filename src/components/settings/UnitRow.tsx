import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import type { DeviceLocale } from '@/lib/interfaces/device';

type AnyUnit = DeviceLocale['distanceUnit' | 'temperatureUnit'];

interface UnitRowProps<Unit> {
  title: string;
  leading: ReactNode;
  units: Unit[];
  /** Null follows `deviceUnit`. */
  chosenUnit: Unit | null;
  deviceUnit: Unit;
  onChange: (unit: Unit | null) => void;
}

export function UnitRow<Unit extends AnyUnit>({
  title,
  leading,
  units,
  chosenUnit,
  deviceUnit,
  onChange,
}: UnitRowProps<Unit>): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const getUnitName = (unit: AnyUnit): string => t(`settings.units.${unit}`);

  function selectUnit(unit: Unit | null): void {
    onChange(unit);
    setIsPickerOpen(false);
  }

  return (
    <>
      <ListRow
        title={title}
        value={getUnitName(chosenUnit ?? deviceUnit)}
        leading={leading}
        onPress={() => setIsPickerOpen(true)}
      />
      <Sheet isOpen={isPickerOpen} onClose={() => setIsPickerOpen(false)} title={title}>
        <ListGroup>
          <ListRow
            title={t('settings.units.automatic')}
            subtitle={getUnitName(deviceUnit)}
            isSelected={chosenUnit === null}
            onPress={() => selectUnit(null)}
          />
          {units.map(unit => (
            <ListRow
              key={unit}
              title={getUnitName(unit)}
              isSelected={unit === chosenUnit}
              onPress={() => selectUnit(unit)}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
