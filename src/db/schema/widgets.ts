import { check, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { isOneOf } from './constraints';

const WIDGET_METRICS = ['activity', 'place', 'tag'] as const;
const WIDGET_RANGES = ['day', 'week', 'month', 'year'] as const;

export const widgetConfigs = sqliteTable(
  'widget_configs',
  {
    id: text('id').primaryKey(),
    metric: text('metric', { enum: WIDGET_METRICS }).notNull(),
    /** Not a foreign key: a widget outlives its target and then asks for a new one. */
    targetId: text('target_id').notNull(),
    range: text('range', { enum: WIDGET_RANGES }).notNull(),
  },
  table => [
    check('widget_configs_metric', isOneOf(table.metric, WIDGET_METRICS)),
    check('widget_configs_range', isOneOf(table.range, WIDGET_RANGES)),
  ],
);
