import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { Checklist } from '@/types/checklist';
import { idColumn } from './columns';
import { members } from './members';
import { rooms, roomScans } from './rooms';

export const checklists = sqliteTable(
  'checklists',
  {
    ...idColumn,
    source: text().$type<Checklist['source']>().notNull(),
    scanId: text().references(() => roomScans.id, { onDelete: 'set null' }),
    roomId: text().references(() => rooms.id, { onDelete: 'set null' }),
    title: text().notNull(),
    createdAt: integer().notNull(),
    completedAt: integer(),
    lastActiveDate: text().notNull(),
  },
  (table) => [
    uniqueIndex('checklists_scan_index').on(table.scanId),
    index('checklists_room_index').on(table.roomId, table.createdAt),
    index('checklists_last_active_index').on(table.lastActiveDate),
    index('checklists_completion_index').on(table.completedAt, table.lastActiveDate),
  ],
);

export const taskContentColumns = {
  title: text().notNull(),
  detail: text().notNull(),
  estMinutes: integer().notNull(),
  memberId: text().references(() => members.id, { onDelete: 'set null' }),
};

export const tasks = sqliteTable(
  'tasks',
  {
    ...idColumn,
    checklistId: text()
      .notNull()
      .references(() => checklists.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    ...taskContentColumns,
    done: integer({ mode: 'boolean' }).notNull().default(false),
    doneAt: integer(),
  },
  (table) => [
    index('tasks_checklist_index').on(table.checklistId, table.position),
    index('tasks_member_index').on(table.memberId),
  ],
);
