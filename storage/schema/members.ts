import { sqliteTable, text } from 'drizzle-orm/sqlite-core';
import { idColumn } from './columns';

export const members = sqliteTable('members', {
  ...idColumn,
  name: text().notNull(),
});
