import { BottomSheetTextInput, useBottomSheetInternal } from '@gorhom/bottom-sheet';
import type { LucideIcon } from 'lucide-react-native';
import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { FieldError } from './FieldError';
import { Text } from './Text';
import { mergeClasses, useThemeColors } from './theme';

interface TextFieldProps extends Omit<TextInputProps, 'style' | 'className'> {
  label: string;
  /** Leaves the label to screen readers, for a search field. */
  isLabelHidden?: boolean;
  icon?: LucideIcon;
  error?: string | null;
}

export function TextField({
  label,
  isLabelHidden = false,
  icon: Icon,
  error,
  ...props
}: TextFieldProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  // A sheet moves above the keyboard only for its own kind of input.
  const Input = useBottomSheetInternal(true) === null ? TextInput : BottomSheetTextInput;
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text variant="secondary" tone="muted" className="px-1 font-semibold">
          {label}
        </Text>
      )}
      <View
        className={mergeClasses(
          'flex-row items-center gap-2 rounded-2xl border border-border bg-card px-3.5',
          isFocused && 'border-primary',
          error && 'border-destructive',
        )}
      >
        {Icon && <Icon size={18} color={colors.mutedForeground} />}
        <Input
          aria-label={label}
          placeholderTextColor={colors.mutedForeground}
          selectionColor={colors.primary}
          maxFontSizeMultiplier={2}
          style={{
            flex: 1,
            minWidth: 0,
            minHeight: 46,
            paddingVertical: 12,
            fontSize: 16,
            color: colors.foreground,
          }}
          {...props}
          onFocus={event => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
        />
      </View>
      {error ? <FieldError message={error} className="px-1" /> : null}
    </View>
  );
}
