import { type ReactElement, useId } from 'react';
import { View } from 'react-native';
import Svg, { Circle, ClipPath, Defs, G, Path } from 'react-native-svg';
import { mixColors } from '@/lib/theme/colors';
import { useThemeColors } from './theme';

const SUN_COLOR = '#F3C56B';

/** The Roamleaf mark in a landscape, for onboarding and empty states. */
export function Illustration({ size = 160 }: { size?: number }): ReactElement {
  const { accent, primary, card } = useThemeColors();
  const clipId = useId();
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 160 160">
        <Defs>
          <ClipPath id={clipId}>
            <Circle cx={80} cy={80} r={80} />
          </ClipPath>
        </Defs>
        <G clipPath={`url(#${clipId})`}>
          <Circle cx={80} cy={80} r={80} fill={accent} />
          <Circle cx={119} cy={45} r={12.5} fill={SUN_COLOR} />
          <Path
            d="M0 100C24 78 48 84 76 98s52 12 84-10v72H0z"
            fill={mixColors(primary, accent, 0.22)}
          />
          <Path
            d="M0 128c34-22 62-14 92-4s46 6 68-2v38H0z"
            fill={mixColors(primary, accent, 0.5)}
          />
          <Path
            d="M73 104c-14 14-8 24-2 34s2 16-6 24"
            stroke={card}
            strokeWidth={4}
            strokeLinecap="round"
            strokeDasharray="1 9"
            fill="none"
          />
          <Path d="M80 97C68 82 59 72 59 60a21 21 0 0 1 42 0c0 12-9 22-21 37z" fill={primary} />
          <Path d="M71 68c-1-11 6-18 19-18 1 12-7 19-19 18z" fill={card} />
        </G>
      </Svg>
    </View>
  );
}
