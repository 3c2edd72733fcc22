import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import Svg, { Polyline } from 'react-native-svg';
import { fitCamera, projectToView, type Size } from '@/lib/geo/mercator';
import type { MapViewProps } from '@/lib/interfaces/map-view';

/** Draws lines and markers without a basemap, for builds that have no map key. */
export function RouteSketch({
  bounds,
  insets,
  lines = [],
  markers = [],
}: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const camera = fitCamera(bounds, size, insets);
  return (
    <View
      className="flex-1 overflow-hidden bg-accent"
      onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
    >
      <Svg width={size.width} height={size.height}>
        {lines.map(line => (
          <Polyline
            key={line.id}
            points={line.points
              .map(point => projectToView(point, camera, size))
              .flatMap(({ x, y }) => [x, y])
              .join(' ')}
            fill="none"
            stroke={line.color}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
            strokeDasharray={line.isDashed ? '2 7' : undefined}
          />
        ))}
      </Svg>
      {markers.map(marker => {
        const { x, y } = projectToView(marker.coordinate, camera, size);
        return (
          <View
            key={marker.id}
            className="absolute h-16 w-16 items-center justify-center"
            style={{ left: x - 32, top: y - 32 }}
          >
            {marker.content}
          </View>
        );
      })}
    </View>
  );
}
