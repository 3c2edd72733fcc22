import { PALETTE } from '@/lib/theme/colors';

/** The first of the palette's colours that the fewest of `labels` have. */
export function findLeastUsedColor(labels: { color: string }[]): string {
  const countUses = (color: string): number => labels.filter(label => label.color === color).length;
  return Object.values(PALETTE).reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}
