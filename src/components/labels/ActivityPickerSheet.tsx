import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Avatar } from '@/components/ui/Avatar';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { mergeClasses } from '@/components/ui/theme';
import { Touchable } from '@/components/ui/Touchable';
import { type Activity, useActivities } from '@/hooks/use-labels';
import { ManageRow } from './ManageRow';

interface ActivityPickerSheetProps {
  isOpen: boolean;
  title?: string;
  message?: string;
  selectedId: string | null;
  /** Called after `onClose`. */
  onSelect: (activity: Activity) => void;
  onClose: () => void;
  /** Shown at the end of the sheet. */
  children?: ReactNode;
}

export function ActivityPickerSheet(props: ActivityPickerSheetProps): ReactElement {
  const { isOpen, title, message, selectedId, onSelect, onClose } = props;
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = useActivities();
  return (
    <Sheet isOpen={isOpen} title={title ?? t('library.activities.pick')} onClose={onClose}>
      {message !== undefined && (
        <Text tone="muted" className="px-1">
          {message}
        </Text>
      )}
      <QueryState query={query} skeletonHeights={[280]}>
        {activities => (
          <View role="radiogroup" className="-m-1 flex-row flex-wrap">
            {activities.map(activity => (
              <ActivityTile
                key={activity.id}
                activity={activity}
                isSelected={activity.id === selectedId}
                onPress={() => {
                  onClose();
                  onSelect(activity);
                }}
              />
            ))}
          </View>
        )}
      </QueryState>
      <ManageRow
        title={t('library.activities.manage')}
        onPress={() => {
          onClose();
          navigation.navigate('Activities');
        }}
      />
      {props.children}
    </Sheet>
  );
}

interface ActivityTileProps {
  activity: Activity;
  isSelected: boolean;
  onPress: () => void;
}

function ActivityTile({ activity, isSelected, onPress }: ActivityTileProps): ReactElement {
  return (
    <Touchable
      role="radio"
      aria-label={activity.name}
      aria-checked={isSelected}
      haptic="selection"
      className="w-1/3 p-1"
      onPress={onPress}
    >
      <View
        className={mergeClasses(
          'grow items-center gap-1.5 rounded-card border px-1.5 py-2.5',
          isSelected ? 'border-primary bg-accent' : 'border-border bg-card',
        )}
      >
        <Avatar symbol={activity.symbol} color={activity.color} />
        <Text
          variant="secondary"
          tone={isSelected ? 'primary' : 'default'}
          numberOfLines={2}
          className="text-center font-semibold"
        >
          {activity.name}
        </Text>
      </View>
    </Touchable>
  );
}
