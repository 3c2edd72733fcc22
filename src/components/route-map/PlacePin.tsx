import type { ReactElement } from 'react';
import { Text, View } from 'react-native';

interface PlacePinProps {
  symbol: string;
  color: string;
  size?: number;
}

/** The content of a map marker: an activity's symbol in a ring of its colour. */
export function PlacePin({ symbol, color, size = 32 }: PlacePinProps): ReactElement {
  return (
    <View
      className="items-center justify-center rounded-full border-2 bg-card"
      style={{ width: size, height: size, borderColor: color }}
    >
      <Text allowFontScaling={false} className="text-foreground" style={{ fontSize: size * 0.45 }}>
        {symbol}
      </Text>
    </View>
  );
}
