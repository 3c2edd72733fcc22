import { useQuery } from '@tanstack/react-query';
import {
  type PointerEvent,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
  type WheelEvent,
} from 'react';
import { useColorScheme, View } from 'react-native';
import {
  type Camera,
  fitCamera,
  getVisibleBounds,
  getWorldSize,
  projectCoordinate,
  projectToView,
  type Size,
  unprojectPoint,
} from '@/lib/geo/mercator';
import type { MapViewProps } from '@/lib/interfaces/map-view';
import { DARK_MAP_COLORS, LIGHT_MAP_COLORS } from '@/lib/theme/map-colors';
import { loadBasemap } from './basemap';
import { drawBasemap, drawOverlays } from './draw-map';

const SETTLE_DELAY_MS = 120;
const ZOOM_PER_WHEEL_PIXEL = 0.005;

/** The preview's stand-in for Google Maps: an offline basemap with drag to pan and wheel to zoom. */
export function CanvasMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View
      style={{ flex: 1, overflow: 'hidden' }}
      onLayout={({ nativeEvent: { layout } }) => layout.height > 0 && setSize(layout)}
    >
      {size && (
        <MeasuredMap key={JSON.stringify([props.bounds, props.fitKey])} {...props} size={size} />
      )}
    </View>
  );
}

function MeasuredMap({ size, ...props }: MapViewProps & { size: Size }): ReactElement {
  const canvas = useRef<HTMLCanvasElement>(null);
  const colors = useColorScheme() === 'dark' ? DARK_MAP_COLORS : LIGHT_MAP_COLORS;
  const { data: basemap } = useQuery({
    queryKey: ['basemap'],
    queryFn: loadBasemap,
    staleTime: 'static',
  });
  const [movedCamera, setMovedCamera] = useState<Camera | null>(null);
  const camera = movedCamera ?? fitCamera(props.bounds, size, props.insets);

  useEffect(() => {
    const context = canvas.current?.getContext('2d');
    if (!context || !basemap) return;
    context.reset();
    context.scale(devicePixelRatio, devicePixelRatio);
    drawBasemap(context, basemap, colors, camera, size);
    drawOverlays(context, props, camera, size);
  });

  const reportViewport = useEffectEvent(() =>
    props.onViewportChange?.({ ...camera, bounds: getVisibleBounds(camera, size) }),
  );
  useEffect(() => {
    const timer = setTimeout(reportViewport, SETTLE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [camera.center.lat, camera.center.lon, camera.zoom]);

  function panCamera({ buttons, movementX, movementY }: PointerEvent): void {
    if (buttons !== 1) return;
    const { x, y } = projectCoordinate(camera.center);
    const worldSize = getWorldSize(camera.zoom);
    setMovedCamera({
      ...camera,
      center: unprojectPoint({ x: x - movementX / worldSize, y: y - movementY / worldSize }),
    });
  }

  function zoomCamera({ deltaY }: WheelEvent): void {
    setMovedCamera({
      ...camera,
      zoom: Math.min(19, Math.max(0.5, camera.zoom - deltaY * ZOOM_PER_WHEEL_PIXEL)),
    });
  }

  const handlers = props.isInteractive ? { onPointerMove: panCamera, onWheel: zoomCamera } : {};
  return (
    <div
      style={{ position: 'absolute', inset: 0, touchAction: props.isInteractive ? 'none' : 'auto' }}
      {...handlers}
    >
      <canvas
        ref={canvas}
        width={size.width * devicePixelRatio}
        height={size.height * devicePixelRatio}
        style={{ width: '100%', height: '100%', background: colors.land }}
      />
      {props.markers?.map(marker => {
        const { x, y } = projectToView(marker.coordinate, camera, size);
        return (
          <div
            key={marker.id}
            role={marker.onPress ? 'button' : 'img'}
            aria-label={marker.accessibilityLabel}
            style={{
              position: 'absolute',
              left: x,
              top: y,
              display: 'flex',
              translate: '-50% -50%',
            }}
            onClick={marker.onPress}
          >
            {marker.content}
          </div>
        );
      })}
      <small
        style={{
          position: 'absolute',
          left: 10,
          bottom: (props.attributionInset ?? 0) + 2,
          fontSize: 8,
          color: colors.label,
        }}
      >
        © OpenStreetMap
      </small>
    </div>
  );
}
