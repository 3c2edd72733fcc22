import { Stack } from './stack';

export const editingRoutes = <Stack.Group>{null}</Stack.Group>;
