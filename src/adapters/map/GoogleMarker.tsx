import { type ReactElement, useEffect, useState } from 'react';
import { type LatLng, Marker } from 'react-native-maps';
import type { Coordinate } from '@/lib/geo/coordinate';
import type { MapMarker } from '@/lib/interfaces/map-view';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };
const FIRST_DRAW_MS = 500;

export function toLatLng({ lat, lon }: Coordinate): LatLng {
  return { latitude: lat, longitude: lon };
}

/** A marker that tracks view changes is redrawn on every frame, so tracking stops once it is drawn. */
export function GoogleMarker({ marker }: { marker: MapMarker }): ReactElement {
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), FIRST_DRAW_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <Marker
      coordinate={toLatLng(marker.coordinate)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!isDrawn}
      accessibilityLabel={marker.accessibilityLabel}
      onPress={marker.onPress}
    >
      {marker.content}
    </Marker>
  );
}
