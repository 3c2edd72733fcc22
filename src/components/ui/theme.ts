import { type ClassValue, clsx } from 'clsx';
import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { extendTailwindMerge } from 'tailwind-merge';
import type { UiPlatform } from '@/lib/interfaces/device';
import { DARK_COLORS, LIGHT_COLORS, mixColors, type ThemeColors } from '@/lib/theme/colors';

export const FLOATING_SHADOW = { boxShadow: '0 6px 20px rgba(10, 25, 18, 0.14)' };

export const UiPlatformContext = createContext<UiPlatform | null>(null);

export function useUiPlatform(): UiPlatform {
  const platform = useContext(UiPlatformContext);
  if (platform === null) throw new Error('UiPlatformContext has no provider above this component');
  return platform;
}

/** The tokens as values, for icons, SVG and other props that take no `className`. */
export function useThemeColors(): ThemeColors {
  return useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}

/** A soft background in a user-chosen colour, and a text colour with 4.5:1 contrast on it. */
export function useTint(color: string): { background: string; foreground: string } {
  const colors = useThemeColors();
  return {
    background: mixColors(color, colors.card, 0.2),
    foreground: mixColors(color, colors.foreground, 0.5),
  };
}

const mergeTailwind = extendTailwindMerge({ extend: { theme: { radius: ['card'] } } });

/** Joins class names; a later class replaces an earlier one for the same property. */
export function mergeClasses(...classes: ClassValue[]): string {
  return mergeTailwind(clsx(classes));
}
