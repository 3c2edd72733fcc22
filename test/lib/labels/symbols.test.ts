import { isSingleSymbol, SUGGESTED_SYMBOLS } from '@/lib/labels/symbols';

it.each(['A', '★', '学', '🧗🏽‍♀️', '👨‍👩‍👧', '🇵🇹', '1️⃣', ' ☕ '])('accepts the symbol "%s"', symbol => {
  expect(isSingleSymbol(symbol)).toBe(true);
});

it.each(['', ' ', 'AB', '🍜🍜', '🇵🇹🇯🇵'])('rejects the symbol "%s"', symbol => {
  expect(isSingleSymbol(symbol)).toBe(false);
});

it('suggests only valid symbols', () => {
  expect(SUGGESTED_SYMBOLS.filter(symbol => !isSingleSymbol(symbol))).toEqual([]);
});
