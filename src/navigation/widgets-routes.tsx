import { ShortcutsScreen } from '@/screens/shortcuts/ShortcutsScreen';
import { TodaySummaryScreen } from '@/screens/shortcuts/TodaySummaryScreen';
import { WidgetEditorScreen } from '@/screens/widgets/WidgetEditorScreen';
import { WidgetsScreen } from '@/screens/widgets/WidgetsScreen';
import { Stack } from './stack';

export const widgetsRoutes = (
  <Stack.Group>
    <Stack.Screen name="Widgets" component={WidgetsScreen} />
    <Stack.Screen name="WidgetEditor" component={WidgetEditorScreen} />
    <Stack.Screen name="Shortcuts" component={ShortcutsScreen} />
    <Stack.Screen name="TodaySummary" component={TodaySummaryScreen} />
  </Stack.Group>
);
