import { Stack } from './stack';

export const importRoutes = <Stack.Group>{null}</Stack.Group>;
