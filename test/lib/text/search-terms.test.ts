import { foldText } from '@/lib/text/fold-text';
import { createExcerpt } from '@/lib/text/search-terms';

it.each([
  ['Straße', 'strasse'],
  ['İstanbul', 'istanbul'],
  ['Tromsø', 'tromso'],
  ['Cafe\u0301', 'cafe'],
  ['ＴＯＫＹＯ', 'tokyo'],
])('folds %s to %s', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it('starts an excerpt shortly before a late match', () => {
  const note = 'one two three four five six seven eight Crêpes ten';

  expect(createExcerpt(note, ['crepe'])).toBe('…six seven eight Crêpes ten');
});
