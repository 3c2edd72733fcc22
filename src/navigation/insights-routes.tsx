import { Stack } from './stack';

export const insightsRoutes = <Stack.Group>{null}</Stack.Group>;
