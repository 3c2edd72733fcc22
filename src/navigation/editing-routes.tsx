import { NewVisitScreen } from '@/screens/editing/NewVisitScreen';
import { PickOnMapScreen } from '@/screens/editing/PickOnMapScreen';
import { TripDetailScreen } from '@/screens/editing/TripDetailScreen';
import { VisitDetailScreen } from '@/screens/editing/VisitDetailScreen';
import { Stack } from './stack';

export const editingRoutes = (
  <Stack.Group>
    <Stack.Screen name="VisitDetail" component={VisitDetailScreen} />
    <Stack.Screen name="NewVisit" component={NewVisitScreen} />
    <Stack.Screen
      name="PickOnMap"
      component={PickOnMapScreen}
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen name="TripDetail" component={TripDetailScreen} />
  </Stack.Group>
);
