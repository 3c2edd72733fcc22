import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { Editor } from '@/components/journal/Editor';
import { TravelogueFallback } from '@/components/journal/TravelogueFallback';
import { useTravelogue } from '@/hooks/use-journal';
import type { RootStackParams } from '@/lib/navigation/routes';

export function TravelogueEditorScreen({
  route,
}: NativeStackScreenProps<RootStackParams, 'TravelogueEditor'>): ReactElement {
  const query = useTravelogue(route.params.travelogueId);
  if (!query.data) return <TravelogueFallback query={query} />;
  return <Editor key={query.data.id} storedTravelogue={query.data} />;
}
