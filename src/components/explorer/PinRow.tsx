import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/contexts';
import type { Pin } from '@/lib/explorer/pins';
import { getCountryName } from '@/lib/geo/country';

export function PinRow({ pin, onPress }: { pin: Pin; onPress: (pin: Pin) => void }): ReactElement {
  const formatter = useFormatter();
  const location = [pin.city, pin.countryCode && getCountryName(pin.countryCode)]
    .filter(Boolean)
    .join(', ');
  return (
    <ListRow
      leading={<Avatar symbol={pin.symbol} color={pin.color} size={38} />}
      title={formatter.formatPlaceName(pin)}
      subtitle={location || undefined}
      onPress={() => onPress(pin)}
    />
  );
}
