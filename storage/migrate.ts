import type { SqlConnection } from '@/services/device/databaseFiles';
import checklistsMigration from './migrations/0000_checklists.sql';
import productChecksMigration from './migrations/0001_product_checks_and_recipes.sql';
import afterPhotosMigration from './migrations/0002_after_photos.sql';
import routinesMigration from './migrations/0003_routines_and_plan.sql';
import pausesMigration from './migrations/0004_pauses.sql';
import roomPointsMigration from './migrations/0005_room_points_and_repeat_notes.sql';
import { runInTransaction } from './transaction';

/** In order. Append each file that `npm run generate:migration` writes; never edit a released one. */
export const migrations = [
  checklistsMigration,
  productChecksMigration,
  afterPhotosMigration,
  routinesMigration,
  pausesMigration,
  roomPointsMigration,
];

/** Applies each missing migration in its own transaction. `PRAGMA user_version` counts the applied ones. */
export async function migrateDatabase(connection: SqlConnection, scripts = migrations): Promise<void> {
  const rows = await connection.execute('PRAGMA user_version');
  const appliedCount = Number(rows[0]?.[0]);
  if (appliedCount > scripts.length) {
    throw new Error(`Database version ${appliedCount} is newer than supported version ${scripts.length}`);
  }

  for (const [index, script] of scripts.entries()) {
    if (index < appliedCount) continue;
    await runInTransaction(connection, async () => {
      for (const statement of script.split('--> statement-breakpoint')) await connection.execute(statement);
      await connection.execute(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
