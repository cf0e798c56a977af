import { text } from 'drizzle-orm/sqlite-core';
import { createId } from '@/storage/rows';

export const idColumn = { id: text().primaryKey().$defaultFn(createId) };
