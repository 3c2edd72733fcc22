export const LIGHT_COLORS = {
  background: '#F6F7F4',
  card: '#FFFFFF',
  foreground: '#16211C',
  muted: '#ECEFEA',
  mutedForeground: '#5E6B64',
  border: '#E3E7E2',
  primary: '#17735A',
  primaryForeground: '#FFFFFF',
  accent: '#DFF0E8',
  destructive: '#C9372C',
  warning: '#FCF0D9',
  warningForeground: '#7A4E00',
  /** The selected option of a segmented control. */
  raised: '#FFFFFF',
};

export type ThemeColors = typeof LIGHT_COLORS;

export const DARK_COLORS: ThemeColors = {
  background: '#0F1412',
  card: '#19201D',
  foreground: '#EEF3F0',
  muted: '#222A26',
  mutedForeground: '#97A49D',
  border: '#28312D',
  primary: '#4CC79F',
  primaryForeground: '#07231A',
  accent: '#17352B',
  destructive: '#FF7B70',
  warning: '#382C12',
  warningForeground: '#F3CB7C',
  raised: '#3A4540',
};

/** The colours that users can give to activities and tags. */
export const PALETTE = {
  orange: '#E8913A',
  blue: '#3F7FE0',
  red: '#E2574C',
  green: '#22A57A',
  pink: '#D65A9C',
  purple: '#9A6BE0',
  teal: '#1F9DB5',
  indigo: '#5B5FD6',
  yellow: '#E5A617',
  grey: '#8A948F',
};

export const TRIP_COLOR = PALETTE.teal;
export const SLEEP_COLOR = PALETTE.indigo;

export function parseColorChannels(hexColor: string): number[] {
  return [1, 3, 5].map(index => parseInt(hexColor.slice(index, index + 2), 16));
}

/** Composites `color` over `base` at `opacity` (0 to 1). Colours are `#RRGGBB`. */
export function mixColors(color: string, base: string, opacity: number): string {
  const baseChannels = parseColorChannels(base);
  const channels = parseColorChannels(color).map((channel, index) =>
    Math.round(channel * opacity + (baseChannels[index] ?? 0) * (1 - opacity)),
  );
  return `#${channels.map(channel => channel.toString(16).padStart(2, '0')).join('')}`;
}
