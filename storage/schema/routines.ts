import { sql } from 'drizzle-orm';
import { check, index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { Weekday } from '@/types/calendar';
import { checklists, taskContentColumns } from './checklists';
import { idColumn } from './columns';

export const routines = sqliteTable('routines', {
  ...idColumn,
  name: text().notNull(),
  repeatDays: text({ mode: 'json' }).$type<Weekday[]>().notNull(),
  intervalWeeks: integer().notNull(),
  startDate: text().notNull(),
  reminderTime: text(),
  createdAt: integer().notNull(),
});

export const routineTasks = sqliteTable(
  'routine_tasks',
  {
    ...idColumn,
    routineId: text()
      .notNull()
      .references(() => routines.id, { onDelete: 'cascade' }),
    position: integer().notNull(),
    ...taskContentColumns,
  },
  (table) => [
    index('routine_tasks_routine_index').on(table.routineId, table.position),
    index('routine_tasks_member_index').on(table.memberId),
  ],
);

export const routineRuns = sqliteTable(
  'routine_runs',
  {
    ...idColumn,
    routineId: text()
      .notNull()
      .references(() => routines.id, { onDelete: 'cascade' }),
    date: text().notNull(),
    checklistId: text()
      .notNull()
      .references(() => checklists.id, { onDelete: 'cascade' }),
  },
  (table) => [
    uniqueIndex('routine_runs_date_index').on(table.date, table.routineId),
    uniqueIndex('routine_runs_checklist_index').on(table.checklistId),
    index('routine_runs_routine_index').on(table.routineId, table.date),
  ],
);

export const routineSkips = sqliteTable(
  'routine_skips',
  {
    ...idColumn,
    routineId: text()
      .notNull()
      .references(() => routines.id, { onDelete: 'cascade' }),
    date: text().notNull(),
  },
  (table) => [uniqueIndex('routine_skips_date_index').on(table.date, table.routineId)],
);

/** An entry's `kind` and `refId` are stored as two foreign keys, so that it is deleted with its target. */
export const planEntries = sqliteTable(
  'plan_entries',
  {
    ...idColumn,
    date: text().notNull(),
    routineId: text().references(() => routines.id, { onDelete: 'cascade' }),
    checklistId: text().references(() => checklists.id, { onDelete: 'cascade' }),
    note: text().notNull().default(''),
    isNoteOnly: integer({ mode: 'boolean' }).notNull().default(false),
  },
  (table) => [
    uniqueIndex('plan_entries_date_index').on(table.date, table.routineId),
    uniqueIndex('plan_entries_checklist_index').on(table.checklistId, table.date),
    check('plan_entries_target_check', sql`(routine_id is null) <> (checklist_id is null)`),
  ],
);
