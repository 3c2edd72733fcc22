import Globe from 'lucide-react-native/icons/globe';
import Shapes from 'lucide-react-native/icons/shapes';
import Star from 'lucide-react-native/icons/star';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { useActivities } from '@/hooks/use-labels';
import type { Pin } from '@/lib/explorer/pins';
import { getCountryName } from '@/lib/geo/country';
import { type MapFilters, useMapStore } from '@/stores/map-store';
import { FilterChip } from './FilterChip';
import { RegionOptions } from './RegionOptions';

const RATINGS = [5, 4, 3, 2, 1];

/** `pins` are those before the region filter, so that every region shows its count. */
export function FilterBar({ pins }: { pins: Pin[] }): ReactElement {
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="grow-0">
      <View className="flex-row gap-2 px-4 pb-6 pt-2.5">
        <RegionFilterChip pins={pins} />
        <ActivityFilterChip />
        <RatingFilterChip />
      </View>
    </ScrollView>
  );
}

interface FilterSheet {
  filters: MapFilters;
  isOpen: boolean;
  open: () => void;
  close: () => void;
  apply: (changes: Partial<MapFilters>, closesSheet?: boolean) => void;
}

function useFilterSheet(): FilterSheet {
  const { filters, changeFilters } = useMapStore();
  const [isOpen, setIsOpen] = useState(false);
  return {
    filters,
    isOpen,
    open: () => setIsOpen(true),
    close: () => setIsOpen(false),
    apply(changes, closesSheet = true) {
      changeFilters(changes);
      setIsOpen(!closesSheet);
    },
  };
}

function RegionFilterChip({ pins }: { pins: Pin[] }): ReactElement {
  const { t } = useTranslation();
  const {
    filters: { region: selected },
    ...sheet
  } = useFilterSheet();
  const label = t('explorer.filters.region');
  const countryName = selected?.countryCode
    ? getCountryName(selected.countryCode)
    : t('explorer.filters.unknown');
  return (
    <>
      <FilterChip
        icon={Globe}
        label={label}
        value={selected && (selected.region ?? countryName)}
        onOpen={sheet.open}
        onClear={() => sheet.apply({ region: null })}
      />
      <Sheet isOpen={sheet.isOpen} title={label} onClose={sheet.close}>
        <RegionOptions
          pins={pins}
          selected={selected}
          onSelect={(region, isFinal) => sheet.apply({ region }, isFinal)}
        />
      </Sheet>
    </>
  );
}

function ActivityFilterChip(): ReactElement {
  const { t } = useTranslation();
  const {
    filters: { activityId },
    ...sheet
  } = useFilterSheet();
  const activities = useActivities().data ?? [];
  const label = t('explorer.filters.activity');
  const selectedName =
    activities.find(({ id }) => id === activityId)?.name ?? t('explorer.filters.unknown');
  const clear = (): void => sheet.apply({ activityId: null });
  return (
    <>
      <FilterChip
        icon={Shapes}
        label={label}
        value={activityId && selectedName}
        onOpen={sheet.open}
        onClear={clear}
      />
      <Sheet isOpen={sheet.isOpen} title={label} onClose={sheet.close}>
        <ListGroup>
          <ListRow
            title={t('explorer.filters.anyActivity')}
            isSelected={activityId === null}
            onPress={clear}
          />
          {activities.map(({ id, name, symbol, color }) => (
            <ListRow
              key={id}
              leading={<Avatar symbol={symbol} color={color} size={34} />}
              title={name}
              isSelected={id === activityId}
              onPress={() => sheet.apply({ activityId: id })}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}

function RatingFilterChip(): ReactElement {
  const { t } = useTranslation();
  const {
    filters: { minimumRating },
    ...sheet
  } = useFilterSheet();
  const clear = (): void => sheet.apply({ minimumRating: null });
  return (
    <>
      <FilterChip
        icon={Star}
        label={t('explorer.filters.rating')}
        value={
          minimumRating === null
            ? null
            : t('explorer.filters.ratingValue', { rating: minimumRating })
        }
        onOpen={sheet.open}
        onClear={clear}
      />
      <Sheet
        isOpen={sheet.isOpen}
        title={t('explorer.filters.minimumRating')}
        onClose={sheet.close}
      >
        <ListGroup>
          <ListRow
            title={t('explorer.filters.anyRating')}
            isSelected={minimumRating === null}
            onPress={clear}
          />
          {RATINGS.map(rating => (
            <ListRow
              key={rating}
              title={
                rating === 5
                  ? t('explorer.filters.topRating')
                  : t('explorer.filters.ratingOption', { count: rating })
              }
              value={'★'.repeat(rating)}
              isSelected={rating === minimumRating}
              onPress={() => sheet.apply({ minimumRating: rating })}
            />
          ))}
        </ListGroup>
      </Sheet>
    </>
  );
}
