import type { MapStyleElement } from 'react-native-maps';
import type { MapColors } from '@/lib/theme/map-colors';

/** A quiet basemap in the app's palette, on which the user's own places stand out. */
export function createMapStyle(colors: MapColors): MapStyleElement[] {
  const hidden = [{ visibility: 'off' }];
  return [
    { elementType: 'geometry', stylers: [{ color: colors.land }] },
    { elementType: 'labels.icon', stylers: hidden },
    { elementType: 'labels.text.fill', stylers: [{ color: colors.label }] },
    { elementType: 'labels.text.stroke', stylers: [{ color: colors.land }] },
    {
      featureType: 'administrative',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.boundary }],
    },
    {
      featureType: 'landscape.man_made',
      elementType: 'geometry.stroke',
      stylers: [{ color: colors.building }],
    },
    { featureType: 'poi', elementType: 'labels', stylers: hidden },
    { featureType: 'poi.park', elementType: 'geometry', stylers: [{ color: colors.park }] },
    { featureType: 'road', elementType: 'geometry', stylers: [{ color: colors.road }] },
    { featureType: 'transit', stylers: hidden },
    { featureType: 'water', elementType: 'geometry', stylers: [{ color: colors.water }] },
  ];
}
