import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';
import NativeMapView, { Circle, Polygon, Polyline, PROVIDER_GOOGLE } from 'react-native-maps';
import { fitCamera, getVisibleBounds, type Size } from '@/lib/geo/mercator';
import type { MapViewProps } from '@/lib/interfaces/map-view';
import { DARK_MAP_COLORS, LIGHT_MAP_COLORS } from '@/lib/theme/map-colors';
import { GoogleMarker, toLatLng } from './GoogleMarker';
import { createMapStyle } from './map-style';

const MAP_STYLES = {
  light: createMapStyle(LIGHT_MAP_COLORS),
  dark: createMapStyle(DARK_MAP_COLORS),
};
const DASH_PATTERN = [6, 8];

/** Crashes natively without a map key, so `phone-dependencies` offers it only when there is one. */
export function GoogleMapView(props: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  return (
    <View style={{ flex: 1 }} onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {size !== null && size.height > 0 && <MeasuredMap {...props} size={size} />}
    </View>
  );
}

function MeasuredMap({
  size,
  bounds,
  fitKey,
  insets,
  attributionInset = 0,
  isInteractive,
  onViewportChange,
  ...overlays
}: MapViewProps & { size: Size }): ReactElement {
  const map = useRef<NativeMapView>(null);
  const colorScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const [isReady, setIsReady] = useState(false);
  // Google centres the camera in the area above the map's padding.
  const paddedSize = { width: size.width, height: size.height - attributionInset };
  const {
    center: { lat, lon },
    zoom,
  } = fitCamera(bounds, paddedSize, { ...insets, bottom: insets.bottom - attributionInset });

  useEffect(() => {
    if (isReady)
      map.current?.animateCamera({ center: toLatLng({ lat, lon }), zoom }, { duration: 350 });
  }, [isReady, lat, lon, zoom, fitKey]);

  async function reportViewport(): Promise<void> {
    const nativeCamera = await map.current?.getCamera();
    if (nativeCamera?.zoom === undefined) return;
    const center = { lat: nativeCamera.center.latitude, lon: nativeCamera.center.longitude };
    const camera = { center, zoom: nativeCamera.zoom };
    const coveredSize = { width: size.width, height: size.height + attributionInset };
    onViewportChange?.({ ...camera, bounds: getVisibleBounds(camera, coveredSize) });
  }

  return (
    <NativeMapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      style={StyleSheet.absoluteFill}
      customMapStyle={MAP_STYLES[colorScheme]}
      initialCamera={{ center: toLatLng({ lat, lon }), zoom, heading: 0, pitch: 0 }}
      mapPadding={isReady ? { top: 0, right: 0, bottom: attributionInset, left: 0 } : undefined}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsIndoors={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={onViewportChange && reportViewport}
    >
      {overlays.polygons?.map(({ id, points, fillColor }) => (
        <Polygon
          key={id}
          coordinates={points.map(toLatLng)}
          fillColor={fillColor}
          strokeColor="transparent"
          strokeWidth={0}
        />
      ))}
      {overlays.circles?.map(({ id, center, radiusM, strokeColor, fillColor }) => (
        <Circle
          key={id}
          center={toLatLng(center)}
          radius={radiusM}
          strokeColor={strokeColor}
          fillColor={fillColor}
        />
      ))}
      {overlays.lines?.map(({ id, points, color, isDashed }) => (
        <Polyline
          key={`${id}:${isDashed}`}
          geodesic
          coordinates={points.map(toLatLng)}
          strokeColor={color}
          strokeWidth={3}
          lineDashPattern={isDashed ? DASH_PATTERN : undefined}
        />
      ))}
      {overlays.markers?.map(marker => (
        <GoogleMarker key={`${marker.id}:${colorScheme}`} marker={marker} />
      ))}
    </NativeMapView>
  );
}
