import { createModel } from './ai/createModel.ts';
import { createApp } from './app.ts';
import { parseConfig, parseModelConfig } from './config.ts';
import { connectDatabase } from './db/connection.ts';
import { createLogger } from './logger.ts';
import { runEntryPoint } from './runEntryPoint.ts';
import { startServer } from './startServer.ts';

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const model = createModel(parseModelConfig(process.env));
  const logger = createLogger(config.LOG_LEVEL);
  const database = await connectDatabase(config.DATABASE_URL, logger);
  const dependencies = { config, database, logger, model };
  startServer(createApp(dependencies), dependencies);
});
