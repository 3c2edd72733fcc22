import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from './Text';
import { mergeClasses } from './theme';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  return (
    <View role="tablist" className="flex-row rounded-[14px] bg-muted">
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-label={option.label}
            aria-selected={isSelected}
            haptic="selection"
            className="min-h-11 flex-1 p-1"
            onPress={() => onChange(option.value)}
          >
            <View
              className={mergeClasses(
                'grow items-center justify-center rounded-[10px]',
                isSelected && 'bg-raised',
              )}
            >
              <Text
                variant="secondary"
                tone={isSelected ? 'default' : 'muted'}
                numberOfLines={1}
                maxFontSizeMultiplier={1.4}
                className="font-semibold"
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
