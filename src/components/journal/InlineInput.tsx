import type { ReactElement } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { mergeClasses, useThemeColors } from '@/components/ui/theme';

/** A borderless field that grows with its text, so that the page reads as it will be shared. */
export function InlineInput({
  label,
  className,
  ...props
}: TextInputProps & { label: string }): ReactElement {
  const colors = useThemeColors();
  return (
    <TextInput
      multiline
      aria-label={label}
      scrollEnabled={false}
      maxFontSizeMultiplier={2}
      placeholderTextColor={colors.mutedForeground}
      selectionColor={colors.primary}
      className={mergeClasses('min-h-11 px-0 py-2.5 text-foreground', className)}
      {...props}
    />
  );
}
