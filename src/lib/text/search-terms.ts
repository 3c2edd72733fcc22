import { foldText } from './fold-text';

const WHITESPACE = /\s+/;
const EXCERPT_WORD_COUNT = 24;
const LEADING_WORD_COUNT = 3;

/** The distinct folded words of what the user typed. */
export function parseSearchTerms(text: string): string[] {
  return [...new Set(foldText(text).split(WHITESPACE))].filter(term => term !== '');
}

export function containsEveryTerm(text: string, terms: string[]): boolean {
  const foldedText = foldText(text);
  return terms.every(term => foldedText.includes(term));
}

export function containsAnyTerm(text: string, terms: string[]): boolean {
  const foldedText = foldText(text);
  return terms.some(term => foldedText.includes(term));
}

/** A few words of `text` on one line, starting shortly before the first that contains a term. */
export function createExcerpt(text: string, terms: string[]): string {
  const words = text.trim().split(WHITESPACE);
  const matchIndex = words.findIndex(word => containsAnyTerm(word, terms));
  const start = matchIndex > 2 * LEADING_WORD_COUNT ? matchIndex - LEADING_WORD_COUNT : 0;
  const end = start + EXCERPT_WORD_COUNT;
  return `${start > 0 ? '…' : ''}${words.slice(start, end).join(' ')}${end < words.length ? '…' : ''}`;
}
