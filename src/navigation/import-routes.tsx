import { ImportScreen } from '@/screens/history-import/ImportScreen';
import { Stack } from './stack';

export const importRoutes = <Stack.Screen name="Import" component={ImportScreen} />;
