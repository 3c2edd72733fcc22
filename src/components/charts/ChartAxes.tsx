import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text, type TextProps } from '@/components/ui/Text';

const LABEL_HEIGHT = 14;
/** An estimate of the average glyph width of an axis label. */
const CHARACTER_WIDTH = 6.4;
const LABEL_GAP = 6;
/** Wider than any label, so that none is truncated where the estimate is too low. */
const LABEL_BOX_WIDTH = 64;

/** Axis labels have fixed positions, so they do not scale. Each bar has a spoken description. */
export function AxisLabel(props: TextProps): ReactElement {
  return (
    <Text variant="caption" tone="muted" allowFontScaling={false} numberOfLines={1} {...props} />
  );
}

/** Labels beneath the bars. Where they would collide, every nth is shown, ending with the last. */
export function CategoryAxis({ labels, width }: { labels: string[]; width: number }): ReactElement {
  const columnWidth = width / labels.length;
  const labelWidth = Math.max(...labels.map(label => label.length)) * CHARACTER_WIDTH + LABEL_GAP;
  const interval = Math.ceil(labelWidth / columnWidth);
  return (
    <View aria-hidden className="mt-1.5" style={{ height: LABEL_HEIGHT }}>
      {labels.map((label, index) => {
        const center = (index + 0.5) * columnWidth;
        const isShown =
          (labels.length - 1 - index) % interval === 0 && center - labelWidth / 2 >= -2 * LABEL_GAP;
        return (
          isShown && (
            <AxisLabel
              key={index}
              className="absolute text-center"
              style={{ left: center - LABEL_BOX_WIDTH / 2, width: LABEL_BOX_WIDTH }}
            >
              {label}
            </AxisLabel>
          )
        );
      })}
    </View>
  );
}

/** Labels centred on evenly spaced grid lines, from the top edge to the baseline. */
export function ValueAxis({ labels, height }: { labels: string[]; height: number }): ReactElement {
  return (
    <View
      aria-hidden
      className="items-end justify-between"
      style={{ height: height + LABEL_HEIGHT, marginTop: -LABEL_HEIGHT / 2 }}
    >
      {labels.map(label => (
        <AxisLabel key={label}>{label}</AxisLabel>
      ))}
    </View>
  );
}
