import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { HubHeader } from '@/components/hub/HubHeader';
import { useHubInset } from '@/components/hub/HubSwitcher';
import { EmptyJournal } from '@/components/journal/EmptyJournal';
import { NewTravelogueSheet } from '@/components/journal/NewTravelogueSheet';
import { TravelogueCard } from '@/components/journal/TravelogueCard';
import { TravelogueOptions } from '@/components/journal/TravelogueOptions';
import { IconButton } from '@/components/ui/IconButton';
import { ListCell } from '@/components/ui/ListCell';
import { QueryState } from '@/components/ui/QueryState';
import { useTravelogues } from '@/hooks/use-journal';
import type { Travelogue } from '@/lib/journal/types';

export function JournalScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hubInset = useHubInset();
  const query = useTravelogues();
  const [isCreating, setIsCreating] = useState(false);
  const [selectedTravelogue, setSelectedTravelogue] = useState<Travelogue | null>(null);

  return (
    <View className="flex-1 bg-background">
      <HubHeader title={t('common.hub.journal')}>
        <IconButton
          variant="primary"
          icon={Plus}
          label={t('journal.list.new')}
          onPress={() => setIsCreating(true)}
        />
      </HubHeader>
      <FlashList
        data={query.data}
        keyExtractor={travelogue => travelogue.id}
        CellRendererComponent={ListCell}
        renderItem={({ item }) => (
          <TravelogueCard
            travelogue={item}
            onOpen={() => navigation.navigate('TravelogueEditor', { travelogueId: item.id })}
            onShowOptions={() => setSelectedTravelogue(item)}
          />
        )}
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={{ paddingTop: 4, paddingBottom: hubInset }}
        ListEmptyComponent={
          <View className="px-4">
            <QueryState query={query} skeletonHeights={[250, 250]}>
              {() => <EmptyJournal onCreate={() => setIsCreating(true)} />}
            </QueryState>
          </View>
        }
      />
      <NewTravelogueSheet isOpen={isCreating} onClose={() => setIsCreating(false)} />
      <TravelogueOptions
        travelogue={selectedTravelogue}
        onClose={() => setSelectedTravelogue(null)}
      />
    </View>
  );
}
