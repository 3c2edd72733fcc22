import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Card } from './Card';
import { Text } from './Text';
import { mergeClasses } from './theme';

/** Two or three figures side by side. */
export function StatsCard({ stats }: { stats: { value: string; label: string }[] }): ReactElement {
  return (
    <Card className="flex-row py-3">
      {stats.map(({ value, label }, index) => (
        <View
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          className={mergeClasses(
            'flex-1 items-center px-1',
            index > 0 && 'border-l border-border',
          )}
        >
          <Text variant="headline" isTabular className="text-center font-bold">
            {value}
          </Text>
          <Text variant="secondary" tone="muted" className="text-center">
            {label}
          </Text>
        </View>
      ))}
    </Card>
  );
}
