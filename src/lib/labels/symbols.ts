export const NEW_ACTIVITY_SYMBOL = '⭐';

// prettier-ignore
export const SUGGESTED_SYMBOLS = [
  NEW_ACTIVITY_SYMBOL, '🏠', '💼', '🎓', '📚', '🍜', '☕', '🍺',
  '🏃', '🏋️', '🧗', '🏊', '⚽', '🧘', '🌳', '🏖️',
  '🛍️', '🛒', '🎬', '🎵', '🎨', '🐕', '🏥', '✈️',
];

const FLAG = /^[\u{1F1E6}-\u{1F1FF}]{2}$/u;
/** Accents, the keycap, variation selectors, skin tones, and the tags of subdivision flags. */
const MODIFIERS = /[\u0300-\u036F\u20E3\uFE0E\uFE0F\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]/gu;
const ZERO_WIDTH_JOINER = '\u200D';

/** True for exactly one emoji or character. Hermes has no `Intl.Segmenter` to count them. */
export function isSingleSymbol(text: string): boolean {
  const symbol = text.trim();
  const joinedParts = symbol.replace(MODIFIERS, '').split(ZERO_WIDTH_JOINER);
  return FLAG.test(symbol) || joinedParts.every(part => [...part].length === 1);
}
