import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

interface OptionGridProps {
  label: string;
  /** Leaves the label to screen readers. */
  isLabelHidden?: boolean;
  children: ReactNode;
}

/** A labelled card of radio buttons that wrap into rows. */
export function OptionGrid({ label, isLabelHidden, children }: OptionGridProps): ReactElement {
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text variant="secondary" tone="muted" className="px-1 font-semibold">
          {label}
        </Text>
      )}
      <Card role="radiogroup" aria-label={label} className="flex-row flex-wrap p-1.5">
        {children}
      </Card>
    </View>
  );
}
