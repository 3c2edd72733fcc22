export const TAG_KINDS = ['general', 'person', 'transport'] as const;
export type TagKind = (typeof TAG_KINDS)[number];

/** The value that is unique per kind. SQLite's own case folding covers only ASCII. */
export function getTagNameKey(name: string): string {
  return name.trim().normalize('NFC').toLowerCase();
}
