import { StackActions } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import MapPin from 'lucide-react-native/icons/map-pin';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DiscardSheet } from '@/components/app/DiscardSheet';
import { NameField } from '@/components/labels/NameField';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Screen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { useThemeColors } from '@/components/ui/theme';
import { useDependencies, useFormatter } from '@/hooks/contexts';
import { useLeaveScreen } from '@/hooks/use-leave-screen';
import { useCreatePlaceChoice, usePlaceChoices } from '@/hooks/use-place-choices';
import { findPlaceUnder } from '@/lib/editing/place-choices';
import { getBounds } from '@/lib/geo/bounds';
import { wrapLongitude } from '@/lib/geo/coordinate';
import { findNameProblem, PLACE_NAME_RULE } from '@/lib/labels/names';
import type { RootStackParams } from '@/lib/navigation/routes';

const INITIAL_SPAN_M = 700;
const NO_INSETS = { top: 0, right: 0, bottom: 0, left: 0 };
const PIN_SIZE = 44;

/** The user moves the map under a fixed pin. Without a name, a saved place under the pin is used. */
export function PickOnMapScreen({
  navigation,
  route,
}: NativeStackScreenProps<RootStackParams, 'PickOnMap'>): ReactElement {
  const { near, returnTo } = route.params;
  const { t } = useTranslation();
  const { MapView } = useDependencies();
  const formatter = useFormatter();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const createChoice = useCreatePlaceChoice();
  const { data: places = [] } = usePlaceChoices();
  const [center, setCenter] = useState(near);
  const [name, setName] = useState('');
  const savedPlace =
    center !== null && name.trim() === '' ? findPlaceUnder(places, center) : undefined;
  const { isLeaving, startLeaving } = useLeaveScreen(() => {
    if (center === null) return;
    const pickedPlace = savedPlace ?? createChoice({ ...center, name: name.trim() || null });
    navigation.dispatch(StackActions.popTo(returnTo, { pickedPlace }, { merge: true }));
  });

  function confirmPlace(): void {
    if (findNameProblem(name, PLACE_NAME_RULE) !== 'tooLong') startLeaving();
  }

  return (
    <Screen title={t('editing.place.pickOnMap')} isScrollable={false}>
      <View className="flex-1 gap-3 px-4" style={{ paddingBottom: insets.bottom + 12 }}>
        <Card className="flex-1">
          {MapView && (
            <MapView
              isInteractive
              bounds={getBounds(near ? [near] : [], INITIAL_SPAN_M)}
              insets={NO_INSETS}
              onViewportChange={({ center: { lat, lon } }) =>
                setCenter({ lat, lon: wrapLongitude(lon) })
              }
            />
          )}
          <View
            className="pointer-events-none absolute inset-0 items-center justify-center"
            style={{ paddingBottom: PIN_SIZE }}
          >
            <MapPin size={PIN_SIZE} color={colors.card} fill={colors.primary} strokeWidth={1.5} />
          </View>
        </Card>
        <Text variant="secondary" tone="muted" className="text-center">
          {t('editing.map.hint')}
        </Text>
        <NameField
          label={t('editing.map.name')}
          autoCapitalize="words"
          placeholder={
            savedPlace ? formatter.formatPlaceName(savedPlace) : t('editing.map.placeholder')
          }
          value={name}
          rule={PLACE_NAME_RULE}
          wasSubmitted={false}
          onChangeText={setName}
        />
        <Button
          size="large"
          label={t('editing.map.confirm')}
          disabled={center === null}
          onPress={confirmPlace}
        />
      </View>
      <DiscardSheet hasUnsavedChanges={name.trim() !== '' && !isLeaving} />
    </Screen>
  );
}
