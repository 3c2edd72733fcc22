import { Stack } from './stack';

export const widgetsRoutes = <Stack.Group>{null}</Stack.Group>;
