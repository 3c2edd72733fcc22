import type { LucideIcon } from 'lucide-react-native';
import Bike from 'lucide-react-native/icons/bike';
import Bus from 'lucide-react-native/icons/bus';
import Car from 'lucide-react-native/icons/car';
import Footprints from 'lucide-react-native/icons/footprints';
import Plane from 'lucide-react-native/icons/plane';
import Route from 'lucide-react-native/icons/route';
import TrainFront from 'lucide-react-native/icons/train-front';
import type { BuiltInTransport } from '@/lib/detection/transport';

/** Index with `tag.builtInTransport ?? 'custom'`. */
export const TRANSPORT_ICONS: Record<BuiltInTransport | 'custom', LucideIcon> = {
  walking: Footprints,
  cycling: Bike,
  driving: Car,
  bus: Bus,
  train: TrainFront,
  flying: Plane,
  custom: Route,
};
