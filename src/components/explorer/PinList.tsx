import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useHubInset } from '@/components/hub/HubSwitcher';
import { ListCell } from '@/components/ui/ListCell';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/components/ui/theme';
import type { Pin } from '@/lib/explorer/pins';
import { PinRow } from './PinRow';

interface PinListProps {
  pins: Pin[];
  onOpenPin: (pin: Pin) => void;
}

/** Takes the place of the map in a build without a map key. */
export function PinList({ pins, onOpenPin }: PinListProps): ReactElement {
  const { t } = useTranslation();
  const hubInset = useHubInset();
  const getSortKey = (pin: Pin): string => `${pin.countryCode} ${pin.city} ${pin.name}`;
  const sortedPins = [...pins].sort((left, right) =>
    getSortKey(left) < getSortKey(right) ? -1 : 1,
  );
  return (
    <FlashList
      data={sortedPins}
      keyExtractor={pin => pin.id}
      CellRendererComponent={ListCell}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingHorizontal: 16, paddingBottom: hubInset }}
      ListHeaderComponent={
        <Text variant="secondary" tone="muted" className="px-1 pb-2.5">
          {t('explorer.noMap')}
        </Text>
      }
      renderItem={({ item, index }) => (
        <View
          className={mergeClasses(
            'overflow-hidden border-x border-b border-border bg-card',
            index === 0 && 'rounded-t-card border-t',
            index === pins.length - 1 && 'rounded-b-card',
          )}
        >
          <PinRow pin={item} onPress={onOpenPin} />
        </View>
      )}
    />
  );
}
