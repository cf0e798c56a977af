import { index, integer, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';
import type { PointsKind } from '@/domain/points/points';
import { idColumn } from './columns';
import { rooms } from './rooms';

export const pointsEvents = sqliteTable(
  'points_events',
  {
    ...idColumn,
    kind: text().$type<PointsKind>().notNull(),
    points: integer().notNull(),
    /** A task id, or a checklist id for a bonus. Not a foreign key: points outlive deleted work. */
    refId: text().notNull(),
    /** The room of the task's checklist, and null for a bonus. */
    roomId: text().references(() => rooms.id, { onDelete: 'set null' }),
    /** The task's estimate when it was done, and 0 for a bonus. */
    minutes: integer().notNull().default(0),
    /** Stored, so that travel or a changed dayStartHour does not rewrite history. */
    logicalDate: text().notNull(),
    createdAt: integer().notNull(),
  },
  (table) => [
    uniqueIndex('points_events_ref_index').on(table.refId, table.kind),
    index('points_events_date_index').on(table.kind, table.logicalDate, table.points),
    index('points_events_room_index').on(table.roomId, table.logicalDate),
  ],
);
