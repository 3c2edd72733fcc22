import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/hooks/contexts';
import type { PlaceChoice } from '@/lib/editing/types';
import type { Coordinate } from '@/lib/geo/coordinate';
import { PlaceOptions } from './PlaceOptions';

const LONG_NAME_LENGTH = 32;

interface PlaceHeaderProps {
  place: PlaceChoice;
  /** Follows the city, such as "14th visit". */
  detail: string | null;
  /** Where the picker looks for nearby places. */
  near: Coordinate;
  onChange: (place: PlaceChoice) => void;
  onPickOnMap: () => void;
}

/** The visit's place, which opens Place Detail, and the picker that moves the visit to another. */
export function PlaceHeader({
  place,
  detail,
  near,
  onChange,
  onPickOnMap,
}: PlaceHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatter = useFormatter();
  const colors = useThemeColors();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { id: placeId } = place;
  const name = place.name ?? t('common.unnamedPlace');
  const location = place.city ?? (place.name === null && formatter.formatCoordinate(place));
  const subtitle = [location, placeId === null ? t('editing.place.new') : detail]
    .filter(Boolean)
    .join(' · ');
  const heading = (
    <>
      <View className="flex-row items-center gap-0.5">
        <Text variant={name.length > LONG_NAME_LENGTH ? 'headline' : 'title'} className="shrink">
          {name}
        </Text>
        {placeId !== null && <ChevronRight size={20} color={colors.mutedForeground} />}
      </View>
      <Text variant="secondary" tone="muted">
        {subtitle}
      </Text>
    </>
  );

  return (
    <View className="mb-1 flex-row items-center gap-3">
      {placeId === null ? (
        <View className="flex-1">{heading}</View>
      ) : (
        <Touchable
          role="link"
          aria-label={t('editing.place.open', { name, subtitle })}
          className="min-h-11 flex-1"
          onPress={() => navigation.navigate('PlaceDetail', { placeId })}
        >
          {heading}
        </Touchable>
      )}
      <Button
        variant="secondary"
        label={t('editing.place.change')}
        aria-label={t('editing.place.changeLabel')}
        onPress={() => setIsPickerOpen(true)}
      />
      <Sheet
        isTall
        isOpen={isPickerOpen}
        title={t('editing.place.title')}
        onClose={() => setIsPickerOpen(false)}
      >
        <PlaceOptions
          near={near}
          selectedId={placeId}
          onSelect={choice => {
            setIsPickerOpen(false);
            onChange(choice);
          }}
          onPickOnMap={() => {
            setIsPickerOpen(false);
            onPickOnMap();
          }}
        />
      </Sheet>
    </View>
  );
}
