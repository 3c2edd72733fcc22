import type { LucideIcon } from 'lucide-react-native';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import MapIcon from 'lucide-react-native/icons/map';
import Route from 'lucide-react-native/icons/route';
import type { ComponentType, ReactElement } from 'react';
import { View } from 'react-native';
import { HubSwitcher } from '@/components/hub/HubSwitcher';
import { InsightsScreen } from '@/screens/insights/InsightsScreen';
import { JournalScreen } from '@/screens/journal/JournalScreen';
import { MapScreen } from '@/screens/map/MapScreen';
import { TimelineScreen } from '@/screens/timeline/TimelineScreen';
import { type HubSegment, useHomeStore } from '@/stores/home-store';

const SEGMENTS: { id: HubSegment; icon: LucideIcon; Screen: ComponentType }[] = [
  { id: 'timeline', icon: Route, Screen: TimelineScreen },
  { id: 'map', icon: MapIcon, Screen: MapScreen },
  { id: 'insights', icon: ChartPie, Screen: InsightsScreen },
  { id: 'journal', icon: BookOpen, Screen: JournalScreen },
];

/** Only the selected segment is mounted, so the others run no queries. */
export function HomeScreen(): ReactElement {
  const segment = useHomeStore(state => state.segment);
  const selectSegment = useHomeStore(state => state.selectSegment);
  const Screen = SEGMENTS.find(({ id }) => id === segment)?.Screen ?? TimelineScreen;
  return (
    <View className="flex-1 bg-background">
      <Screen />
      <HubSwitcher segments={SEGMENTS} selectedId={segment} onSelect={selectSegment} />
    </View>
  );
}
