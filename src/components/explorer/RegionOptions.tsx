import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import {
  filterPinsByRegion,
  groupPins,
  type Pin,
  type PinGroup,
  type RegionFilter,
} from '@/lib/explorer/pins';
import { getCountryFlag, getCountryName } from '@/lib/geo/country';
import { PALETTE } from '@/lib/theme/colors';

interface RegionOptionsProps {
  pins: Pin[];
  selected: RegionFilter | null;
  /** `isFinal` is false for a country whose states can narrow the filter further. */
  onSelect: (filter: RegionFilter | null, isFinal: boolean) => void;
}

/** The countries that have pins and, once one is chosen, its states. */
export function RegionOptions({ pins, selected, onSelect }: RegionOptionsProps): ReactElement {
  const { t } = useTranslation();
  const listStates = (countryCode: string | null): PinGroup[] =>
    groupPins(filterPinsByRegion(pins, { countryCode }), 'region');
  const formatCount = (count: number): string => t('common.placeCount', { count });
  const states = selected === null ? [] : listStates(selected.countryCode);

  return (
    <>
      {selected?.countryCode && states.length > 1 ? (
        <ListGroup title={getCountryName(selected.countryCode)}>
          <ListRow
            title={t('explorer.filters.wholeCountry', {
              country: getCountryName(selected.countryCode),
            })}
            isSelected={selected.region === undefined}
            onPress={() => onSelect({ countryCode: selected.countryCode }, true)}
          />
          {states.map(({ key: region, pinCount }) => (
            <ListRow
              key={String(region)}
              title={region ?? t('explorer.filters.unknown')}
              value={formatCount(pinCount)}
              isSelected={selected.region === region}
              onPress={() => onSelect({ ...selected, region }, true)}
            />
          ))}
        </ListGroup>
      ) : null}
      <ListGroup title={t('explorer.details.countries')}>
        <ListRow
          leading={<Avatar symbol="🌍" color={PALETTE.grey} size={34} />}
          title={t('explorer.filters.everywhere')}
          value={formatCount(pins.length)}
          isSelected={selected === null}
          onPress={() => onSelect(null, true)}
        />
        {groupPins(pins, 'countryCode').map(({ key: countryCode, pinCount }) => (
          <ListRow
            key={String(countryCode)}
            leading={
              <Avatar
                symbol={countryCode === null ? '?' : getCountryFlag(countryCode)}
                color={PALETTE.grey}
                size={34}
              />
            }
            title={
              countryCode === null ? t('explorer.filters.unknown') : getCountryName(countryCode)
            }
            value={formatCount(pinCount)}
            isSelected={selected?.countryCode === countryCode}
            onPress={() =>
              onSelect({ countryCode }, countryCode === null || listStates(countryCode).length <= 1)
            }
          />
        ))}
      </ListGroup>
    </>
  );
}
