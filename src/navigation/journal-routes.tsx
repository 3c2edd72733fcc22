import { TravelogueEditorScreen } from '@/screens/journal/TravelogueEditorScreen';
import { TravelogueShareScreen } from '@/screens/journal/TravelogueShareScreen';
import { Stack } from './stack';

export const journalRoutes = (
  <Stack.Group>
    <Stack.Screen name="TravelogueEditor" component={TravelogueEditorScreen} />
    <Stack.Screen name="TravelogueShare" component={TravelogueShareScreen} />
  </Stack.Group>
);
