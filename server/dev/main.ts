import { Hono, type Env } from 'hono';
import { contextStorage, getContext } from 'hono/context-storage';
import { cors } from 'hono/cors';
import { createModel } from '../src/ai/createModel.ts';
import { createApp } from '../src/app.ts';
import { createPasswordUser } from '../src/auth/users.ts';
import { parseConfig, parseModelConfig } from '../src/config.ts';
import { createLogger } from '../src/logger.ts';
import { runEntryPoint } from '../src/runEntryPoint.ts';
import { runServer } from '../src/runServer.ts';
import { createConsoleMailer } from './consoleMailer.ts';
import { prepareDatabase } from './database.ts';
import { DEFAULT_DATABASE_URL } from './databaseUrl.ts';
import { fakeIdentityVerifier } from './fakeIdentityVerifier.ts';
import { createFakeModel } from './fakeModel/createFakeModel.ts';
import { AI_SCENARIO_HEADER, parseAiScenario } from './fakeModel/scenarios.ts';
import { testLogin } from './testLogin.ts';

await runEntryPoint(async () => {
  const config = parseConfig({
    DATABASE_URL: DEFAULT_DATABASE_URL,
    // Every dev account is created from one address.
    SIGNUPS_PER_ADDRESS: '100000',
    LOGIN_ATTEMPTS_PER_ADDRESS: '100000',
    PASSWORD_RESETS_PER_ADDRESS: '100000',
    ...process.env,
  });
  const isModelFake = !process.env.AI_PROVIDER;
  const model = isModelFake
    ? createFakeModel({
        latencyMs: Number(process.env.FAKE_MODEL_LATENCY_MS ?? 2000),
        getScenario: () => parseAiScenario(getContext().req.header(AI_SCENARIO_HEADER)),
      })
    : createModel(parseModelConfig(process.env));
  const logger = createLogger(config.LOG_LEVEL);
  const database = await prepareDatabase(config.DATABASE_URL, logger);
  await createPasswordUser(database, testLogin);

  const mailer = createConsoleMailer();
  const dependencies = { config, database, logger, model, mailer, identityVerifier: fakeIdentityVerifier };
  const devApp = new Hono<Env>()
    // The browser preview runs on another origin.
    .use(cors({ exposeHeaders: ['Retry-After'] }), contextStorage())
    .get('/dev/status', (context) => context.json({ isModelFake }))
    .get('/dev/mail', (context) => {
      const message = mailer.getLatestMessage(context.req.query('to') ?? '');
      return message ? context.json({ text: message.text }) : context.notFound();
    })
    .mount('/', createApp(dependencies).fetch, { replaceRequest: false });
  await runServer(devApp, dependencies);
});
