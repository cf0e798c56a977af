import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { idColumn } from './columns';

export const pauses = sqliteTable('pauses', {
  ...idColumn,
  startDate: text().notNull(),
  /** The last paused date. */
  endDate: text().notNull(),
});
