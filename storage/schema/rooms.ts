import { index, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { RoomScan, TimeBudget } from '@/types/scan';
import { idColumn } from './columns';

export const rooms = sqliteTable('rooms', {
  ...idColumn,
  name: text().notNull(),
  createdAt: integer().notNull(),
});

export const roomScans = sqliteTable(
  'room_scans',
  {
    ...idColumn,
    roomId: text()
      .notNull()
      .references(() => rooms.id, { onDelete: 'cascade' }),
    timeBudgetMin: integer().$type<TimeBudget>().notNull(),
    photoUri: text().notNull(),
    afterPhotoUri: text(),
    status: text().$type<RoomScan['status']>().notNull(),
    errorText: text(),
    needsNewPhoto: integer({ mode: 'boolean' }).notNull().default(false),
    createdAt: integer().notNull(),
  },
  (table) => [
    index('room_scans_room_index').on(table.roomId, table.createdAt),
    index('room_scans_status_index').on(table.status, table.createdAt),
    index('room_scans_created_at_index').on(table.createdAt, table.id),
  ],
);
