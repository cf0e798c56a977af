import { z } from 'zod';

/** A timer with a longer delay fires after 1 ms. */
const MAX_INT32 = 2 ** 31 - 1;

const positiveInteger = z.coerce.number().int().positive().max(MAX_INT32);
const nonNegativeInteger = z.coerce.number().int().nonnegative();
const httpUrl = z.url({ protocol: /^https?$/ });

const configSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_TIMEOUT_MS: positiveInteger.default(10_000),
  HOST: z.string().optional(),
  PORT: nonNegativeInteger.max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  TRUSTED_PROXY_COUNT: nonNegativeInteger.default(0),
  AI_TIMEOUT_MS: positiveInteger.default(45_000),
  UPLOAD_TIMEOUT_MS: positiveInteger.default(30_000),
  SHUTDOWN_TIMEOUT_MS: positiveInteger.default(60_000),
  CLEANUP_INTERVAL_MS: positiveInteger.default(900_000),
  LOGIN_ATTEMPTS_PER_ADDRESS: positiveInteger.default(50),
  LOGIN_ATTEMPTS_PER_EMAIL: positiveInteger.default(10),
  SIGNUPS_PER_ADDRESS: positiveInteger.default(10),
  PASSWORD_RESETS_PER_ADDRESS: positiveInteger.default(10),
  PASSWORD_RESETS_PER_EMAIL: positiveInteger.default(5),
  AI_REQUESTS_PER_USER: positiveInteger.default(100),
  AI_CONCURRENCY_PER_INSTANCE: positiveInteger.default(100),
  AI_CONCURRENCY_PER_USER: positiveInteger.default(3),
});

const modelConfigSchema = z.discriminatedUnion('AI_PROVIDER', [
  z.object({
    AI_PROVIDER: z.enum(['anthropic', 'openai']),
    AI_MODEL: z.string(),
    AI_API_KEY: z.string(),
    AI_BASE_URL: httpUrl.optional(),
  }),
  z.object({
    AI_PROVIDER: z.literal('openai-compatible'),
    AI_MODEL: z.string(),
    AI_API_KEY: z.string().optional(),
    AI_BASE_URL: httpUrl,
  }),
]);

const appleConfigSchema = z.object({
  APPLE_BUNDLE_ID: z.string(),
  APPLE_TEAM_ID: z.string(),
  APPLE_KEY_ID: z.string(),
  // An env file that allows one line per value holds each line break of the PEM text as `\n`.
  APPLE_PRIVATE_KEY: z.string().transform((pem) => pem.replaceAll('\\n', '\n')),
});

const googleConfigSchema = z.object({ GOOGLE_WEB_CLIENT_ID: z.string() });

const mailConfigSchema = z.object({ SMTP_URL: z.url({ protocol: /^smtps?$/ }), MAIL_FROM: z.string() });

export type Config = z.infer<typeof configSchema>;
export type ModelConfig = z.infer<typeof modelConfigSchema>;
export type AppleConfig = z.infer<typeof appleConfigSchema>;
export type GoogleConfig = z.infer<typeof googleConfigSchema>;
export type MailConfig = z.infer<typeof mailConfigSchema>;
export type Environment = Record<string, string | undefined>;

/** A condition that the operator must fix. Its message is safe to print. */
export class StartupError extends Error {}

function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: Environment,
): z.infer<Schema> {
  // `NAME=` in an env file means that the variable is unset.
  const variables = Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]);
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? 'Must be set' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`);
  throw new StartupError(`Invalid environment variables. ${problems.join('; ')}`);
}

/** Returns undefined when none of the variables in `schema` is set. A partial set is an error. */
function parseOptionalGroup<Schema extends z.ZodObject>(
  schema: Schema,
  environment: Environment,
): z.infer<Schema> | undefined {
  const isAnyVariableSet = Object.keys(schema.shape).some((name) => environment[name]?.trim());
  return isAnyVariableSet ? parseEnvironment(schema, environment) : undefined;
}

export function parseConfig(environment: Environment): Config {
  return parseEnvironment(configSchema, environment);
}

export function parseModelConfig(environment: Environment): ModelConfig {
  return parseEnvironment(modelConfigSchema, environment);
}

export function parseAppleConfig(environment: Environment): AppleConfig | undefined {
  return parseOptionalGroup(appleConfigSchema, environment);
}

export function parseGoogleConfig(environment: Environment): GoogleConfig | undefined {
  return parseOptionalGroup(googleConfigSchema, environment);
}

export function parseMailConfig(environment: Environment): MailConfig | undefined {
  return parseOptionalGroup(mailConfigSchema, environment);
}
