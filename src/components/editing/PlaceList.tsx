import MapPin from 'lucide-react-native/icons/map-pin';
import type { ReactElement } from 'react';
import { Avatar } from '@/components/ui/Avatar';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/hooks/contexts';
import { useActivities } from '@/hooks/use-labels';
import type { PlaceChoice, PlaceSuggestion } from '@/lib/editing/types';
import { PALETTE } from '@/lib/theme/colors';

const AVATAR_SIZE = 36;

interface PlaceListProps {
  title: string;
  suggestions: PlaceSuggestion[];
  selectedId: string | null;
  onSelect: (place: PlaceChoice) => void;
}

/** Renders nothing when there are no `suggestions`. */
export function PlaceList({
  title,
  suggestions,
  selectedId,
  onSelect,
}: PlaceListProps): ReactElement | null {
  const formatter = useFormatter();
  const { data: activities } = useActivities();
  if (suggestions.length === 0) return null;
  return (
    <ListGroup title={title}>
      {suggestions.map(({ place, distanceM }, index) => {
        const activity = activities?.find(({ id }) => id === place.defaultActivityId);
        const isSelected = place.id !== null && place.id === selectedId;
        return (
          <ListRow
            key={place.id ?? index}
            leading={
              activity ? (
                <Avatar symbol={activity.symbol} color={activity.color} size={AVATAR_SIZE} />
              ) : (
                <Avatar icon={MapPin} color={PALETTE.grey} size={AVATAR_SIZE} />
              )
            }
            title={formatter.formatPlaceName(place)}
            subtitle={place.city ?? undefined}
            value={
              distanceM === null || isSelected ? undefined : formatter.formatDistance(distanceM)
            }
            isSelected={isSelected}
            onPress={() => onSelect(place)}
          />
        );
      })}
    </ListGroup>
  );
}
