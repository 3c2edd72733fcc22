export const TAG_KINDS = ['general', 'person', 'transport'] as const;
export type TagKind = (typeof TAG_KINDS)[number];

/** The value that is unique per kind. SQLite's own case folding covers only ASCII. */
export function getTagNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}

/** The editable fields of a tag. A new tag has no `id`. */
export interface TagDraft {
  id?: string;
  name: string;
  kind: TagKind;
  color: string;
}

/** The kinds that a visit can have, in the order that lists show them. */
export const VISIT_TAG_KINDS = ['person', 'general'] as const;
export const LISTED_TAG_KINDS = [...VISIT_TAG_KINDS, 'transport'] as const;
