import { check, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { TREND_SCALES } from '@/lib/insights/trend-target';
import { COMMAND_ACTIONS, COMMAND_OUTCOMES } from '@/lib/shortcuts/commands';
import { isOneOf } from './constraints';

const WIDGET_METRICS = ['activity', 'place', 'tag'] as const;

export const widgetConfigs = sqliteTable(
  'widget_configs',
  {
    id: text('id').primaryKey(),
    metric: text('metric', { enum: WIDGET_METRICS }).notNull(),
    /** Not a foreign key: a widget outlives its target and then asks for a new one. */
    targetId: text('target_id').notNull(),
    range: text('range', { enum: TREND_SCALES }).notNull(),
  },
  table => [
    check('widget_configs_metric', isOneOf(table.metric, WIDGET_METRICS)),
    check('widget_configs_range', isOneOf(table.range, TREND_SCALES)),
  ],
);

/** The commands already handled. A row commits with its effect, so no command applies twice. */
export const shortcutCommands = sqliteTable('shortcut_commands', {
  id: text('id').primaryKey(),
  action: text('action', { enum: COMMAND_ACTIONS }).notNull(),
  timestamp: integer('timestamp').notNull(),
  outcome: text('outcome', { enum: COMMAND_OUTCOMES }).notNull(),
});
