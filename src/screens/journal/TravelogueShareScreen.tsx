import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { SharePreview } from '@/components/journal/SharePreview';
import { TravelogueFallback } from '@/components/journal/TravelogueFallback';
import { useStorySource } from '@/hooks/use-story';
import type { RootStackParams } from '@/lib/navigation/routes';

export function TravelogueShareScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'TravelogueShare'>): ReactElement {
  const query = useStorySource(route.params.travelogueId);
  return query.data ? <SharePreview source={query.data} /> : <TravelogueFallback query={query} />;
}
