import { type ReactElement, useId, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop, SvgXml } from 'react-native-svg';
import { usePhotoUri } from '@/hooks/use-travelogue-photos';
import { drawArtwork } from '@/lib/journal/artwork';
import type { Travelogue } from '@/lib/journal/types';

interface CoverProps {
  travelogue: Pick<Travelogue, 'id' | 'coverUri'>;
  /** Darkens the lower part, for white text. */
  isShaded?: boolean;
  onPhotoSettled?: (photoUri: string) => void;
}

/** Fills its parent with the cover photo, or with artwork if there is none or its file is missing. */
export function Cover({ travelogue, isShaded = false, onPhotoSettled }: CoverProps): ReactElement {
  const { id, coverUri } = travelogue;
  const uri = usePhotoUri(coverUri ?? '');
  const [failedUri, setFailedUri] = useState<string | null>(null);
  return (
    <View aria-hidden className="absolute inset-0 bg-muted">
      {coverUri === null || failedUri === uri ? (
        <Artwork seed={id} />
      ) : (
        <Image
          source={{ uri }}
          resizeMode="cover"
          fadeDuration={0}
          style={StyleSheet.absoluteFill}
          onError={() => setFailedUri(uri)}
          onLoadEnd={() => onPhotoSettled?.(coverUri)}
        />
      )}
      {isShaded && <Shade />}
    </View>
  );
}

export function Artwork({ seed }: { seed: string }): ReactElement {
  return <SvgXml xml={drawArtwork(seed, useId())} width="100%" height="100%" />;
}

function Shade(): ReactElement {
  const gradientId = useId();
  return (
    <View className="absolute inset-0">
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0.3" stopColor="black" stopOpacity={0} />
            <Stop offset="0.66" stopColor="black" stopOpacity={0.45} />
            <Stop offset="1" stopColor="black" stopOpacity={0.72} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
