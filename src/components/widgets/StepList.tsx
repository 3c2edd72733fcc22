import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ListGroup } from '@/components/ui/ListGroup';
import { Text } from '@/components/ui/Text';

interface StepListProps {
  title: string;
  footer?: string;
  steps: string[];
}

/** Numbered instructions for something that the user does outside the app. */
export function StepList({ title, footer, steps }: StepListProps): ReactElement {
  return (
    <ListGroup title={title} footer={footer}>
      {steps.map((step, index) => (
        <View key={step} className="flex-row items-center gap-3 px-3.5 py-3">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-accent">
            <Text
              isTabular
              allowFontScaling={false}
              variant="secondary"
              tone="primary"
              className="font-semibold"
            >
              {index + 1}
            </Text>
          </View>
          <Text className="flex-1">{step}</Text>
        </View>
      ))}
    </ListGroup>
  );
}
