import type { TextEdits, TravelogueContent } from './types';

/** `content` as it is with `edits`. */
export function applyTextEdits(content: TravelogueContent, edits: TextEdits): TravelogueContent {
  return {
    ...content,
    title: edits.title ?? content.title,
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
