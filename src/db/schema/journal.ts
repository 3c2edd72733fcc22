import { sql } from 'drizzle-orm';
import { check, index, integer, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { MAXIMUM_TRAVELOGUE_TITLE_LENGTH } from '@/lib/labels/limits';
import { hasLengthBetween, isOneOf } from './constraints';
import { visits } from './history';

const BLOCK_TYPES = ['text', 'photo', 'visit'] as const;

export const travelogues = sqliteTable(
  'travelogues',
  {
    id: text('id').primaryKey(),
    title: text('title').notNull(),
    /** `YYYY-MM-DD`, inclusive. */
    from: text('from_date').notNull(),
    to: text('to_date').notNull(),
    /** Relative to the photo directory, whose absolute path changes between app updates. */
    coverUri: text('cover_uri'),
    updatedAt: integer('updated_at').notNull(),
  },
  table => [
    check(
      'travelogues_title_length',
      hasLengthBetween(table.title, 1, MAXIMUM_TRAVELOGUE_TITLE_LENGTH),
    ),
    check('travelogues_date_order', sql`${table.from} <= ${table.to}`),
  ],
);

export const travelogueBlocks = sqliteTable(
  'travelogue_blocks',
  {
    id: text('id').primaryKey(),
    travelogueId: text('travelogue_id')
      .notNull()
      .references(() => travelogues.id, { onDelete: 'cascade' }),
    order: integer('position').notNull(),
    type: text('type', { enum: BLOCK_TYPES }).notNull(),
    /** The story of a text block, or the caption of a photo. */
    text: text('text'),
    /** Relative to the photo directory. */
    photoUri: text('photo_uri'),
    /** Width divided by height, so that a photo has its size before it has loaded. */
    photoAspectRatio: real('photo_aspect_ratio'),
    visitId: text('visit_id').references(() => visits.id, { onDelete: 'set null' }),
  },
  table => [
    index('travelogue_blocks_order').on(table.travelogueId, table.order),
    check('travelogue_blocks_type', isOneOf(table.type, BLOCK_TYPES)),
  ],
);
