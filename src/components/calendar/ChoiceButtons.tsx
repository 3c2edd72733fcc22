import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Action } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';

interface ChoiceButtonsProps {
  message: string;
  primary: Action;
  secondary: Action;
}

/** The content of a sheet with two answers. Dismissing the sheet is neither of them. */
export function ChoiceButtons({ message, primary, secondary }: ChoiceButtonsProps): ReactElement {
  return (
    <>
      <Text tone="muted" className="px-1">
        {message}
      </Text>
      <View className="mt-2 gap-2">
        <Button size="large" haptic="success" {...primary} />
        <Button size="large" haptic="success" variant="secondary" {...secondary} />
      </View>
    </>
  );
}
