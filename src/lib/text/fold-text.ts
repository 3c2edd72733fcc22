const NON_ASCII = /[^ -~\s]/;
const COMBINING_ACCENTS = /[\u0300-\u036f]/g;

/** Characters that have no Unicode decomposition, and the quotes that phone keyboards substitute. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  đ: 'd',
  ħ: 'h',
  ı: 'i',
  ł: 'l',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  '“': '"',
  '”': '"',
};
const REPLACEABLE = new RegExp(`[${Object.keys(REPLACEMENTS).join('')}]`, 'g');

/** Returns `text` in lower case and without accents, for comparisons that ignore both. */
export function foldText(text: string): string {
  // `normalize` calls into the platform on Hermes, so ASCII text skips it.
  if (!NON_ASCII.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_ACCENTS, '')
    .replace(REPLACEABLE, character => REPLACEMENTS[character] ?? character);
}
