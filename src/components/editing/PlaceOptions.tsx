import MapIcon from 'lucide-react-native/icons/map';
import MapPinPlus from 'lucide-react-native/icons/map-pin-plus';
import Search from 'lucide-react-native/icons/search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { QueryState } from '@/components/ui/QueryState';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { useDependencies } from '@/hooks/contexts';
import { usePlaceChoices } from '@/hooks/use-place-choices';
import {
  listMatchingPlaces,
  listNearbyPlaces,
  listRecentPlaces,
} from '@/lib/editing/place-choices';
import type { PlaceChoice } from '@/lib/editing/types';
import type { Coordinate } from '@/lib/geo/coordinate';
import { NewPlaceForm } from './NewPlaceForm';
import { PlaceList } from './PlaceList';
import { PlaceSearch } from './PlaceSearch';
import { Tile } from './Tile';

interface PlaceOptionsProps {
  /** Null when no position has ever been recorded. */
  near: Coordinate | null;
  selectedId: string | null;
  onSelect: (place: PlaceChoice) => void;
  onPickOnMap: () => void;
}

/** Every way to choose a place. All but the search for new places work offline. */
export function PlaceOptions({
  near,
  selectedId,
  onSelect,
  onPickOnMap,
}: PlaceOptionsProps): ReactElement {
  const { t } = useTranslation();
  const { MapView } = useDependencies();
  const query = usePlaceChoices();
  const [input, setInput] = useState('');
  const [submittedText, setSubmittedText] = useState('');
  const [isNaming, setIsNaming] = useState(false);
  const text = input.trim();
  const listProps = { selectedId, onSelect };

  if (isNaming && near !== null)
    return (
      <NewPlaceForm
        coordinate={near}
        initialName={text}
        onCreate={onSelect}
        onCancel={() => setIsNaming(false)}
      />
    );
  return (
    <>
      <TextField
        isLabelHidden
        icon={Search}
        label={t('editing.place.search')}
        placeholder={t('editing.place.search')}
        returnKeyType="search"
        autoCorrect={false}
        value={input}
        onChangeText={setInput}
        onSubmitEditing={() => setSubmittedText(text)}
      />
      <View className="flex-row gap-2.5">
        {near !== null && (
          <Tile
            icon={MapPinPlus}
            label={t('editing.place.newHere')}
            onPress={() => setIsNaming(true)}
          />
        )}
        {MapView !== null && (
          <Tile icon={MapIcon} label={t('editing.place.pickOnMap')} onPress={onPickOnMap} />
        )}
      </View>
      <QueryState query={query} skeletonHeights={[160, 160]}>
        {places =>
          text === '' ? (
            <>
              <PlaceList
                title={t('editing.place.nearby')}
                suggestions={listNearbyPlaces(places, near)}
                {...listProps}
              />
              <PlaceList
                title={t('editing.place.recent')}
                suggestions={listRecentPlaces(places, near)}
                {...listProps}
              />
              {places.length === 0 && (
                <Text tone="muted" className="px-6 py-6 text-center">
                  {t('editing.place.none')}
                </Text>
              )}
            </>
          ) : (
            <>
              <PlaceList
                title={t('editing.place.saved')}
                suggestions={listMatchingPlaces(places, near, text)}
                {...listProps}
              />
              <PlaceSearch
                text={text}
                near={near}
                savedPlaces={places}
                isSubmitted={submittedText === text}
                onSubmit={() => setSubmittedText(text)}
                onSelect={onSelect}
              />
            </>
          )
        }
      </QueryState>
    </>
  );
}
