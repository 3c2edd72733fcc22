import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';

/** A labelled card of radio buttons that wrap into rows. */
export function OptionGrid({
  label,
  children,
}: {
  label: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="secondary" tone="muted" className="px-1 font-semibold">
        {label}
      </Text>
      <Card role="radiogroup" aria-label={label} className="flex-row flex-wrap p-1.5">
        {children}
      </Card>
    </View>
  );
}
