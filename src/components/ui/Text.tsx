import { cva, type VariantProps } from 'class-variance-authority';
import type { ReactElement } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { mergeClasses } from './theme';

const getTextClasses = cva('', {
  variants: {
    variant: {
      display: 'text-[30px] font-bold leading-[36px] tracking-[-0.6px]',
      title: 'text-[22px] font-bold leading-[28px] tracking-[-0.3px]',
      headline: 'text-[17px] font-semibold leading-[22px] tracking-[-0.2px]',
      label: 'text-[15px] font-semibold leading-[20px]',
      body: 'text-[15px] leading-[21px]',
      secondary: 'text-[13px] leading-[18px]',
      caption: 'text-[11px] font-medium leading-[14px]',
    },
    tone: {
      default: 'text-foreground',
      muted: 'text-muted-foreground',
      primary: 'text-primary',
      onPrimary: 'text-primary-foreground',
      destructive: 'text-destructive',
      warning: 'text-warning-foreground',
    },
  },
  defaultVariants: { variant: 'body', tone: 'default' },
});

const TABULAR_DIGITS = { fontVariant: ['tabular-nums' as const] };

export interface TextProps extends NativeTextProps, VariantProps<typeof getTextClasses> {
  /** For times and figures, so that digits line up. */
  isTabular?: boolean;
}

export function Text({
  variant,
  tone,
  isTabular,
  className,
  style,
  ...props
}: TextProps): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={mergeClasses(getTextClasses({ variant, tone }), className)}
      // NativeWind appends to a style array, so a memoized one would keep earlier classes.
      style={StyleSheet.flatten([isTabular && TABULAR_DIGITS, style])}
      {...props}
    />
  );
}
