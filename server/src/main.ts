import { createModel } from './ai/createModel.ts';
import { createApp } from './app.ts';
import { createAppleTokenClient } from './auth/platform/appleTokenClient.ts';
import { createIdentityVerifier } from './auth/platform/identityVerifier.ts';
import { APPLE_JWKS_URL, APPLE_ORIGIN, GOOGLE_JWKS_URL } from './auth/platform/providers.ts';
import {
  parseAppleConfig,
  parseConfig,
  parseGoogleConfig,
  parseMailConfig,
  parseModelConfig,
} from './config.ts';
import { connectDatabase } from './db/connection.ts';
import { verifySchema } from './db/verifySchema.ts';
import type { Dependencies } from './dependencies.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { runEntryPoint } from './runEntryPoint.ts';
import { runServer } from './runServer.ts';

await runEntryPoint(async () => {
  const config = parseConfig(process.env);
  const appleConfig = parseAppleConfig(process.env);
  const googleConfig = parseGoogleConfig(process.env);
  const mailConfig = parseMailConfig(process.env);
  const logger = createLogger(config.LOG_LEVEL);

  const dependencies: Dependencies = {
    config,
    logger,
    model: createModel(parseModelConfig(process.env)),
    identityVerifier: createIdentityVerifier({
      apple: appleConfig && { audience: appleConfig.APPLE_BUNDLE_ID, jwksUrl: APPLE_JWKS_URL },
      google: googleConfig && { audience: googleConfig.GOOGLE_WEB_CLIENT_ID, jwksUrl: GOOGLE_JWKS_URL },
    }),
    appleTokenClient: appleConfig && (await createAppleTokenClient(appleConfig, APPLE_ORIGIN)),
    mailer: mailConfig && createSmtpMailer(mailConfig),
    database: await connectDatabase(config.DATABASE_URL, logger, config.DATABASE_TIMEOUT_MS),
  };
  await verifySchema(dependencies.database);
  await runServer(createApp(dependencies), dependencies);
});
