import { parseConfig } from './config.ts';
import { connectDatabase, migrateDatabase } from './db/connection.ts';
import { createLogger } from './logger.ts';
import { runEntryPoint } from './runEntryPoint.ts';

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);
  const database = await connectDatabase(config.DATABASE_URL, logger);
  await migrateDatabase(database);
  await database.$client.end();
  logger.info('Migrations applied');
});
