import { Stack } from './stack';

export const libraryRoutes = <Stack.Group>{null}</Stack.Group>;
