import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { FLOATING_SHADOW, mergeClasses, useUiPlatform } from './theme';

interface GlassSurfaceProps extends ViewProps {
  radius?: number;
}

/** A floating surface: the system's glass where it exists, else a card. */
export function GlassSurface({
  radius = 32,
  className,
  style,
  children,
  ...props
}: GlassSurfaceProps): ReactElement {
  const { GlassView } = useUiPlatform();
  return (
    <View
      className={mergeClasses(GlassView === null && 'border border-border bg-card', className)}
      style={StyleSheet.flatten([FLOATING_SHADOW, { borderRadius: radius }, style])}
      {...props}
    >
      {GlassView && <GlassView style={[StyleSheet.absoluteFill, { borderRadius: radius }]} />}
      {children}
    </View>
  );
}
