import { Stack } from './stack';

export const storageRoutes = <Stack.Group>{null}</Stack.Group>;
