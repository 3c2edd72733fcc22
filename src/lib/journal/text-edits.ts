import type { TextEdits, TravelogueContent } from './types';

/** `content` as the editor shows it. A stored `untitledTitle` shows as an empty field. */
export function applyTextEdits(
  content: TravelogueContent,
  edits: TextEdits,
  untitledTitle: string,
): TravelogueContent {
  return {
    ...content,
    title: edits.title ?? (content.title === untitledTitle ? '' : content.title),
    blocks: content.blocks.map(block => {
      const text = edits.blockTexts[block.id];
      return text === undefined || block.type === 'visit' ? block : { ...block, text };
    }),
  };
}

/** Puts a title on one line, without spaces at its ends. */
export function normalizeTitle(title: string): string {
  return title.replace(/[\s\0]+/g, ' ').trim();
}
