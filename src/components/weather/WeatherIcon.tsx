import type { LucideIcon } from 'lucide-react-native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudDrizzle from 'lucide-react-native/icons/cloud-drizzle';
import CloudFog from 'lucide-react-native/icons/cloud-fog';
import CloudHail from 'lucide-react-native/icons/cloud-hail';
import CloudLightning from 'lucide-react-native/icons/cloud-lightning';
import CloudRain from 'lucide-react-native/icons/cloud-rain';
import CloudSnow from 'lucide-react-native/icons/cloud-snow';
import CloudSun from 'lucide-react-native/icons/cloud-sun';
import CloudSunRain from 'lucide-react-native/icons/cloud-sun-rain';
import Sun from 'lucide-react-native/icons/sun';
import Thermometer from 'lucide-react-native/icons/thermometer';
import type { ReactElement } from 'react';
import { useThemeColors } from '@/components/ui/theme';
import { PALETTE } from '@/lib/theme/colors';
import type { WeatherCondition } from '@/lib/weather/conditions';

const ICONS: Record<WeatherCondition, LucideIcon> = {
  clear: Sun,
  partlyCloudy: CloudSun,
  overcast: Cloud,
  fog: CloudFog,
  drizzle: CloudDrizzle,
  freezingDrizzle: CloudHail,
  rain: CloudRain,
  freezingRain: CloudHail,
  showers: CloudSunRain,
  snow: CloudSnow,
  snowShowers: CloudSnow,
  thunderstorm: CloudLightning,
  unknown: Thermometer,
};

export function WeatherIcon({
  condition,
  size,
}: {
  condition: WeatherCondition;
  size: number;
}): ReactElement {
  const colors = useThemeColors();
  const Icon = ICONS[condition];
  return (
    <Icon size={size} color={condition === 'clear' ? PALETTE.yellow : colors.mutedForeground} />
  );
}
