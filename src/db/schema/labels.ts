import { sql } from 'drizzle-orm';
import { check, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import { BUILT_IN_TRANSPORTS } from '@/lib/detection/transport';
import { MAXIMUM_TAG_NAME_LENGTH } from '@/lib/labels/limits';
import { TAG_KINDS } from '@/lib/labels/tags';
import { hasLengthBetween, isOneOf } from './constraints';

export const activities = sqliteTable(
  'activities',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    symbol: text('symbol').notNull(),
    color: text('color').notNull(),
    isDefault: integer('is_default', { mode: 'boolean' }).notNull().default(false),
  },
  table => [
    uniqueIndex('activities_one_default')
      .on(table.isDefault)
      .where(sql`is_default = 1`),
  ],
);

export const tags = sqliteTable(
  'tags',
  {
    id: text('id').primaryKey(),
    name: text('name').notNull(),
    /** `getTagNameKey(name)`. */
    nameKey: text('name_key').notNull(),
    kind: text('kind', { enum: TAG_KINDS }).notNull(),
    color: text('color').notNull(),
    builtInTransport: text('built_in_transport', { enum: BUILT_IN_TRANSPORTS }),
  },
  table => [
    uniqueIndex('tags_kind_name').on(table.kind, table.nameKey),
    check('tags_name_length', hasLengthBetween(table.name, 1, MAXIMUM_TAG_NAME_LENGTH)),
    check('tags_kind', isOneOf(table.kind, TAG_KINDS)),
  ],
);

export type Activity = typeof activities.$inferSelect;
export type Tag = typeof tags.$inferSelect;
