import { Stack } from './stack';

export const journalRoutes = <Stack.Group>{null}</Stack.Group>;
