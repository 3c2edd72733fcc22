export const NEW_ACTIVITY_SYMBOL = '⭐';

// prettier-ignore
export const SUGGESTED_SYMBOLS = [
  NEW_ACTIVITY_SYMBOL, '🏠', '💼', '🎓', '📚', '🍜', '☕', '🍺',
  '🏃', '🏋️', '🧗', '🏊', '⚽', '🧘', '🌳', '🏖️',
  '🛍️', '🛒', '🎬', '🎵', '🎨', '🐕', '🏥', '✈️',
];

// Hermes has no Intl.Segmenter, so this pattern describes one user-perceived character: a flag, or
// a base with its marks, skin tone and tag characters, optionally joined to further bases.
const FLAG = /[\u{1F1E6}-\u{1F1FF}]{2}/u.source;
const MODIFIED_BASE = /\S[\u0300-\u036F\u20E3\uFE0E\uFE0F\u{1F3FB}-\u{1F3FF}\u{E0020}-\u{E007F}]*/u
  .source;
const SINGLE_SYMBOL = new RegExp(`^(?:${FLAG}|${MODIFIED_BASE}(?:\u200D${MODIFIED_BASE})*)$`, 'u');

/** True for exactly one emoji or character, ignoring surrounding whitespace. */
export function isSingleSymbol(text: string): boolean {
  return SINGLE_SYMBOL.test(text.trim());
}
