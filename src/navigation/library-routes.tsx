import { ActivitiesScreen } from '@/screens/library/ActivitiesScreen';
import { PlaceDetailScreen } from '@/screens/library/PlaceDetailScreen';
import { SearchScreen } from '@/screens/library/SearchScreen';
import { TagDetailScreen } from '@/screens/library/TagDetailScreen';
import { TagsScreen } from '@/screens/library/TagsScreen';
import { Stack } from './stack';

export const libraryRoutes = (
  <Stack.Group>
    <Stack.Screen name="PlaceDetail" component={PlaceDetailScreen} />
    <Stack.Screen name="Tags" component={TagsScreen} />
    <Stack.Screen name="TagDetail" component={TagDetailScreen} />
    <Stack.Screen name="Activities" component={ActivitiesScreen} />
    <Stack.Screen name="Search" component={SearchScreen} />
  </Stack.Group>
);
