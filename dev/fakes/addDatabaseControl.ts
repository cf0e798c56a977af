import type { DatabaseFiles } from '@/services/device/databaseFiles';
import type { DevControls } from '@/dev/devControls';

const STALL_POLL_INTERVAL_MS = 100;

/** Wraps `databaseFiles` so that `controls.database` can stall or fail every statement. */
export function addDatabaseControl(databaseFiles: DatabaseFiles, controls: DevControls): DatabaseFiles {
  return {
    ...databaseFiles,
    async openDatabase(userId) {
      const connection = await databaseFiles.openDatabase(userId);
      return {
        ...connection,
        async execute(sql, parameters) {
          while (controls.database === 'stalled') {
            await new Promise((resolve) => setTimeout(resolve, STALL_POLL_INTERVAL_MS));
          }
          if (controls.database === 'failing' && sql !== 'ROLLBACK')
            throw new Error('controls.database is "failing"');
          return connection.execute(sql, parameters);
        },
      };
    },
  };
}
