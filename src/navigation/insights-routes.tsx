import { TrendScreen } from '@/screens/insights/TrendScreen';
import { Stack } from './stack';

export const insightsRoutes = <Stack.Screen name="Trend" component={TrendScreen} />;
